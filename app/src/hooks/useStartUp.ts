import { useCallback, useEffect, useState } from 'react';
import type { Loadable } from '@components/ui/Loaded';
import { usePhone } from '@context/PhoneContext';

/** Reads her preferences and her session. It needs no network. */
export function useStartUp(): Loadable<true> {
  const { services, session, preferences, overlays } = usePhone();
  const [state, setState] = useState<{ data?: true; error?: Error }>({});

  const start = useCallback(() => {
    // A document that was shared just before the app was closed is still there.
    services.files.clear().catch(overlays.getState().showFailure);
    Promise.all([preferences.getState().load(), session.getState().resume()]).then(
      () => setState({ data: true }),
      (error: Error) => setState({ error }),
    );
  }, [services, session, preferences, overlays]);
  useEffect(start, [start]);

  return { data: state.data, error: state.error ?? null, refetch: start };
}
