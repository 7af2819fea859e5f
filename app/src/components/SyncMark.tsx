import type { SyncState } from '@db/localLabour';
import { useLocale } from '@hooks/useLocale';
import type { Variant } from '@theme/colors';
import { Badge } from './ui/Badge';

const VARIANT_OF: Record<SyncState, Variant> = {
  synced: 'soft',
  pending: 'neutral',
  conflict: 'info',
  denied: 'info',
};

export function SyncMark({ state = 'synced' }: { state?: SyncState }) {
  const { words } = useLocale();
  return <Badge variant={VARIANT_OF[state]} icon={state} label={words.syncStates[state]} />;
}
