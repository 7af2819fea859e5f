import type { quickEntryWords as english } from '../en/quickEntry';

export const quickEntryWords: typeof english = {
  figures: {
    oneNumber: 'Isi satu angka saja, tanpa rentang atau kata',
    examples: {
      gestationWeeks: 'Isi minggu, misalnya 39, 39+5 atau 39-40',
      para: 'Isi jumlah persalinan saja: 1 untuk P10011',
    },
  },
  usualCourse: {
    title: 'Persalinan normal',
    hint: 'Baca tiap baris. Ubah yang berbeda pada bagiannya di bawah.',
    accept: 'Semua ini benar',
    accepted: 'Sudah diisi',
  },
};
