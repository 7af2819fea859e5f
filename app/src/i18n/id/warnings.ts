import type { warningWords as english } from '../en/warnings';
import { limits } from './limits';

export const warningWords: typeof english = {
  limits,
  warnings: {
    title: 'Peringatan',
    empty: 'Tidak ada peringatan pada persalinan ini.',
    urgent: 'Darurat',
    open: 'Belum ditanggapi',
    acknowledged: 'Ditanggapi',
    resolved: 'Teratasi',
    unresolvedAtClosing: 'Belum teratasi saat ditutup',
    first: 'Pertama',
    worst: 'Terburuk',
    latest: 'Terakhir',
    limit: 'Batas',
    nextCheck: 'Periksa berikutnya',
    alreadyRecorded: (actions: string) => `Sudah tercatat: ${actions}`,
    countOpen: (count: number) => `${count} baru`,
    history: (count: number) => `Riwayat peringatan (${count})`,
    acknowledge: 'Tindak lanjuti',
    acknowledgeAll: (count: number) => `Tindak lanjuti semua (${count})`,
    actions: 'Tindakan Anda',
    note: 'Lainnya',
    response: 'Tanggapan',
    acknowledgedTitle: 'Peringatan yang ditanggapi',
    acknowledgedBy: (name: string, time: string) => `Ditanggapi oleh ${name} pada ${time}`,
    openedAgain: 'Muncul lagi, tanpa tanggapan baru',
    refer: 'Rujuk',
  },
};
