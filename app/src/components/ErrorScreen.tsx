import { ProblemReportButton } from './ProblemReportButton';
import { Button } from './ui/Button';
import { EmptyMessage } from './ui/EmptyMessage';
import { Screen } from './ui/Screen';
import { ToastView } from './ui/ToastView';

interface Props {
  title: string;
  message: string;
  retryLabel: string;
  onRetry(): void;
}

/** Replaces the navigator after a crash or a failed start, so it has to draw its own toast. */
export function ErrorScreen({ title, message, retryLabel, onRetry }: Props) {
  return (
    <>
      <Screen footer={<Button grow label={retryLabel} onPress={onRetry} />}>
        <EmptyMessage icon="notice" title={title} message={message}>
          <ProblemReportButton />
        </EmptyMessage>
      </Screen>
      <ToastView />
    </>
  );
}
