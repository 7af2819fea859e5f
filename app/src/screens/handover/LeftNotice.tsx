import { Notice } from '@components/ui/Notice';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { joinParts } from '@utils/joinParts';
import { useEscort } from './useEscort';

/** Says why her reminders have stopped, and brings them back for a midwife who goes with her. */
export function LeftNotice({ labour }: LabourProps) {
  const { escort, caseSections } = useLocale().words;
  const { hasLeftWithoutMe, toggle } = useEscort(labour);
  if (!hasLeftWithoutMe) {
    return null;
  }
  return (
    <Notice
      icon="refer"
      message={joinParts([caseSections.left, escort.silent])}
      action={{ label: escort.start, onPress: toggle }}
    />
  );
}
