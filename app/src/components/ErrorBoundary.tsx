import { Component, type PropsWithChildren } from 'react';
import { useLocale } from '@hooks/useLocale';
import { Button } from './ui/Button';
import { EmptyMessage } from './ui/EmptyMessage';
import { Screen } from './ui/Screen';

function CrashScreen({ onRestart }: { onRestart(): void }) {
  const { common } = useLocale().words;
  return (
    <Screen footer={<Button grow label={common.crashAction} onPress={onRestart} />}>
      <EmptyMessage icon="notice" title={common.crashTitle} message={common.crashMessage} />
    </Screen>
  );
}

/** Starts the screens afresh after one has thrown. Sync and reminders, above it, run on. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    return this.state.hasCrashed ? (
      <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
