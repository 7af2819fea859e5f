import { sum } from '../numbers';
import type { Labour } from './labour';
import { magnesiumCoursesOf, type MagnesiumCourse } from './magnesium';
import { milestonesOf, stageOf, type Milestones, type Stage } from './milestones';
import { mothersDrugsOf } from './newbornDrugs';
import { dripChangesOf, infusionsOf, type DripChange, type Infusion } from './oxytocin';
import { progressOf, type Progress } from './progress';
import { measuredOf, readingsOf, type Reading } from './readings';

/** How a labour has gone so far: the facts that warnings, due times and the chart start from. */
export interface Timeline {
  /** Those not deleted, the oldest first. */
  readings: Reading[];
  dripChanges: DripChange[];
  infusions: Infusion[];
  magnesiumCourses: MagnesiumCourse[];
  progress?: Progress;
  milestones: Milestones;
  /** Only an assessment has a clock, and so only there does the fourth stage turn postnatal. */
  stage: Stage;
  /** Undefined until a blood loss is recorded. */
  bloodLossMl?: number;
}

export function timelineOf(labour: Labour): Timeline {
  const readings = readingsOf(labour.observations);
  const milestones = milestonesOf(labour, readings);
  const losses = measuredOf(readings, 'blood_loss');
  const drugs = mothersDrugsOf(labour);
  const dripChanges = dripChangesOf(drugs);
  return {
    readings,
    dripChanges,
    infusions: infusionsOf(dripChanges),
    magnesiumCourses: magnesiumCoursesOf(drugs),
    progress: progressOf(measuredOf(readings, 'dilation'), milestones.firstBirthAt),
    milestones,
    stage: stageOf(milestones),
    bloodLossMl: losses.length > 0 ? sum(losses.map(({ ml }) => ml)) : undefined,
  };
}
