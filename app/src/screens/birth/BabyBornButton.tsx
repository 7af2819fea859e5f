import { twinNumberOf, unbornFetuses } from '@lahira/domain';
import { Button } from '@components/ui/Button';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { nameOfBirth } from '@text/describeRecord';
import { birthDraft } from './birthDraft';
import { useConfirmBirthOrder } from './useConfirmOrder';
import { useRecordNow } from './useRecordNow';

export function BabyBornButton({ labour, size }: LabourProps & { size?: 'sm' }) {
  const { words } = useLocale();
  const [fetus = 1] = unbornFetuses(labour);
  const label = nameOfBirth(twinNumberOf(labour.case, fetus), words);
  const recordBirth = useRecordNow(
    labour,
    label,
    (birthAt) => birthDraft(labour, fetus, { birthAt }),
    useConfirmBirthOrder(labour, fetus),
  );
  return (
    <Button grow size={size} variant="soft" icon="birth" label={label} onPress={recordBirth} />
  );
}
