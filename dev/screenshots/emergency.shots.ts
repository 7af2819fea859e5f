import {
  birth,
  bloodLoss,
  bp,
  drug,
  everythingAt,
  placenta,
  uterus,
} from '@lahira/domain/test/labours';
import { inEveryAppearance } from './everyAppearance';

inEveryAppearance('emergency', async ({ clinic, open, shoot }) => {
  await clinic.admit(
    ...everythingAt('09:20'),
    drug('09:25', 'MgSO4', '4 g IV'),
    drug('09:26', 'MgSO4 40%', '15 mL drip'),
    bp('09:52', 170, 115),
  );
  const phone = await open(clinic.sari);
  const { careActions, common, drugs, emergency, quickAdd, shortTypes, signs } = phone.words;
  await phone.openCase();
  await shoot(phone, 'bar');
  await phone.tap(quickAdd.add);
  await shoot(phone, 'kinds');
  await phone.tap(common.close, emergency.title);
  await shoot(phone, 'signs');
  await phone.tap(signs.fit, careActions.help_called);
  await shoot(phone, 'fit');
  await phone.tap(shortTypes.drug);
  await shoot(phone, 'drugs');
  await phone.tap(drugs.magnesium_sulfate);
  await shoot(phone, 'doses');
});

inEveryAppearance('bleeding', async ({ clinic, open, shoot }) => {
  await clinic.admit(
    birth('09:20'),
    placenta('09:30'),
    bloodLoss('09:45', 600),
    uterus('09:46', 'soft'),
    bp('09:50', 80, 50),
  );
  const phone = await open(clinic.sari);
  const { drugSheet, emergency, entry, quickAdd, shortTypes } = phone.words;
  await phone.openCase();
  await phone.tap(emergency.title, quickAdd.add);
  await shoot(phone, 'kinds');
  await phone.tap(entry.add(shortTypes.oxytocin));
  await phone.choose(entry.bag, '500 mL');
  await phone.choose(entry.units, '20');
  await phone.choose(drugSheet.wideOpen, drugSheet.wideOpen);
  await shoot(phone, 'drip');
  await phone.enter();
  await phone.part('log-row').last().scrollIntoViewIfNeeded();
  await shoot(phone, 'log');
});
