import { measuredOf, type Measured } from '../../labour/readings';
import type { Timeline } from '../../labour/timeline';
import { SIGN_CODES, type SignCode } from '../../observations/observationTypes';
import { episodesFrom, unresolvedEpisode, type Episode } from '../warning';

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

/** Undefined for a sign that is not urgent now. */
export function urgentSince(
  { code, at }: Measured<'sign'>,
  episodes: Episode[],
): number | undefined {
  if (URGENT_SIGNS.includes(code)) {
    return at;
  }
  const highBp = unresolvedEpisode('bp_high', episodes);
  return highBp && URGENT_WITH_HIGH_BP.includes(code) ? Math.max(at, highBp.first.at) : undefined;
}

/** It never resolves. Heavy bleeding is left to the haemorrhage rule. */
export function dangerSignEpisodes({ readings }: Timeline, ofReadings: Episode[]): Episode[] {
  const signs = measuredOf(readings, 'sign').filter(({ code }) => code !== 'heavy_bleeding');
  const [gravest] = [...signs].sort(
    (a, b) => SIGN_CODES.indexOf(a.code) - SIGN_CODES.indexOf(b.code) || b.at - a.at,
  );
  return episodesFrom('danger_sign', signs, {
    urgent: signs.some((sign) => urgentSince(sign, ofReadings) !== undefined),
    worst: gravest,
  });
}
