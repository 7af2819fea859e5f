import { StandingNotice, StandingNoticeContext } from '@components/ui/StandingNotice';

/** Shows the notice from `useUnsavedForm`, if there is one. */
export function RestoredNotice({ message }: { message?: string }) {
  if (!message) {
    return null;
  }
  return (
    <StandingNoticeContext value={message}>
      <StandingNotice />
    </StandingNoticeContext>
  );
}
