import { babiesOf } from '@lahira/domain';
import { birth, byDewi, caseAdmitted } from '@lahira/domain/test/labours';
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
