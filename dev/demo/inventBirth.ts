import { birthId, MINUTE, series, toIso, USUAL_ANSWERS, type Fields } from '@lahira/domain';
import { entriesOf, inventLabourUntil } from './entries';
import type { CaseWrites } from './inventLabour';

// All in minutes from the birth.
const FIRST_STAGE_ROUNDS = [-100, -70, -40];
const FULL_DILATION = -15;
const BETWEEN_TWINS = 4;
const PLACENTA = 10;
const CHECKS_AFTER_BIRTH = [15, 30, 45, 60, 75, 100, 130, 180, 240];

const LABOUR_HOURS = 4;
const FROM_8_CM_TO_BIRTH = 130 * MINUTE;

const USUAL_NOTES = { ...USUAL_ANSWERS, companions: ['husband'] };

interface BirthPlan {
  birthAt: number;
  details: Fields;
  babies: Fields[];
}

/** An invented labour from her admission, through a normal birth, to the checks after it. */
export function inventBirth({ birthAt, details, babies }: BirthPlan): CaseWrites {
  const [caseAdmitted, ...rounds] = inventLabourUntil(birthAt - FROM_8_CM_TO_BIRTH, LABOUR_HOURS, {
    ...details,
    fetusCount: babies.length,
  });
  const { entry, readings, drug } = entriesOf(caseAdmitted.id);
  const at = (minutes: number) => birthAt + minutes * MINUTE;
  const ofEachBaby = (values: Fields) =>
    babies.map((_, index) => ({ ...values, fetus: index + 1 }));

  const lastRounds = [...FIRST_STAGE_ROUNDS, ...series(3, FULL_DILATION, 5)].flatMap((minutes) =>
    readings(
      at(minutes),
      ...ofEachBaby({ type: 'fhr', valueNum: 138 }),
      { type: 'contraction', valueNum: 5, valueNum2: 50 },
      { type: 'pulse', valueNum: 88 },
    ),
  );
  const births = babies.map((baby, index) => {
    const bornAt = at(index * BETWEEN_TWINS);
    const birth = entry(bornAt, 'birth', {
      fetus: index + 1,
      birthAt: toIso(bornAt),
      mode: 'spontaneous_vaginal',
      lengthCm: 49,
      headCm: 33,
      apgar1: 8,
      apgar5: 9,
      imdAt: toIso(at(PLACENTA)),
      vitaminKAt: toIso(at(70)),
      eyeOintmentAt: toIso(at(70)),
      hepatitisBAt: toIso(at(130)),
      ...baby,
    });
    return { ...birth, id: birthId(caseAdmitted.id, index + 1) };
  });
  const checks = CHECKS_AFTER_BIRTH.map(at).flatMap((time) =>
    readings(
      time,
      { type: 'bp', valueNum: 114, valueNum2: 72 },
      { type: 'pulse', valueNum: 80 },
      { type: 'temp', valueNum: 36.8 },
      { type: 'uterus', code: 'firm', valueNum: -2 },
      { type: 'bladder', code: 'empty' },
      { type: 'blood_loss', valueNum: 20 },
      ...ofEachBaby({ type: 'baby_check', code: 'well' }),
    ),
  );

  return [
    caseAdmitted,
    ...rounds,
    ...lastRounds,
    ...readings(
      at(FULL_DILATION),
      { type: 'dilation', valueNum: 10 },
      { type: 'descent', valueNum: 0 },
    ),
    ...births,
    drug(at((babies.length - 1) * BETWEEN_TWINS + 1), 'Oxytocin', '10 U IM', 'oxytocin'),
    entry(at(PLACENTA), 'deliveryNotes', { ...USUAL_NOTES, placentaAt: toIso(at(PLACENTA)) }),
    ...checks,
  ];
}
