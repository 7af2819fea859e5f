import {
  ACTION_LINE_LAG,
  isAfterBirth,
  isBeingCorrected,
  secondStageSince,
  type Assessment,
  type Labour,
  type Milestones,
  type Stage,
} from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import { describeCode } from '@text/describeCode';
import { joinParts } from '@utils/joinParts';

function describeDistance(
  lag: number,
  line: string,
  { words: { partograph }, format }: Locale,
): string {
  if (lag === 0) {
    return partograph.onLine(line);
  }
  const distance = format.duration(Math.abs(lag));
  return lag > 0 ? partograph.pastLine(distance, line) : partograph.beforeLine(distance, line);
}

/** Undefined for a stage whose length is not shown. */
function timedStageStart(stage: Stage, milestones: Milestones): number | undefined {
  switch (stage) {
    case 'second':
      return secondStageSince(milestones);
    case 'third':
      return milestones.lastBirthAt;
    case 'fourth':
      return milestones.placentaAt;
    default:
      return undefined;
  }
}

/** Her stage and how she is getting on in it: the pace, and where the last examination lay. */
export function describeTrend(
  labour: Labour,
  { stage, progress, milestones }: Assessment,
  now: number,
  locale: Locale,
): string {
  const { words, format } = locale;
  const { partograph } = words;
  const stageName = words.stages[stage];
  if (isBeingCorrected(labour)) {
    return words.reopen.beingCorrected;
  }
  const { outcome } = labour;
  if (outcome) {
    return joinParts([
      `${words.stages.closed} ${format.dateTime(outcome.createdAt)}`,
      describeCode(words.codes, outcome.mode, words),
    ]);
  }

  const since = timedStageStart(stage, milestones);
  if (since !== undefined) {
    return partograph.stageFor(stageName, format.duration(now - since));
  }
  if (isAfterBirth(stage)) {
    return stageName;
  }

  const last = progress?.examinations.at(-1);
  if (!progress?.lines || !last) {
    return joinParts([stageName, !progress && partograph.noLinesYet]);
  }
  const { cmPerHour } = progress;
  const findings = joinParts(
    [
      cmPerHour !== undefined && partograph.pace(format.number(Math.round(cmPerHour * 10) / 10)),
      describeDistance(last.lag, partograph.alertLine, locale),
      describeDistance(last.lag - ACTION_LINE_LAG, partograph.actionLine, locale),
    ],
    ', ',
  );
  return `${stageName} · ${format.clock(last.at)}: ${findings}`;
}
