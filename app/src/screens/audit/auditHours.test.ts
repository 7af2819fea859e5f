import { toIso } from '@lahira/domain';
import { at } from '@lahira/domain/test/labours';
import { createLocale } from '@i18n/locale';
import { auditHours, summariseHour } from './auditHours';

const line = (clock, more = {}) => ({
  key: clock,
  editedAt: toIso(at(clock)),
  userId: 'Sari',
  state: 'synced',
  ...more,
});

it('groups the lines by hour, the newest first', () => {
  const hours = auditHours([line('08:10'), line('08:59'), line('09:00')]);

  expect(hours.map(({ lines }) => lines.map(({ key }) => key))).toEqual([
    ['09:00'],
    ['08:59', '08:10'],
  ]);
});

it('names the changes, refusals and writers of a folded hour', () => {
  const lines = [
    line('08:10'),
    line('08:20', { fields: { valueNum: 150 }, before: {}, state: 'denied', userId: 'Dewi' }),
  ];
  const locale = createLocale('en', 'Asia/Jakarta');

  expect(summariseHour(lines, String, locale)).toBe(
    `2 entries · 1 changed · ${locale.words.syncStates.denied} · Sari, Dewi`,
  );
});
