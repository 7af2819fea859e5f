import type { SyncState } from '@db/localLabour';
import { useLocale } from '@hooks/useLocale';
import type { Tone } from '@theme/colors';
import { Pill } from './ui/Pill';

const TONE_OF: Record<SyncState, Tone> = {
  synced: 'calm',
  pending: 'neutral',
  conflict: 'notice',
  denied: 'notice',
};

export function SyncMark({ state = 'synced' }: { state?: SyncState }) {
  const { words } = useLocale();
  return <Pill tone={TONE_OF[state]} icon={state} label={words.syncStates[state]} />;
}
