import type { homeWords as english } from '../en/home';

export const homeWords: typeof english = {
  home: {
    greeting: (name: string) => `Halo, ${name}`,
    women: (count: number) => `${count} ibu`,
    warnings: (count: number) => `${count} peringatan`,
    overdue: (count: number) => `${count} terlambat`,
    admitted: (age: string) => `Masuk ${age}`,
    gaveBirth: (age: string) => `Melahirkan ${age}`,
  },
  welcome: {
    title: (babies: number) =>
      babies === 1 ? 'Selamat datang, si kecil' : 'Selamat datang, si kembar',
    message: 'Semoga sehat selalu.',
  },
  settingsSections: {
    facility: 'Fasilitas',
    phone: 'Di ponsel ini',
    app: 'Aplikasi dan akun',
  },
  auditSections: {
    unchanged: 'Disimpan lagi, tanpa perubahan',
    lines: (count: number) => `${count} entri`,
    changed: (count: number) => `${count} perubahan`,
  },
};
