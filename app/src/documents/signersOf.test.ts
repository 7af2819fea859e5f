import { babiesOf } from '@lahira/domain';
import {
  birth,
  byDewi,
  caseAdmitted,
  closing,
  iso,
  placenta,
  referral,
} from '@lahira/domain/test/labours';
import { documentDataOf } from '../../test/documentDataOf';
import { signersOf } from './signersOf';

const MEMBERS = { dewi: { name: 'Dewi', regNumber: 'STR-2' }, rina: { name: 'Rina' } };

/** Sari prints. */
function signersWith(...entries) {
  const data = { ...documentDataOf(...entries), findMember: (id) => MEMBERS[id] };
  return signersOf(babiesOf(data.labour), data);
}

it.each([
  [{}, { role: 'Attendant', name: 'Dewi', regNumber: 'STR-2' }],
  [{ attendedBy: 'rina' }, { role: 'Attendant', name: 'Rina' }],
  [{ attendedBy: 'not yet synced' }, { role: 'Attendant', name: '' }],
  [
    { attendedBy: 'other_person', attendantName: 'dr. Budi' },
    { role: 'Attendant', name: 'dr. Budi' },
  ],
  [
    { attendedBy: 'traditional_attendant', attendantName: 'Mak Ijah' },
    { role: 'Traditional attendant', name: 'Mak Ijah' },
  ],
  [{ attendedBy: 'nobody' }, { role: 'Midwife', name: 'Sari' }],
])('a birth that Dewi recorded with %j is signed by %j', (details, signer) => {
  expect(signersWith(byDewi(birth('09:00', details)))).toMatchObject([signer]);
});

it.each([
  ['rina', ['Dewi', 'Rina']],
  ['dewi', ['Dewi']],
])('twins attended by dewi and %s are signed for by %j', (attendedBy, names) => {
  const twins = [
    caseAdmitted('08:00', { fetusCount: 2 }),
    byDewi(birth('09:00')),
    birth('09:10', { fetus: 2, attendedBy }),
  ];

  expect(signersWith(...twins).map(({ name }) => name)).toEqual(names);
});

describe('a referred woman whose birth Dewi recorded', () => {
  const left = referral('09:00', { leftAt: iso('09:30') });
  const atClosing = [
    byDewi(birth('11:00', { recordedAtClosing: true })),
    closing('14:00', 'referred_out'),
  ];

  it.each([
    ['after she left', [left, byDewi(birth('11:00'))]],
    ['that was first recorded at her closing', atClosing],
  ])('has no known attendant at a birth %s', (_, entries) => {
    expect(signersWith(...entries)).toMatchObject([{ role: 'Midwife', name: 'Sari' }]);
  });

  it.each([
    ['its time', [referral('09:00', { leftAt: iso('11:30') }), ...atClosing]],
    ['the delivery notes', [placenta('11:10', { place: 'facility' }), ...atClosing]],
  ])('has Dewi at a birth that was here by %s', (_, entries) => {
    expect(signersWith(...entries)).toMatchObject([{ role: 'Attendant', name: 'Dewi' }]);
  });
});
