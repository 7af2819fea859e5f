import { twinOf, unbornFetuses } from '@lahira/domain';
import { Button } from '@components/ui/Button';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { nameOfBirth } from '@i18n/describeRecord';
import { birthDraft } from './birthDraft';
import { useStamp } from './useStamp';

export function BabyBornButton({ labour, isSmall }: LabourProps & { isSmall?: boolean }) {
  const { words } = useLocale();
  const [fetus = 1] = unbornFetuses(labour);
  const label = nameOfBirth(twinOf(labour.case, fetus), words);
  const stamp = useStamp(labour, label, (birthAt) => birthDraft(labour, fetus, { birthAt }));
  return <Button grows isSmall={isSmall} tone="calm" icon="birth" label={label} onPress={stamp} />;
}
