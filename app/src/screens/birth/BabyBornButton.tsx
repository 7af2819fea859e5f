import { twinNumberOf, unbornFetuses } from '@lahira/domain';
import { BarButton } from '@components/ui/BarButton';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { nameOfBirth } from '@text/describeRecord';
import { birthDraft } from './birthDraft';
import { useConfirmBirthOrder } from './useConfirmOrder';
import { useRecordNow } from './useRecordNow';

export function BabyBornButton({ labour }: LabourProps) {
  const { words } = useLocale();
  const [fetus = 1] = unbornFetuses(labour);
  const label = nameOfBirth(twinNumberOf(labour.case, fetus), words);
  const recordBirth = useRecordNow(
    labour,
    label,
    (birthAt) => birthDraft(labour, fetus, { birthAt }),
    useConfirmBirthOrder(labour, fetus),
  );
  return <BarButton icon="birth" label={label} onPress={recordBirth} />;
}
