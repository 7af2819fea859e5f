import type { Warning } from '@lahira/domain';
import type { Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';

export function warningLook({ state, urgent }: Pick<Warning, 'state' | 'urgent'>): {
  tone: Tone;
  icon: IconName;
} {
  if (state === 'resolved') {
    return { tone: 'neutral', icon: 'ticked' };
  }
  const openTone = urgent ? 'urgent' : 'danger';
  return { tone: state === 'open' ? openTone : 'caution', icon: urgent ? 'urgent' : 'warning' };
}
