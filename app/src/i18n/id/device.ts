import type { deviceWords as english } from '../en/device';

export const deviceWords: typeof english = {
  unsavedForm: {
    restored: 'Isian Anda tadi sudah dipulihkan, tetapi belum tersimpan.',
    birthChanged:
      'Isian Anda tadi tidak disimpan karena catatan kelahiran itu sudah berubah. Periksa kartu bayi.',
    changedMeanwhile: (fields) =>
      `Sudah diubah sejak itu, jadi tampil seperti yang tersimpan: ${fields}.`,
  },
  damagedKey: {
    title: 'Data masuk Anda tidak terbaca',
    message:
      'Coba lagi dulu. Jika tetap gagal, masuk lagi saat ada sinyal. Entri yang belum terkirim tetap ada di ponsel ini. Jangan hapus data aplikasi.',
    signIn: 'Masuk lagi',
    confirmTitle: 'Masuk lagi?',
    confirmMessage:
      'Semua pengguna ponsel ini akan perlu kode baru lewat e-mail dan PIN baru. Sampai saat itu, pengingat tidak berbunyi. Entri yang belum terkirim akan dikirim setelah anggota fasilitasnya masuk.',
  },
  announcements: { newWarning: 'Peringatan baru' },
};
