import type { Writable } from 'node:stream';

import type { FastifyServerOptions } from 'fastify';

/**
 * Logs hold listed fields only: a query string holds a candidate's words, and a database error's
 * `detail` can hold a whole row.
 */
export function loggerOptions(level: string, stream?: Writable): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    serializers: {
      req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }),
      err: ({ name, message, code, stack = '' }) => ({ type: name, message, code, stack }),
    },
  };
}
