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
  const icon = urgent ? 'urgent' : 'warning';
  if (state === 'acknowledged') {
    return { variant: 'warning', icon };
  }
  return { variant: urgent ? 'urgent' : 'danger', icon };
}
