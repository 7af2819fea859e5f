import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';

export type Signal = 'good' | 'none' | 'loses replies' | 'login page';

/** The network between one phone and the API, which a test can spoil. */
export async function startLink(apiUrl: string) {
  const sockets: Socket[] = [];
  const link = {
    apiUrl,
    url: '',
    signal: 'good' as Signal,
    requests: [] as string[],
    /** Runs once, while the next reply is on its way back. */
    inFlight: undefined as (() => Promise<unknown>) | undefined,
    /** HTTP bytes so far, both ways. */
    bytes: () =>
      sockets.reduce((sum, { bytesRead, bytesWritten }) => sum + bytesRead + bytesWritten, 0),
    close(): void {
      proxy.close().closeAllConnections();
    },
  };

  const proxy = createServer((request, response) => {
    const { method, url, headers, socket } = request;
    const { signal } = link;
    link.requests.push(`${method} ${url?.split('?')[0]}`);
    if (signal === 'none') {
      socket.destroy();
    } else if (signal === 'login page') {
      response.setHeader('content-type', 'text/html').end('<h1>Sign in to the Wi-Fi</h1>');
    } else {
      const onward = forward(link.apiUrl + url, { method, headers }, async (reply) => {
        const body = await buffer(reply);
        const { inFlight } = link;
        link.inFlight = undefined;
        await inFlight?.();
        return signal === 'loses replies'
          ? socket.destroy()
          : response.writeHead(Number(reply.statusCode), reply.headers).end(body);
      });
      request.pipe(onward).on('error', () => socket.destroy());
    }
  });
  proxy.on('connection', (socket) => sockets.push(socket));
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  link.url = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return link;
}
