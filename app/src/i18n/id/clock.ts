import type { clockWords as english } from '../en/clock';

export const clockWords: typeof english = {
  clock: {
    fast: (length: string) => `Jam ponsel terlalu cepat ${length}. Lahira menyesuaikannya.`,
    slow: (length: string) => `Jam ponsel terlambat ${length}. Lahira menyesuaikannya.`,
    questionTitle: 'Pukul berapa sekarang?',
    questionMessage:
      'Jam ponsel mungkin berubah, dan tidak ada sinyal untuk memeriksanya. Lihat jam lain.',
    byPhone: 'Jam ponsel',
    byLahira: 'Perkiraan Lahira',
    another: 'Waktu lain',
    movedBanner: (count: number) => `Periksa ${count} entri dari jam yang salah`,
    movedTitle: 'Jam tadi salah',
    movedMessage:
      'Sampai Anda memilih, semua ponsel memakai waktu sebenarnya. Hapus centang jika waktu lama sudah benar.',
    fromTo: (from: string, to: string) => `Dari ${from} menjadi ${to}`,
    closedCase: 'Kasus ini sudah ditutup. Buka kembali untuk mengoreksi waktu.',
    moveAll: 'Pindahkan semua',
    moveSome: (count: number) => `Pindahkan ${count}, sisanya tetap`,
    keepAll: 'Pakai waktu lama',
  },
};
