import { caseAdmitted } from '@lahira/domain/test/labours';
import { createLocale } from '@i18n/locale';
import { distinctTitles } from './describeWho';

function titlesOf(...women) {
  const cases = women.map(
    ([patientName, bed, clock = '08:00'], index) =>
      caseAdmitted(clock, { id: String(index), patientName, bed }).record,
  );
  return cases.map(distinctTitles(cases, createLocale('en', 'Asia/Jakarta')));
}

it('shows only initials and bed while the initials differ', () => {
  expect(titlesOf(['Siti Aminah', '1'], ['Maria Goreti'])).toEqual(['SA · Bed 1', 'MG']);
});

it('tells Siti Aminah from Sri Astuti', () => {
  expect(titlesOf(['Siti Aminah'], ['Ny. Sri Astuti'])).toEqual(['SA (Siti)', 'SA (Sri)']);
});

it('uses the second name where the first is shared', () => {
  expect(titlesOf(['Siti Aminah'], ['siti Aisyah'])).toEqual(['SA (Aminah)', 'SA (Aisyah)']);
});

it('numbers women of the same name in order of arrival', () => {
  expect(titlesOf(['Siti Aminah', undefined, '09:00'], ['Siti Aminah'])).toEqual([
    'SA (2)',
    'SA (1)',
  ]);
});

it('numbers unnamed women who arrived in the same minute', () => {
  expect(titlesOf([], [])).toEqual(['Arrived 08:00 (1)', 'Arrived 08:00 (2)']);
});
