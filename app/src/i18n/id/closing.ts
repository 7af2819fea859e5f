import type { closingWords as english } from '../en/closing';

export const closingWords: typeof english = {
  offChart: {
    seeTable: (count: number) => `${count} lagi di tabel, di luar grafik ini`,
    caption: (count: number, start: string) =>
      `Grafik ini dimulai ${start}. Entri di luar grafik: ${count}.`,
  },
  review: {
    replaces: 'Ini mengganti yang sudah tercatat',
    modeDiffers: 'Hasil akhir tidak sama dengan cara lahir bayi.',
    endsBabyChecks:
      'Bayinya mungkin masih di ruangan dan punya jadwal periksa. Menutup kasus menghentikan pengingat bayi.',
    doubtful: 'Lembar belakang diisi Tidak, tetapi tercatat tanda',
    changedMeanwhile: 'Rekan Anda baru saja mengubah data ini. Tinjau lagi.',
  },
  nextTwin: {
    title: (fetus: number) => `Apakah bayi ${fetus} juga sudah lahir?`,
    message: (name: string, fetus: number) => `${name} baru saja mencatat kelahiran bayi ${fetus}.`,
  },
  mistakenBirth: { delete: 'Belum lahir: hapus kelahiran ini' },
  earlyPlacenta: {
    title: 'Plasenta sudah tercatat',
    message: (time: string) =>
      `Waktunya, ${time}, sebelum kelahiran ini dan akan dikosongkan. Catat lagi setelah plasenta lahir.`,
    recordBirth: 'Catat kelahiran',
  },
  endedCase: {
    closed: (name: string, time: string) => `Ditutup oleh ${name}, ${time}.`,
    deleted: (name: string, time: string) => `Dihapus oleh ${name}, ${time}.`,
    savesLate:
      'Isian baru yang sudah dimulai masih bisa disimpan. Untuk mengubah, buka kembali kasus.',
    outcomeStands: 'Kasus sudah ditutup lebih dulu. Hasil akhir itu tetap berlaku.',
    savingRestores: 'Menyimpan akan memulihkan kasus ini.',
    leftOpen: (warnings: string) => `Belum teratasi: ${warnings}`,
    lateWarning: (warnings: string) => `Ada entri susulan. Belum ditanggapi: ${warnings}`,
    unseenEntries: (warnings: string) =>
      `Ditutup sebelum entri rekan sampai di ponsel ini. Belum teratasi: ${warnings}`,
    babyChecksEnded:
      'Pengingat bayinya berhenti. Bila bayi masih di sini, buka kembali kasus dan pilih asuhan berlanjut.',
    open: 'Buka kasus',
    seeWarning: 'Lihat peringatan',
    dismiss: 'Mengerti',
  },
};
