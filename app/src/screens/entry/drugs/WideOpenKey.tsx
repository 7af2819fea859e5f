import { KeyPad } from '@components/ui/KeyPad';
import { useLocale } from '@hooks/useLocale';
import type { InputValues } from '@observations/inputs';
import { isWideOpen } from './dripAfterBirth';

interface Props {
  values: InputValues;
  onChange(changes: InputValues): void;
}

export function WideOpenKey({ values, onChange }: Props) {
  const label = useLocale().words.drugSheet.wideOpen;
  const onPress = () => onChange({ rate: 'wide open', dropsPerMin: '' });
  return (
    <KeyPad label={label} columns={3} keys={[{ label, isChosen: isWideOpen(values), onPress }]} />
  );
}
