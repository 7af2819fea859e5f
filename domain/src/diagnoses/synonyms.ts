import { foldSpelling } from './foldSpelling';

/** The words of a line stand for one another in every diagnosis. */
const SYNONYMS = [
  'persalinan partus inpartu bersalin melahirkan',
  'kehamilan hamil bumil gravida',
  'nifas postpartum pascasalin pascapartum pascabersalin postnatal pascapersalinan pascamelahirkan puerperium puerperalis puerperal pp',
  'bayi neonatus neonatorum neonatal newborn bbl',
  'janin fetal fetus',
  'uterus uteri uterine rahim',
  'intrauterin intrauteri intrauterine',
  'plasenta placentae placental ari uri plst plas',
  'serviks porsio cervical',
  'perineum perineal',
  'pusat pusar',
  'kontraksi his berkontraksi',
  'presentasi letak posisi let pres',
  'abortus keguguran aborsi ab',
  'kembar gemeli',
  'primigravida primi primipara',
  'lama memanjang prolong prolonged',
  'lewat melewati',
  'prematur preterm prematurus prematuritas praterm',
  'kurang berkurang kekurangan',
  'lepas terlepas pelepasan terlepasnya',
  'iminens imminent mengancam',
  'menumbung menumbuh',
  'menyusu menetek',
  'payudara mammae',
  'urine urin',
  'rhesus rh',
  'sindrom sindroma syndrome',
  'gerak bergerak gerakan pergerakan',
  'lilitan terlilit melilit belitan',
  'merembes rembes',
  'mengejan meneran mengedan',
  'berbau bau',
  'perdarahan pendarahan perd haemorrhage bleeding',
  'robekan robek sobek ruptur ruptura rupture laserasi laceration tear',
  'kematian mati meninggal death',
  'riwayat riw bekas pernah previous',
  'sc seksio sectio sesar sesarea caesarean',
  'hipertensi ht hypertension',
  'tensi td',
  'preeklamsia praeklamsia pe',
  'diabetes dm',
  'kronik kronis',
  'demam febris panas fever pyrexia',
  'kejang konvulsi seizure',
  'syok shock',
  'edema bengkak udem odem pembengkakan',
  'ikterus ikterik kuning jaundice',
  'napas nafas bernapas bernafas pernapasan pernafasan',
  'kelainan gangguan',
  'penyulit komplikasi',
  'bawaan kongenital',
  'risiko resiko berisiko beresiko',
  'tidak tak tdk belum blm',
  'kpd kpsw kpp prom pprom',
  'hpp pph',
  'cpd dkp fpd',
  'labour labor',
];

const groupsByWord = new Map<string, string[]>();
for (const line of foldSpelling(SYNONYMS.join('\n')).split('\n')) {
  const group = line.split(' ');
  group.forEach((word) => groupsByWord.set(word, group));
}

/** The word itself is among them. */
export function synonymsOf(word: string): string[] {
  return groupsByWord.get(word) ?? [word];
}

/** Keeps only the first of the words that mean the same. */
export function withoutRepeats(words: string[]): string[] {
  return words.filter(
    (word, position) => words.findIndex((other) => synonymsOf(word).includes(other)) === position,
  );
}
