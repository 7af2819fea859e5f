import type { Warning } from '@lahira/domain';
import type { Variant } from '@theme/colors';
import type { IconName } from '@theme/icons';

export function warningAppearance({ state, urgent }: Pick<Warning, 'state' | 'urgent'>): {
  variant: Variant;
  icon: IconName;
} {
  if (state === 'resolved') {
    return { variant: 'neutral', icon: 'ticked' };
  }
  const openVariant = urgent ? 'urgent' : 'danger';
  return {
    variant: state === 'open' ? openVariant : 'warning',
    icon: urgent ? 'urgent' : 'warning',
  };
}
