import { acknowledgementsOf, type Labour, type Warning } from '@lahira/domain';
import type { Locale } from '@i18n/locale';

/** All that was written in acknowledging it. Each note has its time, since findings may follow it. */
export function describeResponseNotes(
  warning: Warning,
  { acknowledgements }: Labour,
  now: number,
  { format }: Locale,
): string {
  return acknowledgementsOf(warning, acknowledgements)
    .filter(({ note }) => note)
    .map(({ note, acknowledgedAt }) => `${note} (${format.moment(acknowledgedAt, now)})`)
    .join('; ');
}
