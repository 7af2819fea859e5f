import type { FastifyInstance } from 'fastify';
import { createLimiter, type Limiter } from './createLimiter';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** For a route that waits for long, and holds no database connection meanwhile. */
    skipsFacilityLimit?: boolean;
  }
}

/** Of the pool's 10 connections, one facility can hold 2 for reading and 2 for writing. */
const REQUESTS_AT_ONCE = 2;
/** With a lock wait after it, the answer still comes within the phone's 20 s. */
const MAX_WAIT = 10_000;

/** Someone who joins has no facility yet, so joining queues apart and can hold one more. */
export function createJoinLimiter(): Limiter {
  return createLimiter(1, MAX_WAIT);
}

/** Makes a facility's requests queue in memory, so that they cannot take the whole pool. */
export function limitEachFacility(server: FastifyInstance): void {
  const limitReads = createLimiter(REQUESTS_AT_ONCE, MAX_WAIT);
  const limitWrites = createLimiter(REQUESTS_AT_ONCE, MAX_WAIT);

  server.addHook('onRoute', (route) => {
    const { handler, method, config } = route;
    if (config?.skipsFacilityLimit) {
      return;
    }
    const limit = method === 'GET' ? limitReads : limitWrites;
    route.handler = function limitedHandler(request, reply) {
      const handle = async () => handler.call(this, request, reply);
      // `guardRoutes` sets the caller. Only a member has a facility.
      const { caller } = request as { caller?: { facilityId?: string } };
      return caller?.facilityId ? limit(caller.facilityId, handle) : handle();
    };
  });
}
