import { HOUR, LIMITS } from '@lahira/domain';
import type { helpWords as english } from '../en/help';
import { accountWords } from './account';
import { birthWords } from './birth';
import { commonWords } from './common';
import { emergencyWords } from './emergency';
import { handoverWords } from './handover';
import { labourWords } from './labour';
import { papersWords } from './papers';
import { warningWords } from './warnings';

// Buttons are named by their own labels, so that Help follows when one is renamed.
const { sync } = accountWords;
const { arrival, birth, closeCase } = birthWords;
const { common } = commonWords;
const { emergency, quickAdd } = emergencyWords;
const { duty, handover } = handoverWords;
const { caseList, entry, partograph } = labourWords;
const { papers } = papersWords;
const { warnings } = warningWords;

export const helpWords: typeof english = {
  help: {
    title: 'Bantuan',
    row: 'Bantuan dan latihan',
    howTo: 'Cara memakai',
    lookUp: 'Acuan',
    legend: 'Tanda di grafik',
    limits: 'Batas peringatan',
    intervals: 'Jadwal pemantauan',
    judgement:
      'Lahira mencatat dan memberi peringatan. Lahira tidak menyarankan obat atau dosis, dan tidak menggantikan penilaian Anda.',
  },
  howTo: {
    admit: {
      title: 'Menerima pasien',
      steps: [
        `Ketuk “${caseList.newCase}” di bawah daftar, lalu isi formulirnya.`,
        `Bila tidak sempat, ketuk “${arrival.title}” dan lengkapi datanya nanti.`,
      ],
    },
    record: {
      title: 'Mencatat pemantauan',
      steps: [
        `Ketuk “${entry.round}” di kartu atau grafik ibu. Lahira meminta observasi yang jadwalnya tiba.`,
        `Untuk 144, ketuk 140 lalu 4. Nilai normal tersimpan pada ketukan terakhir; nilai tidak normal perlu “${common.save}”.`,
        `“${entry.fullExam}” meminta semuanya. “${quickAdd.add}” untuk satu observasi, obat atau catatan.`,
      ],
    },
    correct: {
      title: 'Memperbaiki entri atau waktunya',
      steps: [
        `Sesaat setelah menyimpan, ketuk “${common.undo}”.`,
        'Setelah itu, ketuk tandanya di grafik untuk mengubah atau menghapusnya.',
        `Untuk hasil yang diukur sebelumnya, ketuk “${entry.now}” di lembar entri, lalu atur waktunya.`,
      ],
    },
    warning: {
      title: 'Menindaklanjuti peringatan',
      steps: [
        'Ketuk bilah di atas grafik untuk melihat semua peringatan beserta batasnya.',
        `Ketuk “${warnings.acknowledge}”, lalu tindakan Anda.`,
      ],
    },
    emergency: {
      title: 'Keadaan darurat dan merujuk',
      steps: [
        `Ketuk “${emergency.title}” di bawah grafik, lalu tanda bahayanya. Setiap tindakan cukup satu ketukan.`,
        `“${warnings.refer}” menyusun surat dari partograf. Bagikan sebagai PDF atau teks.`,
      ],
    },
    birth: {
      title: 'Kelahiran, menutup kasus, mencetak',
      steps: [
        `Ketuk “${birth.babyBorn}” saat bayi lahir, dan lengkapi rinciannya bila sudah sempat.`,
        `Suntikan oksitosin dan plasenta masing-masing satu ketukan. Setelah itu “${entry.round}” meminta pemantauan kala IV.`,
        `Akhiri dengan “${closeCase.title}”. “${partograph.print}” dan “${papers.title}” ada di menu kanan atas.`,
      ],
    },
    handOver: {
      title: 'Serah terima kepada rekan',
      steps: [
        `Ketuk “${handover.handOver}” di atas daftar, lalu pilih rekan dan pasiennya.`,
        `Pasien tetap pada Anda sampai rekan menerima. Lalu ketuk “${duty.goOff}”, dan pengingat berhenti untuk Anda.`,
      ],
    },
    offline: {
      title: 'Bekerja tanpa sinyal',
      steps: [
        'Catat seperti biasa. Peringatan, pengingat dan cetakan tidak perlu sinyal.',
        'Buka Lahira saat sinyal kembali, dan semuanya terkirim. Masuk perlu sinyal, jadi jangan keluar dari akun sebelum itu.',
      ],
    },
  },
  legend: {
    heartRate: 'DJJ di bagian atas, dan nadi ibu di bagian bawah',
    secondTwin: 'DJJ bayi kembar kedua',
    dilation: 'Pembukaan, dalam cm',
    descent: 'Penurunan: perlimaan kepala yang teraba di atas panggul',
    alertLine: 'Garis waspada, naik 1 cm per jam',
    actionLine: `Garis bertindak, ${LIMITS.lag.actionLine / HOUR} jam setelah garis waspada`,
    shortContraction: (seconds) =>
      `His kurang dari ${seconds} detik. Satu kotak untuk setiap his dalam 10 menit`,
    mediumContraction: (from, to) => `His ${from}–${to} detik`,
    longContraction: (seconds) => `His lebih dari ${seconds} detik`,
    bloodPressure: 'Tekanan darah, dari sistolik ke diastolik',
    abnormal: 'Tidak normal. Begitu juga huruf atau angka merah bergaris bawah',
    offScale: 'Tidak ada, di bawah skala, di atas skala',
    moreEntries: 'Sudut terlipat, atau +1 di atas obat: ketuk untuk entri lainnya',
    unsent: 'Tersimpan di ponsel ini, belum terkirim',
    undecided: `Perlu keputusan Anda di “${sync.title}”`,
  },
  intervals: {
    firstStage: 'Kala I',
    afterBirth: 'Kala III dan IV',
    afterAbnormalFhr: 'Setelah DJJ pernah tidak normal',
    afterUrgentSign: 'Setelah tanda bahaya yang darurat',
    afterMagnesium: 'Setelah pemberian MgSO4',
    every: (interval) => `Tiap ${interval}`,
    everyFor: (interval, length) => `Tiap ${interval} selama ${length}`,
    thenEvery: (interval, end) => `Lalu tiap ${interval} sampai ${end}`,
    everyAfterPlacenta: (interval, start) =>
      `Mulai ${start} setelah plasenta lahir, tiap ${interval}`,
    hoursAfterBirth: (hours) => `${hours} jam setelah bayi lahir`,
    rule: (delay) =>
      `Yang berlaku adalah selang terpendek. Ponsel berbunyi ${delay} setelah jadwalnya tiba.`,
  },
};
