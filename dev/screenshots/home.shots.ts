import { birth, caseAdmitted, closing, dilation, everythingAt } from '@lahira/domain/test/labours';
import { inEveryAppearance } from './everyAppearance';
import { delivered, slowLabour, twinsAtRisk } from './sampleLabours';

inEveryAppearance('home', async ({ clinic, open, shoot }) => {
  await clinic.admit(caseAdmitted('05:00'), dilation('08:50', 4), ...everythingAt('09:50'));
  await clinic.admit(caseAdmitted('09:55', { patientName: 'Sri Astuti' }));
  await clinic.admit(
    caseAdmitted('06:00', { patientName: 'Maria Goreti', bed: 'Kamar Bersalin 2' }),
    birth('09:52', { apgar1: 8, babySex: 'F' }),
  );
  const phone = await open(clinic.sari);
  const { words } = phone;
  await phone.text(words.home.women(3)).waitFor();
  await shoot(phone, 'calm');
  await phone.tap(words.caseList.newCase);
  await shoot(phone, 'admission');
  await phone.goBack();
  await phone.tap(/^MG/);
  await shoot(phone, 'welcome');
  await phone.tap(words.partograph.menu);
  await shoot(phone, 'menu');

  for (const labour of [slowLabour, twinsAtRisk, delivered]) {
    await clinic.admit(...labour());
  }
  await clinic.admit(...delivered(), closing('10:00'));
  await phone.page.reload();
  await phone.text(words.home.women(6)).waitFor();
  await phone.openTab(words.settings.title);
  await shoot(phone, 'settings');
  await phone.openTab(words.history.title);
  await phone.part('history-card').waitFor();
  await shoot(phone, 'history');
  await phone.openTab(words.caseList.title);
  await shoot(phone, 'busy');
  await phone.openCase(1);
  await shoot(phone, 'late');
  await phone.openFromMenu(words.audit.title);
  await shoot(phone, 'audit');
  await shoot(await open(), 'signed-out');
});
