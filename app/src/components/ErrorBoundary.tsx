import { Component, type ErrorInfo, type PropsWithChildren } from 'react';
import type { ErrorLog } from '@errors/createErrorLog';
import { useLocale } from '@hooks/useLocale';
import { ErrorScreen } from './ErrorScreen';

function CrashScreen({ onRestart }: { onRestart(): void }) {
  const { common } = useLocale().words;
  return (
    <ErrorScreen
      title={common.crashTitle}
      message={common.crashMessage}
      retryLabel={common.crashAction}
      onRetry={onRestart}
    />
  );
}

interface Props extends PropsWithChildren {
  errorLog: ErrorLog;
}

/** Logs an error thrown while rendering, and offers to mount its children again. */
export class ErrorBoundary extends Component<Props, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown, { componentStack }: ErrorInfo) {
    this.props.errorLog.record('render', error, componentStack ?? undefined);
  }

  render() {
    return this.state.hasCrashed ? (
      <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
