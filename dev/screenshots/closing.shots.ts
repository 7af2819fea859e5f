import { bloodLoss, caseAdmitted, dilation, fhr, iso } from '@lahira/domain/test/labours';
import { close, observe } from '@lahira/server/test/writes';
import { inEveryAppearance } from './everyAppearance';
import { delivered } from './sampleLabours';

inEveryAppearance('late-active-phase', async ({ clinic, open, shoot, keep }) => {
  await clinic.admit(
    caseAdmitted('00:00'),
    dilation('00:00', 2),
    dilation('07:30', 4),
    fhr('07:30', 140),
    dilation('10:00', 7),
  );
  const phone = await open(clinic.sari);
  const { partograph, referral } = phone.words;
  await phone.openCase();
  await shoot(phone, 'chart');
  await phone.tap(partograph.menu, referral.title);
  await keep('referral.pdf', await phone.shared(referral.sharePdf));
});

inEveryAppearance('closed-meanwhile', async ({ clinic, open, shoot }) => {
  const caseId = await clinic.admit(...delivered(), bloodLoss('09:40', 500));
  const dewi = await clinic.newMidwife();
  const phone = await open(dewi);
  const { closeCase, common, fields, endedCase } = phone.words;
  await phone.openCase();
  await phone.tap(closeCase.title);
  await phone.page.getByRole('textbox', { name: fields.weightGrams }).fill('3200');
  await phone.tap(closeCase.review);
  await shoot(phone, 'review');
  await phone.tap(common.cancel);
  await phone.goBack();
  await phone.tap(common.discard);

  await phone.startEntry('pulse');
  await phone.setOffline(true);
  await clinic.sari.push(close(caseId));
  await phone.setOffline(false);
  await phone.page.getByRole('alert').filter({ hasText: endedCase.savesLate }).waitFor();
  await shoot(phone, 'sheet');
  await phone.tap(common.close);
  await shoot(phone, 'partograph');
  await phone.goBack();
  await shoot(phone, 'case-list');

  await dewi.push(observe(caseId, { type: 'pulse', valueNum: 130, takenAt: iso('09:50') }));
  await phone.page.reload();
  await phone.button(endedCase.seeWarning).waitFor();
  await shoot(phone, 'late-warning');
});
