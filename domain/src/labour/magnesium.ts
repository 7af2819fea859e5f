import { drugOf } from '../records/drugNames';
import type { Medication } from '../records/medication';
import { minuteOf } from '../time';
import { LIMITS } from '../warnings/limits';
import { withoutDeleted } from './labour';

/** An unbroken time on magnesium: from a first dose until the last one has worn off. */
export interface MagnesiumCourse {
  from: number;
  until: number;
}

export function magnesiumCoursesOf(medications: Medication[]): MagnesiumCourse[] {
  const doseTimes = withoutDeleted(medications)
    .filter((medication) => drugOf(medication) === 'magnesium_sulfate')
    .map(({ givenAt }) => minuteOf(givenAt))
    .sort((a, b) => a - b);

  const courses: MagnesiumCourse[] = [];
  for (const givenAt of doseTimes) {
    const until = givenAt + LIMITS.magnesium.actsFor;
    const current = courses.at(-1);
    if (current && givenAt <= current.until) {
      current.until = until;
    } else {
      courses.push({ from: givenAt, until });
    }
  }
  return courses;
}

export function courseAt(time: number, courses: MagnesiumCourse[]): MagnesiumCourse | undefined {
  return courses.find(({ from, until }) => from <= time && time <= until);
}
