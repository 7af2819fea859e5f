import { text } from 'node:stream/consumers';
import type { ClockSetting } from '@lahira/domain/test/settableClock';
import type { Connect, Plugin } from 'vite';
import { printPdf } from '../chromium';

export interface PreviewBackend {
  url: string;
  clock: ClockSetting;
  /** The last sign-in code for each address. */
  codes?: Map<string, string | undefined>;
  /** Browsers keep each database's phones apart, so a fresh demo starts signed out. */
  databaseId: string;
}

export interface BackendState {
  clock: ClockSetting;
  codes: [email: string, code?: string][];
  databaseId: string;
}

/** The part of the stand-ins that runs outside the browser. */
export function controlRoutes({ clock, codes, databaseId }: PreviewBackend): Plugin {
  function addRoutes({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use('/control/state', (_, response) => {
      const state: BackendState = {
        clock,
        codes: [...(codes ?? [])],
        databaseId,
      };
      response.end(JSON.stringify(state));
    });
    middlewares.use('/control/clock', async (request, response) => {
      clock.ahead = Number(await text(request));
      response.end();
    });
    middlewares.use('/control/print', (request, response, fail) => {
      text(request)
        .then(printPdf)
        .then((pdf) => response.end(pdf), fail);
    });
    middlewares.use('/api', (request, _, next) => {
      const phone = request.url?.split('/')[1];
      if (request.headers.cookie?.includes(`offline-${phone}=true`)) {
        request.socket.destroy();
      } else {
        next();
      }
    });
  }
  return { name: 'lahira-controls', configureServer: addRoutes, configurePreviewServer: addRoutes };
}
