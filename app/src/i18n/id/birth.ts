import type { birthWords as english } from '../en/birth';

export const birthWords: typeof english = {
  birth: {
    babyBorn: 'Bayi lahir',
    twinBorn: (fetus: number) => `Bayi ${fetus} lahir`,
    addDetails: 'Lengkapi berat, jenis kelamin dan Apgar',
    injection: 'Oksitosin 10 U IM',
    given: 'Diberikan',
    givenAgain: '+ Lagi',
    delivered: 'Sudah lahir',
    placenta: 'Plasenta',
    totalLoss: 'Total perdarahan',
    add: 'Tambah',
    checks: 'Pemantauan kala IV',
    condition: 'Keadaan saat lahir',
    unlikelyWeightTitle: 'Berat badan sudah benar?',
    unlikelyWeightMessage: (weight: string) => `${weight} tidak lazim untuk bayi baru lahir.`,
    weightIsRight: 'Sudah benar',
  },
  deliveryNotes: {
    general: 'Tempat',
    stage1: 'Kala I',
    stage2: 'Kala II',
    stage3: 'Kala III',
    newborn: 'Bayi baru lahir',
    stage4: 'Kala IV',
    hint: 'Waktu, berat badan, obat dan perdarahan diambil dari catatan.',
  },
  closeCase: {
    title: 'Tutup kasus',
    outcome: 'Hasil akhir',
    birthOptional: 'Kosongkan bila ibu belum melahirkan.',
    review: 'Tinjau',
    reviewTitle: 'Tutup kasus ini?',
    reviewMessage:
      'Kasus yang ditutup tidak dapat diubah. Catatan dan rujukan masih bisa ditambahkan.',
    missing: 'Belum tercatat',
    checksMissing: (missing: number, wanted: number) =>
      `${missing} dari ${wanted} pemantauan kala IV`,
    closed: 'Kasus ditutup dan dipindah ke Riwayat',
  },
  history: {
    title: 'Riwayat',
    search: 'Nama atau No. RM',
    from: 'Masuk sejak',
    until: 'Sampai',
    anyDate: 'Semua',
    empty: 'Kasus yang sudah ditutup akan tampil di sini.',
    noMatch: 'Tidak ada kasus yang cocok. Coba huruf atau tanggal lain.',
  },
  audit: {
    title: 'Audit',
    offline:
      'Offline: ini data yang ada di ponsel. Nilai lama dari catatan yang diubah ada di server.',
    added: 'Dicatat',
    edited: 'Diubah',
    deleted: 'Dihapus',
    restored: 'Dipulihkan',
    measured: (time: string) => `Diukur ${time}`,
    entered: (name: string, time: string) => `Dimasukkan oleh ${name}, ${time}`,
  },
};
