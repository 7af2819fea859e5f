import type { peopleWords as english } from '../en/people';

export const peopleWords: typeof english = {
  pin: {
    set: 'Buat PIN',
    hint: 'Diminta saat Lahira dibuka dan setelah ditinggal lima menit. Pengingat tetap berbunyi.',
    change: 'Ubah PIN',
    remove: 'Hapus PIN',
    enter: 'Masukkan PIN Anda',
    enterCurrent: 'Masukkan PIN Anda saat ini',
    choose: 'Buat PIN 4 angka',
    repeat: 'Ulangi PIN yang sama',
    different: 'Kedua PIN berbeda. Buat PIN lagi.',
    wrong: 'PIN salah. Coba lagi.',
    wait: (seconds: number) => `Terlalu sering salah. Tunggu ${seconds} detik.`,
    typed: (count: number) => `${count} dari 4 angka terisi`,
    erase: 'Hapus satu angka',
    forgot: 'Lupa PIN',
    saved: 'PIN disimpan',
    removed: 'PIN dihapus',
    neededToShare: 'Di ponsel bersama, setiap bidan punya PIN sendiri.',
  },
  people: {
    change: 'Ganti bidan atau tempat kerja',
    changeMidwife: 'Ganti bidan',
    changeWorkplace: 'Ganti tempat kerja',
    lockNow: 'Kunci sekarang',
    addColleague: 'Tambah rekan di ponsel ini',
    addColleagueHint: 'Ia masuk sekali lewat e-mail, selanjutnya dengan PIN.',
    signInByEmail: 'Masuk lewat e-mail',
    addWorkplace: 'Tambah tempat kerja',
    addWorkplaceHint: 'Misalnya praktik mandiri Anda. Datanya disimpan terpisah.',
    confirmEmail: (email: string) =>
      `Kami kirim dulu kode ke ${email} untuk memastikan ini Anda. Setelah itu Anda bergabung dengan fasilitas atau membuat yang baru.`,
    recordingAs: (who: string) => `Pencatat: ${who}`,
    noLongerMember: (name: string, facility: string) =>
      `${name} bukan anggota ${facility} lagi, sehingga akunnya di sana dikeluarkan dari ponsel ini.`,
    colleaguesReminder: (name: string, facility: string) =>
      `Pengingat itu untuk ${facility}. ${name} dapat membukanya.`,
    handoverWaitsFor: (name: string) => `Ada serah terima untuk ${name}`,
    recordsStay:
      'Data dan pengingat tetap ada di ponsel ini untuk rekan Anda. Entri Anda yang belum terkirim dikirim atas nama Anda begitu ada sinyal.',
    alsoSignsOutOf: (facility: string) =>
      `Anda juga keluar dari akun di ${facility}, sehingga tidak dapat lagi membuka persalinannya di sini. Untuk masuk lagi perlu sinyal.`,
    signOutOnlyOf: (facility: string) => `Keluar dari akun di ${facility} saja`,
  },
};
