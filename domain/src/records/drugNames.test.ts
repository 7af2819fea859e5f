import { drugOf } from './drugNames';

const drugTyped = (name) => drugOf({ kind: 'other', name });

it.each(['MgSO4', 'mgso4 40% 4 g', 'Mg SO4', 'MgSO₄', 'MgS04', ' MAGNESIUM  SULFAT ', 'MgSO4-4gr'])(
  'reads "%s" as magnesium',
  (name) => expect(drugTyped(name)).toBe('magnesium_sulfate'),
);

it.each([
  ['Inj. Oksitosin10 IU', 'oxytocin'],
  ['oksi 10 iu', 'oxytocin'],
  ['oksigen', 'oxygen'],
  ['rl 500ml', 'ringer_lactate'],
  ["Ringer's lactate", 'ringer_lactate'],
  ['D5%', 'dextrose'],
  ['Vit. K1', 'vitamin_k1'],
  ['HB 0', 'hb0'],
])('reads "%s" as %s', (name, drug) => expect(drugTyped(name)).toBe(drug));

it('takes the drug in a bag rather than its fluid', () => {
  expect(drugTyped('RL + MgSO4 6 g')).toBe('magnesium_sulfate');
});

it.each([
  ["Ringer's lactate (RL)", '500 mL + MgSO4 6 g 28 tpm', 'magnesium_sulfate'],
  ['Dextrose 5%', '+ oksitosin 5 IU drip', 'oxytocin'],
  ['RL', '500 mL drip', 'ringer_lactate'],
  ['Hydralazine', '5 mg IV after MgSO4', undefined],
])('reads %s with the dose "%s" as %s', (name, dose, drug) => {
  expect(drugOf({ kind: 'other', name, dose })).toBe(drug);
});

it('takes the first of two drugs', () => {
  expect(drugTyped('Ca glukonas (antidot MgSO4)')).toBe('calcium_gluconate');
});

it('finds no drug inside another word', () => {
  expect(drugTyped('Chlorleaf')).toBeUndefined();
});
