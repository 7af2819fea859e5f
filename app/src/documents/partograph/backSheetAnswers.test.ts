import { birth, drug, fhr, placenta, sign, uterus } from '@lahira/domain/test/labours';
import { documentDataOf } from '../../../test/documentDataOf';
import { answerTo } from './backSheetAnswers';

const atonyCareWith = (entry) =>
  answerTo('atonyCare', documentDataOf(birth('09:00'), uterus('09:05', 'soft'), entry));

it('ticks a recorded methylergometrine although the delivery notes were never saved', () => {
  expect(atonyCareWith(drug('09:20', 'Methergin'))).toEqual(
    atonyCareWith(placenta('09:10', { atonyCare: ['methylergometrine'] })),
  );
});

it('ticks no care for an atony that she says there was not', () => {
  const data = documentDataOf(
    birth('09:00'),
    uterus('09:05', 'soft'),
    placenta('09:10', { atony: false }),
    drug('09:20', 'Methergin'),
  );

  const [{ ticks }] = answerTo('atonyCare', data);

  expect(ticks.filter(({ isTicked }) => isTicked)).toEqual([]);
});

it.each([
  ['atony', uterus('09:45', 'soft'), 'Uterine atony'],
  ['fetalDistress', fhr('08:30', 95), 'Fetal distress'],
  ['shoulderDystocia', sign('08:58', 'shoulder_dystocia'), 'Shoulder dystocia'],
])('says that her record contradicts a No to %s', (field, entry, problem) => {
  const data = documentDataOf(birth('09:00'), placenta('09:10', { [field]: false }), entry);

  expect(answerTo(field, data).at(-1)).toEqual({
    label: 'The delivery notes say No, but her record has signs of',
    value: problem,
  });
});

it('adds nothing to a No that her record does not contradict', () => {
  const data = documentDataOf(birth('09:00'), placenta('09:10', { atony: false }));

  expect(answerTo('atony', data)).toHaveLength(1);
});
