import type { emergencyWords as english } from '../en/emergency';

export const emergencyWords: typeof english = {
  quickAdd: {
    add: 'Catat',
    title: 'Catat apa?',
    labour: 'Persalinan',
    mother: 'Ibu',
    baby: 'Bayi',
    care: 'Obat dan catatan',
  },
  emergency: {
    title: 'Darurat',
    signs: 'Tanda bahaya: ketuk untuk mencatat',
    anotherSign: 'Tanda bahaya lagi',
    vitals: 'Tanda vital dan jadwalnya',
    bloodTotal: 'Total darah',
    actions: 'Tindakan: ketuk untuk mencatat',
    log: 'Kronologi',
    emptyLog: 'Yang Anda catat muncul di sini beserta waktunya.',
  },
  careActions: {
    help_called: 'Panggil bantuan',
    doctor_phoned: 'Telepon dokter',
    iv_line: 'Pasang infus',
    oxygen: 'Oksigen',
    left_side: 'Miring kiri',
    catheter: 'Kateter',
    massage: 'Masase uterus',
    bimanual_compression: 'KBI/KBE',
    manual_removal: 'Plasenta manual',
    ventilation: 'VTP',
  },
};
