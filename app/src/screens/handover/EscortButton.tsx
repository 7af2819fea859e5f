import { Button } from '@components/ui/Button';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { useEscort } from './useEscort';

export function EscortButton({ labour, onPress }: LabourProps & { onPress?: () => void }) {
  const { escort: words } = useLocale().words;
  const { isEscort, toggle } = useEscort(labour);
  return (
    <Button
      grow
      size="sm"
      variant="neutral"
      label={isEscort ? words.end : words.start}
      onPress={onPress ?? toggle}
    />
  );
}
