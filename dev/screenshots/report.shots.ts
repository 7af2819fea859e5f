import { birth, caseAdmitted, closing, iso, referral } from '@lahira/domain/test/labours';
import { inEveryAppearance } from './everyAppearance';
import { delivered, slowLabour, twinsAtRisk } from './sampleLabours';

const IDENTITY = {
  patientName: 'Désirée Wulandari',
  mrn: '12E3',
  nik: '3201234567890123',
  jknNumber: '0001234567890',
  payer: 'jkn',
  address: 'Jl. Melati 3, RT 02/05',
  village: 'Sukamaju',
};

const bornDaysAgo = (days) => [
  caseAdmitted(`06:00+-${days}`, IDENTITY),
  birth(`07:00+-${days}`, { weightGrams: 2400, lengthCm: 49.5 }),
  closing('10:00'),
];

inEveryAppearance('report', async ({ clinic, open, shoot, keep }) => {
  await clinic.admit(...slowLabour());
  await clinic.admit(...delivered(), closing('10:00'));
  await clinic.admit(
    ...twinsAtRisk(),
    referral('09:40', { leftAt: iso('09:55'), destination: 'RSUD', referralReason: 'PEB; gemeli' }),
    closing('10:00', 'referred_out'),
  );
  for (const days of [2, 20, 25, 30, 50, 110]) {
    await clinic.admit(...bornDaysAgo(days));
  }
  const phone = await open(clinic.sari);
  const { common, history, historyFilter, quality, qualityFigures, report, settings } = phone.words;
  async function shootFrom(title, name) {
    await phone.page
      .getByText(title, { exact: true })
      .last()
      .evaluate((heading) => heading.scrollIntoView());
    await shoot(phone, name);
  }

  await phone.openTab(settings.title);
  await phone.tap(report.title);
  await phone.button(report.export).waitFor();
  await shoot(phone, 'top');
  await shootFrom(report.outcomes, 'outcomes');
  await shootFrom(report.trend, 'trend');
  await shootFrom(quality.title, 'quality');
  await phone.tap(report.byMidwife, report.byVillage, report.reasons);
  await shootFrom(report.byMidwife, 'breakdowns');
  await phone.tap(/^Sukamaju/);
  await shoot(phone, 'village');
  await phone.tap(common.close, new RegExp(`% ${qualityFigures.checksOnTime.title}`));
  await shoot(phone, 'cases');
  await phone.tap(/^Maria/);
  await phone.openFromMenu(quality.caseTitle);
  await shoot(phone, 'case');
  await phone.tap(common.close);
  await phone.goBack();
  await phone.goBack();

  await phone.tap(report.export);
  await shoot(phone, 'export');
  await keep('month.xlsx', await phone.shared(new RegExp(report.exportWorkbook)));
  await phone.tap(report.export);
  await keep('counts.csv', await phone.shared(new RegExp(report.exportReport)));
  await phone.tap(report.export);
  await keep('register.csv', await phone.shared(new RegExp(report.exportRegister)));

  await phone.tap(new RegExp(report.chooseMonth));
  await shoot(phone, 'months');
  await phone.setOffline(true);
  await phone.tap(common.close, report.previous);
  await shoot(phone, 'never-fetched');
  await phone.tap(report.next);
  await shoot(phone, 'offline');

  await phone.goBack();
  await phone.openTab(history.title);
  await phone.tap(historyFilter.title);
  await phone.choose(phone.words.entities.referral, historyFilter.referred);
  await shoot(phone, 'history-filters');
  await phone.tap(common.done);
  await shoot(phone, 'history-filtered');
});
