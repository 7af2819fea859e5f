import {
  assessLabour,
  entriesOf,
  type Assessment,
  type Entry,
  type Labour,
  type Progress,
} from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import type { Axis } from './axis';

/** What a chart shows. */
export interface Plot extends Pick<Assessment, 'readings' | 'infusions' | 'abnormalIds'> {
  entries: Entry[];
  lines?: Progress['lines'];
  /** Undefined where no latent phase was seen. */
  latentUntil?: number;
}

/** A plot, and how to lay it out. */
export interface ChartModel extends Plot {
  axis: Axis;
  /** The gap between two lines of a graph. */
  gridStep: number;
  locale: Locale;
}

/** No mark depends on the time of day, so the passing minutes redraw nothing. */
const AFTER_EVERY_ENTRY = Number.MAX_SAFE_INTEGER;

export function plotOf(labour: Labour): Plot {
  const { readings, infusions, abnormalIds, progress, milestones } = assessLabour(
    labour,
    AFTER_EVERY_ENTRY,
  );
  const { latentAt, activeAt, firstBirthAt } = milestones;
  return {
    readings,
    infusions,
    abnormalIds,
    entries: entriesOf(labour),
    lines: progress?.lines,
    latentUntil: latentAt === undefined ? undefined : (activeAt ?? firstBirthAt ?? Infinity),
  };
}
