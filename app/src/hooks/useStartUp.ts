import { useCallback, useEffect, useState } from 'react';
import { useAppContext } from '@context/AppContext';
import type { QueryState } from './queries/QueryState';

/** Reads her preferences and her session. It needs no network. */
export function useStartUp(): QueryState<true> {
  const { services, auth, preferences, overlays } = useAppContext();
  const [state, setState] = useState<{ data?: true; error?: Error }>({});

  const start = useCallback(() => {
    // A document that was shared just before the app was closed is still there.
    services.files.clear().catch(overlays.getState().showError);
    Promise.all([preferences.getState().load(), auth.getState().resume()]).then(
      () => setState({ data: true }),
      (error: Error) => setState({ error }),
    );
  }, [services, auth, preferences, overlays]);
  useEffect(start, [start]);

  return { data: state.data, error: state.error ?? null, refetch: start };
}
