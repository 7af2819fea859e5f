import {
  babiesHere,
  babiesOf,
  isUnresolved,
  latestReading,
  type Assessment,
  type Birth,
  type Labour,
  type RuleCode,
} from '@lahira/domain';

const BABY_RULES: RuleCode[] = ['apgar_low', 'baby_danger'];

/** True for the first hours after the birth, while every baby is here and nobody is in danger. */
export function showsWelcome(labour: Labour, assessment: Assessment): boolean {
  const { stage, warnings } = assessment;
  if (labour.outcome || labour.reopenedOutcome || (stage !== 'third' && stage !== 'fourth')) {
    return false;
  }
  // One tap records any birth as live, so wait until she has said something about the baby.
  const isKnownAlive = (birth: Birth) =>
    (birth.apgar1 ?? birth.apgar5 ?? birth.weightGrams) !== undefined ||
    birth.babySex !== 'unknown' ||
    latestReading(assessment, 'baby_check', birth.fetus) !== undefined;
  const isInDanger = warnings
    .filter(isUnresolved)
    .some(({ urgent, ruleCode }) => urgent || BABY_RULES.includes(ruleCode));

  return !isInDanger && babiesHere(labour).filter(isKnownAlive).length === babiesOf(labour).length;
}
