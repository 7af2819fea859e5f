import type { questionWords as english } from '../en/questions';

export const questionWords: typeof english = {
  doubts: {
    saveAnyway: 'Tetap simpan',
    higherTitle: 'Lebih besar dari sesudahnya?',
    intactTitle: 'Utuh setelah ketuban pecah?',
    rupturedAt: (time: string) => `Ketuban sudah pecah pada ${time}.`,
    intactAt: (time: string) => `Ketuban tercatat masih utuh sesudahnya, pada ${time}.`,
    repeatTitle: 'Sudah tercatat',
    repeatMessage: (what: string, time: string) => `${what} sudah ada di partograf pada ${time}.`,
    dripTitle: 'Ada entri drip sesudahnya',
    dripMessage: (time: string) =>
      `Drip tercatat berjalan pada ${time}, jadi tetap dianggap berjalan setelah ini.`,
    leftTitle: 'Anda bersama ibu?',
    leftMessage: (what: string, time: string) =>
      `Ini entri untuk ibu, yang berangkat pada ${time}: ${what}. Bila disimpan, pengingat ibu berbunyi untuk Anda sebagai pendamping.`,
    withHer: 'Saya bersama ibu',
    isRight: 'Sudah benar',
    parityTitle: (parity: string) => `Apakah ${parity} benar?`,
    parityMessage:
      'G termasuk kehamilan ini, dan P hanya persalinan sebelumnya. Angka ini cocok hanya jika ibu pernah melahirkan kembar.',
    admissionTitle: 'Apakah tanggalnya benar?',
    admissionMessage: (time: string, age: string) => `Waktu masuk terisi ${time}, ${age}.`,
  },
  entryTime: {
    dayTitle: 'Hari yang mana?',
    aheadMessage: (clock: string) => `Hari ini belum pukul ${clock}. Maksudnya kemarin?`,
    yesterday: 'Kemarin',
    dayMessage: (clock: string) => `Pukul ${clock} pada tanggal berapa?`,
    takenTitle: 'Kapan ini diperiksa?',
    pausedMessage: (time: string) => `Pemeriksaan ini memakai waktu ${time}, dan sempat terjeda.`,
    waitedMessage: (time: string) => `Nilai ini diisi pada ${time}, dan belum disimpan.`,
    at: (time: string) => `Pada ${time}`,
    nowAt: (time: string) => `Sekarang, ${time}`,
    bornAt: (time: string) => `Bayi lahir pada ${time}. Pilih waktu sampai saat itu.`,
    afterBirth: 'Tidak disimpan: waktu itu setelah bayi lahir.',
    beforeBirth: 'Diperiksa sebelum bayi lahir',
    nothingCopied: (time: string) => `Tidak ada yang disimpan untuk ${time}.`,
  },
  duplicate: {
    notice: (what: string) => `${what} mungkin tercatat dua kali`,
    check: 'Periksa',
    title: 'Satu kali atau dua kali?',
    message: (what: string, name: string) =>
      `Jika satu kali, entri dari ${name} dipakai (${what}) dan yang lain dihapus.`,
    closed: 'Kasus ini sudah ditutup. Buka kembali untuk menjawab.',
    one: 'Satu kali',
    two: 'Dua kali',
    countedOnce: (what: string) => `Dihitung sekali: ${what}`,
  },
};
