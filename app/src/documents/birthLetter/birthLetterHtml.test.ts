import {
  birth,
  caseAdmitted,
  closing,
  handover,
  iso,
  placenta,
  referral,
} from '@lahira/domain/test/labours';
import { documentDataOf } from '../../../test/documentDataOf';
import { birthLetterFacts } from './birthLetterFacts';
import { birthLetterPage, missingFromBirthLetter } from './birthLetterHtml';

function ofBaby(write, ...entries) {
  const data = documentDataOf(...entries);
  return write(data.labour.births[0], data);
}

const valueOf = (name, ...entries) =>
  ofBaby(birthLetterFacts, ...entries)
    .flatMap(({ facts }) => facts)
    .find(({ label }) => label === name).value;

it("names the day of a birth just after midnight by the facility's clock", () => {
  expect(valueOf('Day', birth('00:30+1'))).toBe('Friday');
});

it('does not guess which child it is from her parity', () => {
  expect(valueOf('Child number', birth('09:00'))).toBe('');
});

it.each([
  ['during her stay', [birth('09:00')], 'Puskesmas Melati'],
  [
    'before she was sent on',
    [birth('09:00'), referral('09:30', { leftAt: iso('09:45') }), closing('10:00', 'referred_out')],
    'Puskesmas Melati',
  ],
  ['at home', [birth('06:00'), placenta('06:10', { place: 'home' })], 'Her home'],
  ['before her arrival', [birth('06:00')], ''],
  ['after she was referred', [birth('11:00'), closing('12:00', 'referred_out')], ''],
  [
    'after a midwife set out with her at an unknown time',
    [referral('09:00', {}), handover('09:05', 'dewi', 'escort_started'), birth('09:40')],
    '',
  ],
  [
    'before a midwife said that she goes with her',
    [birth('08:50'), referral('09:00', {}), handover('09:05', 'dewi', 'escort_started')],
    'Puskesmas Melati',
  ],
])('gives the place of a birth %s', (_, entries, place) => {
  expect(valueOf('Place of birth', ...entries)).toBe(place);
});

it.each([
  [
    'she arrived between them',
    [birth('07:00'), placenta('09:40', { place: 'home' })],
    ['Her home', 'Puskesmas Melati'],
  ],
  [
    'she left between them',
    [
      birth('09:00'),
      referral('09:10', { leftAt: iso('09:15') }),
      placenta('09:40', { place: 'facility' }),
    ],
    ['Puskesmas Melati', ''],
  ],
  [
    'her case was opened between them',
    [birth('07:55'), placenta('09:40', { place: 'facility' })],
    ['Puskesmas Melati', 'Puskesmas Melati'],
  ],
])('gives each twin a place of birth when %s', (_, entries, places) => {
  const twins = caseAdmitted('08:00', { fetusCount: 2 });
  const data = documentDataOf(twins, ...entries, birth('09:30', { fetus: 2 }));

  const facts = data.labour.births.flatMap((baby) => birthLetterFacts(baby, data)[0].facts);

  expect(facts.filter(({ label }) => label === 'Place of birth').map(({ value }) => value)).toEqual(
    places,
  );
});

it('prints one blank for each thing that it says is missing', () => {
  const born = birth('09:00', { letterNumber: '12/SKL/2027' });

  expect(ofBaby(birthLetterPage, born).match(/class="blank"/g)).toHaveLength(
    ofBaby(missingFromBirthLetter, born).length,
  );
});

it('keeps what she typed as text', () => {
  const typed = '<u>Ayu</u>';
  const entries = [
    caseAdmitted('08:00', { fatherName: typed }),
    birth('09:00', { babyName: typed, letterNumber: typed }),
  ];

  expect(ofBaby(birthLetterPage, ...entries)).not.toContain('<u>');
});
