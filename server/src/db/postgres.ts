import { Socket } from 'node:net';

import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

const SILENCE_LIMIT_MS = 6000;

/** All below the 10 s after which the app gives up on a request. */
const SERVING_TIMEOUTS: pg.PoolConfig = {
  connectionTimeoutMillis: 3000,
  lock_timeout: 1000,
  statement_timeout: 4000,
  idle_in_transaction_session_timeout: SILENCE_LIMIT_MS,
  // Idle connections leave first, so only a server that went silent meets the socket's limit.
  idleTimeoutMillis: 4000,
  // pg's own `query_timeout` would hand the dead connection back to the pool.
  stream() {
    const socket = new Socket();
    return socket.setTimeout(SILENCE_LIMIT_MS, () => socket.destroy());
  },
};

export function postgresDialect(url: string, serving: boolean): Dialect {
  const types = new pg.TypeOverrides();
  // Ids, counts and `seq` all stay below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: 10_000,
    ...(serving && SERVING_TIMEOUTS),
  });
  // A lost connection fails its query and leaves the pool; unheard, it would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
