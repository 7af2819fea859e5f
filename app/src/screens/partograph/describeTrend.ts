import { ACTION_LINE_LAG, secondStageSince, type Assessment, type Labour } from '@lahira/domain';
import { joinParts } from '@utils/joinParts';
import type { Locale } from '@i18n/locale';

function describeDistance(
  lag: number,
  line: string,
  { words: { partograph }, format }: Locale,
): string {
  if (lag === 0) {
    return partograph.onLine(line);
  }
  return (lag > 0 ? partograph.pastLine : partograph.beforeLine)(
    format.duration(Math.abs(lag)),
    line,
  );
}

/** Her stage and how she is getting on in it: the pace, and where the last examination lay. */
export function describeTrend(
  { outcome }: Labour,
  { stage, progress, milestones }: Assessment,
  now: number,
  locale: Locale,
): string {
  const { words, format } = locale;
  const { partograph } = words;
  const stageName = words.stages[stage];
  if (outcome) {
    return joinParts([
      `${words.stages.closed} ${format.dateTime(outcome.createdAt)}`,
      words.codes[outcome.mode],
    ]);
  }

  const { lastBirthAt, placentaAt } = milestones;
  const since = {
    latent: undefined,
    active: undefined,
    second: secondStageSince(milestones),
    third: lastBirthAt,
    fourth: placentaAt,
  }[stage];
  if (since !== undefined) {
    return partograph.stageFor(stageName, format.duration(now - since));
  }

  const last = progress?.examinations.at(-1);
  if (!progress?.lines || !last) {
    return joinParts([stageName, !progress && partograph.noLinesYet]);
  }
  const pace =
    progress.cmPerHour !== undefined &&
    partograph.pace(format.number(Math.round(progress.cmPerHour * 10) / 10));
  const findings = joinParts(
    [
      pace,
      describeDistance(last.lag, partograph.alertLine, locale),
      describeDistance(last.lag - ACTION_LINE_LAG, partograph.actionLine, locale),
    ],
    ', ',
  );
  return `${stageName} · ${format.clock(last.at)}: ${findings}`;
}
