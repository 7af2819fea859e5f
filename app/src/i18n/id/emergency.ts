import type { emergencyWords as english } from '../en/emergency';

export const emergencyWords: typeof english = {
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
