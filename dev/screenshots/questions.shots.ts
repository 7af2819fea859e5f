import { birth, bloodLoss, caseAdmitted, drug } from '@lahira/domain/test/labours';
import { inEveryAppearance } from './everyAppearance';

inEveryAppearance('questions', async ({ clinic, open, shoot }) => {
  await clinic.admit(
    caseAdmitted('08:00'),
    birth('09:50'),
    drug('09:55', 'oksitosin', '5 U IV'),
    bloodLoss('09:58', 200),
  );
  const phone = await open(await clinic.newMidwife());
  const { birth: birthWords, common, entry, shortTypes, types } = phone.words;
  await phone.openCase();
  await phone.tap(`${birthWords.injection}: + 10 U IM`);
  await shoot(phone, 'one-or-two');
  await phone.tap(common.close);
  await shoot(phone, 'recorded-twice');
  await phone.tap(`${phone.words.entryTime.beforeBirth}: ${shortTypes.dilation}`);
  await phone.choose(types.dilation, '10');
  await phone.tap(entry.save(`${shortTypes.dilation} 10 cm`));
  await shoot(phone, 'before-the-birth');
});
