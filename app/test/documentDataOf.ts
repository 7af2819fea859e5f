import { assessed, at, labourWith } from '@lahira/domain/test/labours';
import { createLocale } from '@i18n/locale';
import { SARI } from './oldSqlite';

export const ENGLISH = createLocale('en', 'Asia/Jakarta');
export const INDONESIAN = createLocale('id', 'Asia/Jakarta');

/** The log of a timed account in which nothing was changed. */
export const NO_CORRECTIONS = { changes: [], writes: [], isPhoneCopy: false };

export function documentDataOf(...entries) {
  const labour = labourWith(...entries);
  return {
    labour,
    assessment: assessed(labour),
    facility: { name: 'Puskesmas Melati' },
    midwife: SARI,
    findMember: () => SARI,
    nameOf: () => SARI.name,
    locale: ENGLISH,
    now: at('23:00'),
  };
}
