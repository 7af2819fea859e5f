import { birth, placenta } from '@lahira/domain/test/labours';
import { inEveryAppearance } from './everyAppearance';

inEveryAppearance('rounds', async ({ clinic, open, shoot }) => {
  await clinic.admit(birth('09:40'), placenta('09:45'));
  const phone = await open(clinic.sari);
  const { codes, common, deliveryNotes, entities, entry, readings, types, usualCourse } =
    phone.words;
  await phone.openCase();
  await phone.tap(entry.round);
  await phone.press([readings.systolic, '120']);
  await shoot(phone, 'half-a-pressure');
  await phone.press([readings.diastolic, '80'], [entry.lastDigit, '0']);
  await phone.press([types.pulse, '120'], [entry.lastDigit, '4']);
  await shoot(phone, 'waits-for-save');
  await phone.enter();
  await shoot(phone, 'uterus');
  await phone.enter([types.uterus, codes.firm]);
  await shoot(phone, 'bladder');
  await phone.tap(common.close, entities.deliveryNotes);
  await shoot(phone, 'usual-course');
  await phone.tap(usualCourse.accept);
  await phone.button(deliveryNotes.stage4).scrollIntoViewIfNeeded();
  await shoot(phone, 'folded-notes');
});
