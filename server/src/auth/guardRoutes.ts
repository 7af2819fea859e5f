import type { FastifyInstance, FastifyRequest } from 'fastify';

/**
 * Authenticates every route of a plugin before the body is read. Returns a function that handlers
 * call to get the authenticated caller.
 */
export function guardRoutes<Caller>(
  server: FastifyInstance,
  authenticate: (request: FastifyRequest) => Promise<Caller>,
): (request: FastifyRequest) => Caller {
  server.decorateRequest('caller', null);
  server.addHook('onRequest', async (request) =>
    request.setDecorator('caller', await authenticate(request)),
  );
  return (request) => request.getDecorator<Caller>('caller');
}
