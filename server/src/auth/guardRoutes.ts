import type { FastifyInstance, FastifyRequest } from 'fastify';

/**
 * Checks the caller of every route in a subject, before the body is read. Gives the function with
 * which a handler gets her.
 */
export function guardRoutes<Who>(
  server: FastifyInstance,
  identify: (request: FastifyRequest) => Promise<Who>,
): (request: FastifyRequest) => Who {
  server.decorateRequest('caller', null);
  server.addHook('onRequest', async (request) =>
    request.setDecorator('caller', await identify(request)),
  );
  return (request) => request.getDecorator<Who>('caller');
}
