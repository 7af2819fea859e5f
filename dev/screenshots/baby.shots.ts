import {
  birth,
  caseAdmitted,
  dilation,
  injection,
  iso,
  placenta,
} from '@lahira/domain/test/labours';
import { inEveryAppearance } from './everyAppearance';

inEveryAppearance('urgent-arrival', async ({ clinic, open, shoot }) => {
  await clinic.admit(dilation('09:00', 5));
  await clinic.admit(
    caseAdmitted('04:00', { patientName: 'Maria Kogoya' }),
    birth('07:20'),
    placenta('07:30'),
  );
  const phone = await open(clinic.sari);
  const { arrival, closeCase, codes, common, fields } = phone.words;
  await phone.part('case-card').last().waitFor();
  await shoot(phone, 'case-list');
  await phone.tap(arrival.title);
  await shoot(phone, 'start');
  await phone.tap(arrival.deliveredHere);
  await phone.tap(
    phone.sheet.getByRole('radiogroup', { name: fields.birthAt }).getByRole('radio').last(),
  );
  await shoot(phone, 'times');
  await phone.choose(fields.attendedBy, codes.traditional_attendant);
  await shoot(phone, 'attendant');
  await phone.tap(common.save);
  await shoot(phone, 'partograph');
  await phone.openFromMenu(closeCase.title);
  await phone.choose(fields.motherCondition, codes.died);
  await shoot(phone, 'closing');
});

inEveryAppearance('twin-babies', async ({ clinic, open, shoot, keep }) => {
  const details = {
    babySex: 'F',
    weightGrams: 2600,
    lengthCm: 47,
    headCm: 33,
    vitaminKAt: iso('09:30'),
  };
  await clinic.admit(
    caseAdmitted('04:00', { fetusCount: 2 }),
    birth('09:00', { ...details, apgar1: 8, apgar5: 9, imdAt: iso('09:05') }),
    birth('09:10', {
      ...details,
      fetus: 2,
      apgar1: 3,
      apgar5: 7,
      apgar10: 8,
      resuscitation: ['dried', 'stimulated', 'ventilated'],
      referredAt: iso('09:45'),
      referralCause: 'Asfiksia, napas cepat',
    }),
    injection('09:11'),
    placenta('09:20'),
  );
  const phone = await open(clinic.sari);
  const { baby, partograph } = phone.words;
  await phone.openCase();
  await shoot(phone, 'after-birth');
  await phone.button(baby.referredOrDied).scrollIntoViewIfNeeded();
  await shoot(phone, 'cards');
  await phone.tap(baby.referredOrDied);
  await phone.tick(phone.words.codes.referred);
  await shoot(phone, 'referred');
  await phone.tap(phone.words.common.close, phone.words.common.discard, partograph.menu);
  await keep('partograph.pdf', await phone.shared(partograph.print));
});
