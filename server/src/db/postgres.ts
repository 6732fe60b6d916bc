import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

/** All below the 10 s after which the app gives up on a request. */
const SERVING_TIMEOUTS: pg.PoolConfig = {
  connectionTimeoutMillis: 3000,
  lock_timeout: 1000,
  statement_timeout: 3000,
  query_timeout: 4000,
  idle_in_transaction_session_timeout: 10_000,
};

export function postgresDialect(url: string, serving: boolean): Dialect {
  const types = new pg.TypeOverrides();
  // Ids, counts and `seq` all stay below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString: url,
    types,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    ...(serving && SERVING_TIMEOUTS),
  });
  // A lost connection fails its query and leaves the pool; unheard, it would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
