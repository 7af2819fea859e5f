import {
  assessed,
  birth,
  bloodLoss,
  dilation,
  labourWith,
  placenta,
} from '@lahira/domain/test/labours';
import { appendNewCases, inSections } from './caseOrder';
import { sectionOf } from './caseSections';

const DELIVERED = [birth('08:20'), placenta('08:30')];

function listAt(clock, entriesByCase) {
  return inSections(
    Object.entries(entriesByCase).map(([caseId, entries]) => {
      const assessment = assessed(labourWith(...entries), clock);
      return { caseId, assessment, section: sectionOf(assessment) };
    }),
  );
}

it('keeps her among the labours during the two hours after the placenta', () => {
  expect(listAt('10:29', { siti: DELIVERED })).toEqual([{ caseId: 'siti', section: 'labour' }]);
});

it('lists a postnatal woman below the labours', () => {
  expect(listAt('10:30', { siti: DELIVERED, maria: [dilation('10:00', 5)] })).toEqual([
    { caseId: 'maria', section: 'labour' },
    { caseId: 'siti', section: 'postnatal' },
  ]);
});

it('puts the postnatal part first when a woman there is bleeding', () => {
  const [first] = listAt('11:00', {
    maria: [dilation('10:00', 5)],
    siti: [...DELIVERED, bloodLoss('10:55', 600)],
  });

  expect(first).toEqual({ caseId: 'siti', section: 'postnatal' });
});

it('moves no card to another part while the list can be tapped', () => {
  const shown = listAt('10:29', { siti: DELIVERED });

  expect(appendNewCases(shown, listAt('10:30', { siti: DELIVERED }))).toEqual(shown);
});
