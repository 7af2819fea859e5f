import { once } from 'node:events';
import {
  createServer,
  request as forward,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { TIME_OUT } from '@api/client';

export type Signal = 'good' | 'none' | 'loses replies' | 'login page';

interface Throttle {
  bytesPerSecond: number;
  /** Lets this much time pass. The benchmark sleeps, and a test moves the clock. */
  pass(ms: number): unknown;
}

/** The headers of a request and of its reply, rounded up. */
const HEADER_BYTES = 1000;

/**
 * The network between one phone and the API, which a test can spoil. No connection is used twice:
 * on a busy machine an idle one can be closed just as the next request takes it.
 */
export async function startLink(apiUrl: string) {
  const sockets: Socket[] = [];
  const link = {
    apiUrl,
    url: '',
    signal: 'good' as Signal,
    /** When set, a proxy answers every request with its own page of this HTTP status. */
    proxyError: undefined as number | undefined,
    throttle: undefined as Throttle | undefined,
    /** Calls that the throttle did not carry within the phone's time-out. */
    timeOuts: 0,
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

  async function carry(bytes: number, { bytesPerSecond, pass }: Throttle): Promise<void> {
    const ms = Math.ceil((bytes / bytesPerSecond) * 1000);
    await pass(Math.min(ms, TIME_OUT));
    if (ms > TIME_OUT) {
      link.timeOuts += 1;
      throw new Error('The call timed out');
    }
  }

  async function relay(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method, url, headers } = request;
    const losesReply = link.signal === 'loses replies';
    const sent = await buffer(request);
    const onward = forward(link.apiUrl + url, { method, headers, agent: false }).end(sent);
    response.once('close', () => onward.destroy());
    const [reply] = (await once(onward, 'response')) as [IncomingMessage];
    const body = await buffer(reply);

    const { inFlight, throttle } = link;
    link.inFlight = undefined;
    await inFlight?.();
    if (throttle) {
      await carry(HEADER_BYTES + sent.length + body.length, throttle);
    }
    if (losesReply) {
      throw new Error('The reply was lost');
    }
    response
      .writeHead(Number(reply.statusCode), { ...reply.headers, connection: 'close' })
      .end(body);
  }

  const proxy = createServer((request, response) => {
    const { method, url, socket } = request;
    link.requests.push(`${method} ${url?.split('?')[0]}`);
    response.setHeader('connection', 'close');
    if (link.signal === 'none') {
      socket.destroy();
    } else if (link.signal === 'login page') {
      response.setHeader('content-type', 'text/html').end('<h1>Sign in to the Wi-Fi</h1>');
    } else if (link.proxyError) {
      response.writeHead(link.proxyError, { 'content-type': 'text/html' }).end('<h1>Error</h1>');
    } else {
      relay(request, response).catch(() => socket.destroy());
    }
  });
  proxy.on('connection', (socket) => sockets.push(socket));
  // A link that a failed test leaves open must not keep Jest running.
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  link.url = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return link;
}
