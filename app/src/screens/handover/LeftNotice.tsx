import { Notice } from '@components/ui/Notice';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { joinParts } from '@utils/joinParts';
import { useEscort } from './useEscort';
import { useWhatRings } from './useWhatRings';

function LeftWithoutMe({ labour, onGoWithHer }: LabourProps & { onGoWithHer(): void }) {
  const { escort, caseSections } = useLocale().words;
  const whatRings = useWhatRings(labour);
  return (
    <Notice
      icon="refer"
      message={joinParts([caseSections.left, whatRings])}
      action={{ label: escort.start, onPress: onGoWithHer }}
    />
  );
}

/** Says why her reminders have stopped, and brings them back for a midwife who goes with her. */
export function LeftNotice({ labour }: LabourProps) {
  const { hasLeftWithoutMe, toggle } = useEscort(labour);
  return hasLeftWithoutMe ? <LeftWithoutMe labour={labour} onGoWithHer={toggle} /> : null;
}
