import type { referralWords as english } from '../en/referral';

export const referralWords: typeof english = {
  letter: {
    summaryTitle: 'Ringkasan kasus',
    babyTitle: 'Surat rujukan bayi',
    death: 'Kematian',
    drugs: 'Obat dan infus',
    dripRunning: 'Drip terpasang',
    dripChanges: 'Drip oksitosin',
    notes: 'Tindakan dan catatan',
    notesSinceBirth: 'Tindakan dan catatan sejak lahir, untuk ibu atau bayi',
    delivery: 'Riwayat persalinan',
    latest: (finding: string) => `terakhir ${finding}`,
    worst: (finding: string) => `terburuk ${finding}`,
    earlier: (readings: string) => `sebelumnya ${readings}`,
    result: 'Hasil rujukan',
    babyOf: (mother: string) => `By. ${mother}`,
    name: 'Nama',
    findings: 'Hasil pemeriksaan',
    treatment: 'Terapi dan asuhan',
    drugsForBaby: 'Obat untuk bayi',
    drugsForTwin: (fetus: number) => `Obat untuk bayi ${fetus}`,
    drugsForEitherTwin: 'Obat untuk bayi, tidak tercatat bayi yang mana',
    drugsBeforeBirth: 'Obat ibu sebelum bayi lahir',
  },
  referralForm: {
    notReferred: 'Ibu belum dirujuk. Membagikan ringkasan ini tidak dihitung sebagai rujukan.',
    refer: 'Rujuk ibu',
    closedAsReferred:
      'Kasus ditutup sebagai dirujuk. Untuk membatalkan, buka kembali kasus dan ubah hasil akhirnya.',
    babyCaseClosed: 'Kasus sudah ditutup. Buka kembali untuk mengubah surat ini.',
    recent: 'Tempat rujukan terakhir',
    details: 'Telepon, darah, dan alergi',
    journey: 'Keberangkatan dan perujuk',
    resultHint: 'Isi saat ada kabar, juga setelah kasus ditutup.',
    nobody: 'Tidak ada',
  },
};
