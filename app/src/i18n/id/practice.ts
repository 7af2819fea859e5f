import type { practiceWords as english } from '../en/practice';

export const practiceWords: typeof english = {
  practice: {
    title: 'Latihan',
    mark: 'LATIHAN',
    notReal: 'LATIHAN, BUKAN PASIEN ASLI',
    open: 'Buka Latihan',
    about:
      'Latihan adalah ruang bersalin Anda sendiri, hanya di ponsel ini. Isinya tidak dikirim dan tidak masuk laporan.',
    neverRings: 'Latihan tidak pernah berbunyi. Bila ponsel berbunyi, itu untuk pasien asli.',
    notForRealWomen: 'Bukan untuk pasien asli',
    realLabours: (count) => `${count} pasien asli menunggu`,
    inRealWard: (warnings) => `Pasien asli: ${warnings}`,
    moveClock: 'Majukan jam',
    clock: 'Jam latihan',
    clear: 'Kosongkan Latihan',
    clearTitle: 'Kosongkan Latihan?',
    clearMessage:
      'Semua kasus latihan dihapus, dan jam kembali ke waktu sebenarnya. Data pasien asli tidak berubah.',
    clearYes: 'Kosongkan',
    leave: 'Ke pasien asli',
    left: 'Ini data pasien asli.',
    stillTitle: 'Ini masih Latihan',
    stillMessage: 'Di sini tidak ada yang dikirim atau berbunyi. Jangan catat pasien asli di sini.',
    stay: 'Lanjut berlatih',
    neverSent: 'Hanya di ponsel ini',
    noEarlierValues: 'Latihan tidak menampilkan nilai lama dari entri yang diubah.',
  },
};
