import type { FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** Logs no patient detail: a query string can hold a diagnosis, and a database error a whole row. */
export function logOptions(stream: LogStream): FastifyServerOptions['logger'] {
  return {
    stream,
    serializers: {
      req: ({ method, routeOptions, ip }) => ({ method, url: routeOptions.url, remoteAddress: ip }),
      err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
    },
  };
}
