import { babiesOf, type Labour } from '../../labour/labour';
import type { Birth } from '../../records/birth';
import { minuteOf } from '../../time';
import { LIMITS } from '../limits';
import { episodesFrom, type Episode, type Finding } from '../warning';

type Size = Extract<Finding, { type: 'baby_weight' | 'gestation' }>;

const { birthWeight, gestation } = LIMITS;

function isUrgent(size: Size): boolean {
  return size.type === 'gestation'
    ? size.weeks < gestation.urgentBelow
    : size.grams < birthWeight.urgentBelow;
}

function episodesOfBaby({ id, fetus, birthAt, weightGrams }: Birth, weeks?: number): Episode[] {
  const source = { id, at: minuteOf(birthAt), fetus };
  const sizes: Size[] = [];
  if (weeks !== undefined && weeks < gestation.below) {
    sizes.push({ ...source, type: 'gestation', weeks });
  }
  if (weightGrams !== undefined && weightGrams < birthWeight.below) {
    sizes.push({ ...source, type: 'baby_weight', grams: weightGrams });
  }
  return episodesFrom('baby_small', sizes, {
    urgent: sizes.some(isUrgent),
    urgentFindings: sizes.filter(isUrgent).map((finding) => ({ finding })),
    worst: sizes.find(isUrgent),
  });
}

/** Each live baby who is light or early. It never resolves. */
export function smallBabyEpisodes(labour: Labour): Episode[] {
  return babiesOf(labour)
    .filter(({ liveBirth }) => liveBirth)
    .flatMap((birth) => episodesOfBaby(birth, labour.case.gestationWeeks));
}
