import {
  babiesOf,
  babyOf,
  compact,
  equalCopyOf,
  isStillUrgent,
  minuteOf,
  newbornOf,
  recorderOf,
  splitByBaby,
  urgentFindingsOf,
  wasAnswered,
  type Acknowledgement,
  type Finding,
  type Labour,
  type Observation,
  type RuleCode,
  type UrgentFinding,
  type Warning,
} from '@lahira/domain';

export interface ColleagueWarning {
  ruleCode: RuleCode;
  /** Twins share a warning, and it rings for each of them. It is 1 for the mother's. */
  fetus: number;
  /** The time of the first finding that it rings for. */
  since: number;
  /** Names those findings without their times, which can be corrected. */
  findingKeys: string[];
}

/** The entries with the same value that were deleted as copies of this one. */
function deletedCopiesOf(keptId: string, { observations }: Labour): Observation[] {
  const kept = observations.find(({ id }) => id === keptId);
  return observations
    .filter(({ duplicateOf }) => duplicateOf === keptId)
    .filter((copy) => copy.code === kept?.code && copy.valueNum === kept?.valueNum);
}

/** Those, and an entry with the same value that may yet turn out to be one. */
function copiesOf({ id }: Finding, labour: Labour): Observation[] {
  const record = labour.observations.find((observation) => observation.id === id);
  if (!record) {
    return [];
  }
  const equal = equalCopyOf(
    { entity: 'observation', record, at: minuteOf(record.takenAt) },
    labour,
  );
  const standing = equal?.entity === 'observation' ? equal.record : undefined;
  return compact([...deletedCopiesOf(id, labour), standing]);
}

function acknowledgementsFor(id: string, ruleCode: RuleCode, labour: Labour): Acknowledgement[] {
  return labour.acknowledgements
    .filter((given) => given.ruleCode === ruleCode)
    .filter(({ seen }) => seen.some(({ sourceId }) => sourceId === id));
}

/** Whoever recorded it or a copy. An earlier fit of her own may have been another one. */
function recordersOf({ finding, laterCause }: UrgentFinding, labour: Labour): string[] {
  const copies = copiesOf(finding, labour).filter(
    ({ deleted, takenAt }) => deleted || minuteOf(takenAt) >= finding.at,
  );
  return compact([
    recorderOf(laterCause ?? finding, labour),
    ...copies.map(({ recordedBy }) => recordedBy),
  ]);
}

function wasCopyAnswered(finding: Finding, ruleCode: RuleCode, labour: Labour): boolean {
  return copiesOf(finding, labour)
    .flatMap(({ id }) => acknowledgementsFor(id, ruleCode, labour))
    .some(({ acknowledgedAt }) => Date.parse(acknowledgedAt) >= finding.at);
}

/** The urgent findings that nobody has acknowledged, and that none of these members recorded. */
function newsIn(warning: Warning, labour: Labour, userIds: string[]): Finding[] {
  return urgentFindingsOf(warning)
    .filter((urgent) => recordersOf(urgent, labour).every((id) => !userIds.includes(id)))
    .map(({ finding }) => finding)
    .filter((finding) => !wasAnswered(finding, warning, labour.acknowledgements))
    .filter((finding) => !wasCopyAnswered(finding, warning.ruleCode, labour));
}

/** A finding that is changed after an acknowledgement gets a new key, and so rings again. */
function keysOf(finding: Finding, ruleCode: RuleCode, labour: Labour): string[] {
  // Her risks all come from one record.
  const kind = finding.type === 'risk' ? finding.code : finding.type;
  return [finding, ...deletedCopiesOf(finding.id, labour)].map(
    ({ id }) => `${id} ${kind} ${acknowledgementsFor(id, ruleCode, labour).length}`,
  );
}

function isAboutBabyWhoDied(warning: Warning, labour: Labour): boolean {
  const baby = babiesOf(labour).find(({ fetus }) => fetus === newbornOf(warning));
  return baby?.diedAt !== undefined;
}

/** The open urgent warnings that hold news for these members. The clock's ring as deadlines. */
export function colleagueWarningsOf(
  labour: Labour,
  warnings: Warning[],
  userIds: string[],
): ColleagueWarning[] {
  return warnings
    .flatMap(splitByBaby)
    .filter((warning) => warning.state === 'open' && isStillUrgent(warning, labour))
    .filter((warning) => !isAboutBabyWhoDied(warning, labour))
    .filter(({ latest }) => latest.type !== 'waiting')
    .flatMap((warning) => {
      const { ruleCode } = warning;
      const news = newsIn(warning, labour, userIds);
      if (!news[0]) {
        return [];
      }
      const findingKeys = news.flatMap((finding) => keysOf(finding, ruleCode, labour));
      return [{ ruleCode, fetus: babyOf(warning) ?? 1, since: news[0].at, findingKeys }];
    });
}
