import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import { PUSH_LIMITS } from '@lahira/domain';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from './context';
import { ApiError } from './http/ApiError';
import { handleError } from './http/handleError';
import { limitEachFacility } from './http/limitEachFacility';
import { logOptions, type LogStream } from './http/logOptions';
import { routes } from './routes';

interface ServerOptions {
  log?: LogStream;
  /** The proxies' addresses or ranges, separated by commas. */
  trustProxy?: string;
  /** For each network address, in each process. */
  requestsPerMinute?: number;
}

/** A phone in use makes a few a minute, and a whole hospital may share one IP address. */
const REQUESTS_PER_MINUTE = 12_000;

const HEADERS = {
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
  'cache-control': 'no-store',
};

export async function buildServer(
  context: Context,
  { log, trustProxy, requestsPerMinute = REQUESTS_PER_MINUTE }: ServerOptions = {},
): Promise<FastifyInstance> {
  const server = Fastify({
    logger: log ? logOptions(log) : false,
    trustProxy,
    bodyLimit: PUSH_LIMITS.bytes,
    requestTimeout: 60_000,
  });
  server.setValidatorCompiler(validatorCompiler);
  // Replies are not validated, which would slow a large pull. Their schemas only type and document.
  server.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
  server.addHook('onSend', async (_, reply) => {
    reply.headers(HEADERS);
    // A connection kept alive after its last reply would hold a shutdown up for over a minute.
    if (!server.server.listening) {
      reply.header('connection', 'close');
    }
  });

  await server.register(rateLimit, {
    max: requestsPerMinute,
    errorResponseBuilder: () => new ApiError('too_many_requests'),
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
  await server.register(compress, {
    encodings: ['gzip'],
    threshold: 512,
    globalDecompression: false,
  });
  limitEachFacility(server);
  await server.register(routes, context);
  return server;
}
