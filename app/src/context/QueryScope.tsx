import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { createQueryClient } from '@api/createQueryClient';
import { useAppContext } from './AppContext';

/** A query cache that is cleared on unmount, so that the next user sees none of it. */
export function QueryScope({ children }: PropsWithChildren) {
  const { errorLog, overlays } = useAppContext();
  const [queryClient] = useState(() => createQueryClient(errorLog, overlays.getState().showError));
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
