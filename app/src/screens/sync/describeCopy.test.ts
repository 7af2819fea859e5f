import { birth, caseAdmitted } from '@lahira/domain/test/labours';
import { createLocale } from '@i18n/locale';
import { describeCopy } from './describeCopy';

it("numbers a first twin's unsent birth", () => {
  const twins = caseAdmitted('08:00', { fetusCount: 2 }).record;
  const locale = createLocale('en', 'Asia/Jakarta');

  expect(describeCopy('birth', birth('09:00').record, twins, locale)).toMatch(/^Baby 1 born/);
});
