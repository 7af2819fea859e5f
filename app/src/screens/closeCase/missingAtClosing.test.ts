import {
  assessed,
  birth,
  bladder,
  bloodLoss,
  bp,
  drug,
  iso,
  labourWith,
  placenta,
  pulse,
  uterus,
} from '@lahira/domain/test/labours';
import { ENGLISH } from '../../../test/documentDataOf';
import { submitClosing } from '../../../test/submitClosing';
import { missingAtClosing } from './missingAtClosing';

function missingWith(...entries) {
  const labour = labourWith(birth('09:00'), ...entries);
  return missingAtClosing(
    labour,
    assessed(labour),
    submitClosing(labour, 'caesarean').data,
    ENGLISH.words,
  );
}

it('counts six pulses as no check', () => {
  const pulses = ['09:15', '09:30', '09:45', '10:00', '10:30', '11:00'].map((time) =>
    pulse(time, 80),
  );

  expect(missingWith(...pulses)).toContain('6 of the 6 checks after the birth');
});

it('counts an injection typed as a drug when the birth is first entered at closing', () => {
  const labour = labourWith(drug('09:01', 'oksitosin', '10 IU'));
  const closing = submitClosing(labour, 'spontaneous_vaginal', {
    babies: [{ birthAt: iso('09:00') }],
  }).data;

  expect(missingAtClosing(labour, assessed(labour), closing, ENGLISH.words)).not.toContain(
    'Oxytocin injection',
  );
});

it('counts vitamin K1 that was recorded as a drug', () => {
  expect(missingWith(drug('09:30', 'Vit K', '1 mg'))).not.toContain('Vitamin K1');
});

it('counts vitamin K1 that version 1 ticked in the delivery notes', () => {
  expect(missingWith(placenta('09:10', { newbornCare: ['vitamin_k'] }))).not.toContain(
    'Vitamin K1',
  );
});

it('counts a whole check', () => {
  const check = [
    bp('09:15', 120, 80),
    pulse('09:15', 80),
    uterus('09:15', 'firm'),
    bladder('09:15', 'empty'),
    bloodLoss('09:15', 50),
  ];

  expect(missingWith(...check)).toContain('5 of the 6 checks after the birth');
});

it("lists delivery notes that hold only the placenta's time as missing", () => {
  expect(missingWith(placenta('09:10'))).toContain('Delivery notes');
});

it('names the blank sections of notes that are begun', () => {
  expect(missingWith(placenta('09:10', { place: 'facility', episiotomy: false }))).toContain(
    'Delivery notes (Third stage)',
  );
});
