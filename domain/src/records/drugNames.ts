import { series } from '../numbers';
import type { MedicationFields } from './medication';

/** How each drug is typed: in lower case, without spaces or punctuation. */
const TYPED_NAMES = {
  oxytocin: [
    'oxytocin',
    'oksitosin',
    'oxytosin',
    'oxitosin',
    'oxitocin',
    'oksitocin',
    'syntocinon',
    'oksi',
    'oxy',
    'oxi',
    'synto',
  ],
  methylergometrine: [
    'methylergometrine',
    'methylergometrin',
    'metilergometrin',
    'methergine',
    'methergin',
    'metergin',
  ],
  misoprostol: ['misoprostol', 'cytotec', 'gastrul'],
  tranexamic_acid: ['tranexamic', 'traneksamat', 'tranexamat', 'txa', 'kalnex'],
  ringer_lactate: ['rl', 'ringerlaktat', 'ringerlactate', 'ringerslactate'],
  saline: ['nacl', 'saline'],
  magnesium_sulfate: [
    'magnesium',
    'magnesiumsulfat',
    'magnesiumsulfate',
    'mgso',
    'mgs04',
    'mgsulfat',
  ],
  calcium_gluconate: [
    'calciumgluconate',
    'kalsiumglukonat',
    'kalsiumglukonas',
    'caglukonat',
    'caglukonas',
    'cagluconas',
    'cagluconate',
  ],
  nifedipine: ['nifedipine', 'nifedipin'],
  methyldopa: ['methyldopa', 'metildopa', 'dopamet'],
  ampicillin: ['ampicillin', 'ampicilin', 'ampisilin'],
  gentamicin: ['gentamicin', 'gentamycin', 'gentamisin'],
  metronidazole: ['metronidazole', 'metronidazol'],
  amoxicillin: ['amoxicillin', 'amoxicilin', 'amoksisilin'],
  dexamethasone: ['dexamethasone', 'dexamethason', 'dexametason', 'deksametason'],
  lidocaine: ['lidocaine', 'lidocain', 'lidokain'],
  paracetamol: ['paracetamol', 'parasetamol', 'pct'],
  mefenamic_acid: ['mefenamic', 'mefenamat'],
  dextrose: ['dextrose', 'dekstrosa', 'd5'],
  oxygen: ['oxygen', 'oksigen', 'o2'],
  vitamin_k1: ['vitamink', 'vitk', 'fitomenadion', 'phytomenadione'],
  eye_ointment: ['eyeointment', 'salepmata'],
  hb0: ['hb0', 'hbo', 'hepatitisb'],
};

export type Drug = keyof typeof TYPED_NAMES;

/** The drugs that she can pick by name. Lahira knows no dose of any. */
export const DRUGS = Object.keys(TYPED_NAMES) as Drug[];

export const BABY_DRUGS: Drug[] = ['vitamin_k1', 'eye_ointment', 'hb0'];

const FLUIDS: Drug[] = ['ringer_lactate', 'saline', 'dextrose'];

/** A name such as "Ringer's lactate" or "Mg S 04" falls into at most this many parts. */
const MOST_PARTS = 3;

/** Every known drug in the text, in the order of mention. */
function drugsIn(typed: string): Drug[] {
  const parts =
    typed
      .normalize('NFKC')
      .toLowerCase()
      .match(/[a-z]+|\d+/g) ?? [];
  const candidates = parts.flatMap((_, start) =>
    series(MOST_PARTS, 1).map((count) => parts.slice(start, start + count).join('')),
  );
  return candidates.flatMap((name) => DRUGS.filter((drug) => TYPED_NAMES[drug].includes(name)));
}

/** The drug that a typed name such as "Inj. Oksitosin 10 IU" means. "RL + MgSO4" is magnesium. */
export function drugNamed(typed: string): Drug | undefined {
  const drugs = drugsIn(typed);
  return drugs.find((drug) => !FLUIDS.includes(drug)) ?? drugs[0];
}

export function namesOxytocinInFluid(typed: string): boolean {
  const drugs = drugsIn(typed);
  return drugs.includes('oxytocin') && drugs.some((drug) => FLUIDS.includes(drug));
}

/** Not if the text also names a drug for the mother. An eye ointment may name its antibiotic. */
export function namesBabyDrug(typed: string): boolean {
  const drugs = drugsIn(typed);
  if (drugs.includes('eye_ointment')) {
    return true;
  }
  return drugs.length > 0 && drugs.every((drug) => BABY_DRUGS.includes(drug));
}

/** Undefined for a drug that is not on the list. A fluid's dose may name what is in the bag. */
export function drugOf({
  kind,
  name,
  dose = '',
}: Pick<MedicationFields, 'kind' | 'name' | 'dose'>): Drug | undefined {
  if (kind === 'oxytocin') {
    return 'oxytocin';
  }
  const named = drugNamed(name);
  return named && FLUIDS.includes(named) ? drugNamed(`${name} ${dose}`) : named;
}
