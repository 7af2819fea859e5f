import { earliest } from '../../earliest';
import { measuredOf, type Measured } from '../../labour/readings';
import type { Timeline } from '../../labour/timeline';
import { SIGN_CODES, type SignCode } from '../../observations/observationTypes';
import { isSignEndedByBirth } from '../afterBirth';
import { episodesFrom, unresolvedEpisode, type Episode, type UrgentFinding } from '../warning';

const URGENT_SIGNS: SignCode[] = [
  'fit',
  'unconscious',
  'breathless',
  'bleeding_before_birth',
  'cord_prolapse',
  'obstruction',
  'shoulder_dystocia',
];
const URGENT_WITH_HIGH_BP: SignCode[] = ['headache', 'blurred_vision', 'epigastric_pain'];

function urgentAt({ code, at }: Measured<'sign'>, highBp: Episode | undefined): number | undefined {
  if (URGENT_SIGNS.includes(code)) {
    return at;
  }
  return highBp && URGENT_WITH_HIGH_BP.includes(code) ? Math.max(at, highBp.first.at) : undefined;
}

/** Undefined for a sign that is not urgent now. */
export function urgentSince(sign: Measured<'sign'>, episodes: Episode[]): number | undefined {
  return urgentAt(sign, unresolvedEpisode('bp_high', episodes));
}

/** When any of these signs was first urgent, also if her blood pressure has come down since. */
function firstUrgentAt(signs: Measured<'sign'>[], episodes: Episode[]): number | undefined {
  const highBpFrom = (time: number) =>
    episodes.find(
      ({ ruleCode, resolvedAt = Infinity }) => ruleCode === 'bp_high' && resolvedAt > time,
    );
  return earliest(signs.map((sign) => urgentAt(sign, highBpFrom(sign.at))));
}

/** Each sign that is urgent now, with the blood pressure if that came later and made it so. */
function urgentSignsOf(signs: Measured<'sign'>[], episodes: Episode[]): UrgentFinding[] {
  const highBp = unresolvedEpisode('bp_high', episodes);
  return signs.flatMap((sign) => {
    const since = urgentAt(sign, highBp);
    if (since === undefined) {
      return [];
    }
    return [{ finding: sign, laterCause: since > sign.at ? highBp?.first : undefined }];
  });
}

function episodesOfSigns(
  signs: Measured<'sign'>[],
  ofReadings: Episode[],
  resolvedAt?: number,
): Episode[] {
  const [gravest] = [...signs].sort(
    (a, b) => SIGN_CODES.indexOf(a.code) - SIGN_CODES.indexOf(b.code) || b.at - a.at,
  );
  const urgentFindings = urgentSignsOf(signs, ofReadings);
  return episodesFrom('danger_sign', signs, {
    urgent: urgentFindings.length > 0,
    urgentSince: firstUrgentAt(signs, ofReadings),
    urgentFindings,
    worst: gravest,
    resolvedAt,
  });
}

/**
 * Her signs are one warning, which does not resolve. Those that the birth has ended are set apart
 * from any others, so as not to lend them their urgency and time. Heavy bleeding is left to the
 * haemorrhage rule.
 */
export function dangerSignEpisodes(
  { readings, milestones: { lastBirthAt } }: Timeline,
  ofReadings: Episode[],
): Episode[] {
  const signs = measuredOf(readings, 'sign').filter(({ code }) => code !== 'heavy_bleeding');
  const lasting = signs.filter((sign) => !isSignEndedByBirth(sign));
  if (lastBirthAt === undefined || lasting.length === 0) {
    return episodesOfSigns(signs, ofReadings);
  }
  const ended = signs.filter(isSignEndedByBirth);
  // With her hands full, she may have recorded one after the birth.
  const endedAt = Math.max(lastBirthAt, ...ended.map(({ at }) => at));
  return [...episodesOfSigns(ended, ofReadings, endedAt), ...episodesOfSigns(lasting, ofReadings)];
}
