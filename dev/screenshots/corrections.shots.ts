import { birthId } from '@lahira/domain';
import { closing, dilation, iso } from '@lahira/domain/test/labours';
import { close, create } from '@lahira/server/test/writes';
import { inEveryAppearance } from './everyAppearance';
import { delivered } from './sampleLabours';

inEveryAppearance('reopen', async ({ clinic, open, shoot, keep }) => {
  await clinic.admit(...delivered(), closing('10:00'));
  const phone = await open(clinic.sari);
  const { words } = phone;
  await phone.openTab(words.history.title);
  await phone.tap(phone.part('history-card'));
  await phone.openFromMenu(words.reopen.title);
  await phone.type({ [words.fields.reason]: 'Berat bayi salah ketik' });
  await shoot(phone, 'sheet');
  await phone.tap(words.reopen.confirm);
  await shoot(phone, 'case');
  await phone.tap(words.partograph.menu);
  await keep('partograph.pdf', await phone.shared(words.partograph.print));
  await phone.goBack();
  await shoot(phone, 'history');
});

inEveryAppearance('one-birth', async ({ clinic, open, shoot }) => {
  const caseId = await clinic.admit(dilation('09:30', 10));
  const phone = await open(await clinic.newMidwife());
  const { words } = phone;
  await phone.openCase();
  await phone.setOffline(true);
  await phone.tap(words.birth.babyBorn);
  const baby = { caseId, birthAt: iso('09:56'), weightGrams: 3100 };
  await clinic.sari.push(create('birth', baby, { id: birthId(caseId, 1) }), close(caseId));
  await phone.goBack();
  await phone.openTab(words.settings.title);
  await phone.tap(new RegExp(words.sync.title));
  await phone.setOffline(false);
  await phone.button(words.reopen.title).waitFor();
  await shoot(phone, 'refused');
  await phone.tap(words.reopen.title);
  await phone.type({ [words.fields.reason]: 'Waktu lahir' });
  await phone.tap(words.reopen.confirm, words.decide.sendAgain);
  await phone.part('field-birthAt').waitFor();
  await shoot(phone, 'choice');
});
