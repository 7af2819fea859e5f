import { babiesOf, type Labour } from '../../labour/labour';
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

/** A live baby who is light or early. It never resolves. */
export function smallBabyEpisodes(labour: Labour): Episode[] {
  const babies = babiesOf(labour).filter(({ liveBirth }) => liveBirth);
  const [firstBorn] = babies;
  const weeks = labour.case.gestationWeeks;

  const sizes: Size[] = [];
  if (firstBorn && weeks !== undefined && weeks < gestation.below) {
    sizes.push({ type: 'gestation', id: firstBorn.id, at: minuteOf(firstBorn.birthAt), weeks });
  }
  for (const { id, fetus, birthAt, weightGrams: grams } of babies) {
    if (grams !== undefined && grams < birthWeight.below) {
      sizes.push({ type: 'baby_weight', id, at: minuteOf(birthAt), fetus, grams });
    }
  }
  return episodesFrom('baby_small', sizes, {
    urgent: sizes.some(isUrgent),
    worst: sizes.find(isUrgent),
  });
}
