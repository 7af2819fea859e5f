import { isAfterBirth, measuredOf, SIGN_CODES, type SignCode, type Timeline } from '@lahira/domain';
import { useState } from 'react';
import { Button } from '@components/ui/Button';
import { TileGrid } from '@components/ui/Tile';
import type { LabourProps } from '@components/WithLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { RecordNowTile } from './RecordNowTile';

const SIGNS_OF_LABOUR: SignCode[] = [
  'bleeding_before_birth',
  'cord_prolapse',
  'obstruction',
  'shoulder_dystocia',
  'foul_liquor',
];

function canHappenNow(code: SignCode, { stage, milestones }: Timeline): boolean {
  if (code === 'heavy_bleeding') {
    return milestones.firstBirthAt !== undefined;
  }
  return !(isAfterBirth(stage) && SIGNS_OF_LABOUR.includes(code));
}

/** Once she has recorded a sign they fold away, to bring the rest of the page into view. */
export function SignTiles({ labour }: LabourProps) {
  const { signs, emergency } = useLocale().words;
  const { me } = useColleagues();
  const { guardAgainstDoubleTap } = useOverlays();
  const assessment = useAssessment(labour);
  // A colleague's sign must not move the tiles under her finger.
  const own = measuredOf(assessment.readings, 'sign').filter(
    ({ recordedBy }) => recordedBy === me.id,
  );
  const [countWhenUnfolded, setCountWhenUnfolded] = useState(own.length);

  function unfold(): void {
    guardAgainstDoubleTap();
    setCountWhenUnfolded(own.length);
  }

  if (own.length > countWhenUnfolded) {
    return (
      <Button
        size="sm"
        variant="danger"
        icon="add"
        label={emergency.anotherSign}
        onPress={unfold}
      />
    );
  }
  return (
    <TileGrid title={emergency.signs}>
      {SIGN_CODES.filter((code) => canHappenNow(code, assessment)).map((code) => (
        <RecordNowTile
          key={code}
          labour={labour}
          label={signs[code]}
          variant="danger"
          draftAt={(takenAt) => ({
            entity: 'observation',
            fields: { type: 'sign', code, takenAt },
          })}
        />
      ))}
    </TileGrid>
  );
}
