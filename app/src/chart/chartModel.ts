import {
  assessLabour,
  entriesOf,
  hasTwins,
  isNewbornDrug,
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
  newbornDrugIds: Set<string>;
  hasTwins: boolean;
  lines?: Progress['lines'];
  /** Undefined where no latent phase was seen. It has no end while it lasts. */
  latentPhase?: { endedAt?: number };
}

/** A whole labour's plot, with the times that decide its axis. */
export interface LabourPlot extends Plot {
  admittedAt: number;
  closedAt?: number;
  /** Of each entry, the oldest first. A note added after closing is no part of the labour. */
  times: number[];
}

/** A plot, and how to lay it out. */
export interface ChartModel extends Plot {
  axis: Axis;
  /** The gap between two lines of a graph. */
  gridStep: number;
  /** The earliest time in view, where the chart is wider than the screen. Lines are named after it. */
  viewStart?: number;
  locale: Locale;
}

/** Judged as of the last entry, so that the passing minutes redraw nothing. */
export function plotOf(labour: Labour): LabourPlot {
  const entries = entriesOf(labour);
  const lastEntryAt = entries.at(-1)?.at ?? Date.parse(labour.case.admittedAt);
  const { readings, infusions, abnormalIds, progress, milestones } = assessLabour(
    labour,
    lastEntryAt,
  );
  const { admittedAt, latentAt, activeAt, firstBirthAt, closedAt } = milestones;
  const isAddendum = ({ entity, at }: Entry) =>
    entity === 'note' && closedAt !== undefined && at > closedAt;
  const newbornDrugs = entries.filter((entry) => isNewbornDrug(entry, labour));
  return {
    readings,
    infusions,
    abnormalIds,
    entries,
    newbornDrugIds: new Set(newbornDrugs.map(({ record }) => record.id)),
    hasTwins: hasTwins(labour.case),
    lines: progress?.lines,
    latentPhase: latentAt === undefined ? undefined : { endedAt: activeAt ?? firstBirthAt },
    admittedAt,
    closedAt,
    times: entries.filter((entry) => !isAddendum(entry)).map(({ at }) => at),
  };
}
