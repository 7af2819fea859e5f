import type { correctionsWords as english } from '../en/corrections';

export const correctionsWords: typeof english = {
  reopen: {
    title: 'Buka kembali untuk koreksi',
    message: 'Nama dan alasan Anda tercatat di audit dan di cetakan partograf.',
    question: 'Apakah ibu masih dalam asuhan Anda?',
    onlyCorrecting: 'Tidak, hanya koreksi',
    stillInCare: 'Ya, asuhan berlanjut',
    nothingRings: 'Tidak ada jadwal periksa atau pengingat.',
    remindersResume: 'Jadwal periksa dan pengingat berjalan lagi.',
    ringsForEscort:
      'Ibu sudah berangkat dirujuk. Pengingatnya hanya berbunyi untuk bidan yang mendampingi.',
    ringsForBaby: 'Pengingat bayi yang tidak ikut berbunyi di ruangan.',
    confirm: 'Buka kembali',
    beingCorrected: 'Dibuka untuk koreksi',
    resumeCare: 'Lanjutkan asuhan',
    closeAgain: 'Tutup lagi',
    onPrint: 'Dibuka kembali setelah ditutup',
  },
  decide: {
    inRecord: 'Yang tercatat sekarang',
    fieldsHint: 'Isian Anda dan rekan berbeda di bagian ini. Isian lainnya tetap tersimpan.',
    sendAgain: 'Kirim ulang',
    empty: 'Kosong',
  },
};
