import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { createQueryClient } from '@api/createQueryClient';
import { useAppContext } from './AppContext';

/** A cache that lives as long as this is mounted, so that none outlives the user it was for. */
export function QueryScope({ children }: PropsWithChildren) {
  const { errorLog, overlays } = useAppContext();
  const [queryClient] = useState(() => createQueryClient(errorLog, overlays.getState().showError));
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
