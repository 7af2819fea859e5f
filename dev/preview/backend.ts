import type { BackendState } from './controlRoutes';

export async function readBackendState(): Promise<BackendState> {
  return (await fetch('/control/state')).json();
}
