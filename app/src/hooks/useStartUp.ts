import { useCallback, useEffect, useState } from 'react';
import { useAppContext } from '@context/AppContext';
import type { QueryState } from './queries/QueryState';

/** Reads the stored preferences and session. It needs no network. */
export function useStartUp(): QueryState<true> {
  const { services, errorLog, overlays, start: startStores } = useAppContext();
  const [state, setState] = useState<{ data?: true; error?: Error }>({});

  const start = useCallback(() => {
    // A document that was shared just before the app was closed is still there.
    services.files
      .clear()
      .catch((error: unknown) => overlays.getState().showError(error, 'start-up'));
    startStores().then(
      () => setState({ data: true }),
      (error: Error) => {
        errorLog.record('start-up', error);
        setState({ error });
      },
    );
  }, [services, errorLog, overlays, startStores]);
  useEffect(start, [start]);

  return { data: state.data, error: state.error ?? null, refetch: start };
}
