import type { LocalLabour } from '@db/localLabour';

/** What the chart, the table and the after-birth view are each given. */
export interface LabourViewProps {
  labour: LocalLabour;
  onTapEntries(ids: string[]): void;
}
