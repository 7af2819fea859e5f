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
