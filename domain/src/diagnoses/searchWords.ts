import { foldSpelling } from './foldSpelling';
import { synonymsOf } from './synonyms';

/** What a line says of a normal labour. Left in, it would match deaths and malpresentations. */
const NORMAL_FINDINGS = [
  /\b(janin )?(tunggal hidup|hidup tunggal|tunggal|hidup)\b( intra ?uteri\w*)?/g,
  /\b(presentasi|letak) (belakang kepala|kepala|memanjang)\b/g,
  /\bketuban (utuh|jernih)\b/g,
  /\b(usia|umur) kehamilan\b/g,
];

/** Phrases that count as one word, so that "kala I" is no match for "kala II". */
const PHRASES: [RegExp, string][] = [
  [/\b(tingkat|tk|grade|gr|drj)(?= ?([1-4]|i+|iv|satu|dua|tiga|empat)[abc]?\b)/g, 'derajat'],
  [/\b(kala|derajat) ?(1|i|satu)\b/g, '$1satu'],
  [/\b(kala|derajat) ?(2|ii|dua)\b/g, '$1dua'],
  [/\b(kala|derajat) ?(3|iii|tiga)[abc]?\b/g, '$1tiga'],
  [/\b(kala|derajat) ?(4|iv|empat)\b/g, '$1empat'],
  [/\bfase (aktif|laten)\b/g, 'fase$1'],
  [/\bbayi baru lahir\b/g, 'bayi'],
  [/\b(setelah|sesudah) (melahirkan|bersalin|persalinan)\b/g, 'nifas'],
  // Registers write HIV as its code, for discretion.
  [/\bb ?20\b/g, 'hiv'],
  // Apart, "pre eklamsia" would match eclampsia, and "tanpa perdarahan" a haemorrhage.
  [/\b(pre|post|pasca|ante|intra|mal|sub|hiper|hipo|tanpa|without) /g, '$1'],
];

const FILLER_WORDS = new Set(
  foldSpelling(
    `dengan dgn dg dan atau pada dalam di ke dari yang karena akibat ec atas indikasi untuk sejak
    selama saat masa susp suspek suspect curiga dugaan diagnosa dx ny pasien umur uk aterm
    asuhan kebidanan kasus kejadian mengalami disertai adanya terjadi
    jam menit mnt hari minggu mgg mg tahun thn th cm gram gr kg ml mmhg
    of the and or in to by due for with`,
  ).split(/\s+/),
);

const GENERAL_WORDS = new Set(
  searchWords(
    `ibu, bayi, janin, hamil, inpartu, nifas, kala I, kala II, fase laten, fase aktif,
    tidak, riwayat, tinggi, rendah, berat, sedang, ringan, kurang, negatif, tanpa perdarahan`,
  ).flatMap(synonymsOf),
);

/** Whether the word says only who, when or how much, and so names no diagnosis by itself. */
export function isGeneralWord(word: string): boolean {
  return GENERAL_WORDS.has(word);
}

/** The words of a text that can name a diagnosis. Numbers, units and G3P1A1 are left out. */
export function searchWords(text: string): string[] {
  let plain = text.toLowerCase().replace(/[^a-z0-9]+/g, ' ');
  for (const finding of NORMAL_FINDINGS) {
    plain = plain.replace(finding, '');
  }
  for (const [phrase, word] of PHRASES) {
    plain = plain.replace(phrase, word);
  }
  const words = foldSpelling(plain).match(/[a-z]{2,}/g) ?? [];
  return words.filter((word) => !FILLER_WORDS.has(word));
}
