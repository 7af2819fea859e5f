import type { leavingWords as english } from '../en/leaving';

export const leavingWords: typeof english = {
  signOut: {
    title: 'Keluar dari akun?',
    allSent: 'Semua sudah terkirim. Data akan dihapus dari ponsel ini dan pengingat berhenti.',
    unconfirmed:
      'Server belum menjawab. Data yang sudah pernah terkirim akan dihapus dari ponsel ini dan pengingat berhenti.',
    waiting: (count: number) =>
      `${count} entri belum terkirim atau belum diputuskan. Entri itu tetap tersembunyi di ponsel ini, dan yang belum terkirim dikirim begitu ada sinyal. Data lain dihapus dan pengingat berhenti.`,
    onlyCopy:
      'Server belum dapat memastikan data ini tersimpan, jadi mungkin hanya ponsel ini yang memilikinya. Data tetap tersembunyi di sini sampai ada kepastian, dan Anda mungkin perlu masuk lagi. Pengingat berhenti.',
    noWayBack: (count: number) =>
      `Ada ${count} persalinan aktif. Tanpa sinyal, tidak ada yang dapat masuk di ponsel ini untuk mencatatnya sampai sinyal kembali.`,
    leftovers:
      'Masih ada entri di ponsel ini yang dikirim begitu ada sinyal. Jika pesan ini tetap muncul, silakan masuk.',
    left: 'Anda telah meninggalkan fasilitas, sehingga datanya dihapus dari ponsel ini.',
  },
  formerMemberEntries: {
    title: 'Entri mantan anggota',
    notice: (name: string, count: number) => `Tinjau ${count} entri dari mantan anggota ${name}`,
    hint: 'Entri ini tiba setelah pencatatnya bukan anggota lagi, dan baru tampil di partograf setelah Anda terima.',
    newCase: 'Belum ada di rekam medis',
    unknownCase: 'Kasus tidak dikenal',
    showAll: (count: number) => `Lihat semua (${count})`,
    take: 'Terima ke rekam medis',
    leaveOut: 'Tolak',
    leaveOutTitle: 'Tolak entri ini?',
    leaveOutMessage:
      'Setelah ini entri tidak dapat diterima lagi. Audit server menyimpannya sebagai ditolak.',
    taken: 'Diterima ke rekam medis',
    partlyTaken: (count: number) =>
      `${count} entri bertentangan dengan rekam medis dan tidak diterima. Lihat di audit kasusnya.`,
    empty: 'Tidak ada entri yang menunggu.',
    sentBy: (name: string) => `Dikirimkan oleh ${name}`,
  },
};
