import { useNavigation } from '@react-navigation/native';
import { Strip } from '@components/ui/Strip';
import { warningAppearance } from '@components/warningAppearance';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { titleOfWarning } from '@text/describeWarning';
import { joinParts } from '@utils/joinParts';
import { useUnresolvedWarnings } from '../handover/useUnresolvedWarnings';

/** Names every unresolved warning, so that one raised by an entry on this page is seen here. */
export function WarningStrip({ labour }: LabourProps) {
  const { words } = useLocale();
  const { navigate } = useNavigation();
  const warnings = useUnresolvedWarnings(labour);
  const [mostPressing] = warnings;
  if (!mostPressing) {
    return null;
  }
  return (
    <Strip
      {...warningAppearance(mostPressing)}
      message={joinParts(warnings.map((warning) => titleOfWarning(warning, words)))}
      onPress={() => navigate('Warnings', { caseId: labour.case.id })}
    />
  );
}
