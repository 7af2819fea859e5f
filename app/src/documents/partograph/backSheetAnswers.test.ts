import { birth, drug, placenta, uterus } from '@lahira/domain/test/labours';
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
