import type { overviewWords as english } from '../en/overview';

export const overviewWords: typeof english = {
  overview: {
    open: 'Semua',
    title: 'Seluruh persalinan',
    hint: 'Ketuk satu bagian untuk memperbesar',
  },
  grid: {
    admitted: 'Ibu masuk',
    ruptured: 'Ketuban pecah',
    referralDecided: 'Diputuskan dirujuk',
    referralLeft: 'Berangkat dirujuk',
  },
};
