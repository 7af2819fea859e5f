import { birth, bloodLoss, bp, caseAdmitted, placenta, uterus } from '@lahira/domain/test/labours';
import { inEveryAppearance } from './everyAppearance';

inEveryAppearance('haemorrhage-warnings', async ({ clinic, open, shoot }) => {
  await clinic.admit(
    caseAdmitted('02:00', { riskFactors: ['severe_anaemia', 'previous_caesarean'] }),
    birth('06:50', { weightGrams: 2300 }),
    placenta('07:00'),
    bloodLoss('10:00', 600),
    uterus('10:00', 'soft'),
    bp('10:00', 80, 50),
  );
  const phone = await open(clinic.sari);
  const { common, rules, warnings } = phone.words;
  await phone.openCase();
  await shoot(phone, 'bar');
  await phone.tap(phone.page.getByRole('button', { name: rules.haemorrhage }).last());
  await shoot(phone, 'list');
  await phone.tap(warnings.acknowledgeAll(4));
  await shoot(phone, 'acknowledge');
  await phone.tap(phone.button(warnings.acknowledge).last());
  await phone.tap(common.back);
  await phone.record('temp', '38');
  await shoot(phone, 'mild-under-urgent');
  await phone.tap(common.back);
  await shoot(phone, 'card');
});
