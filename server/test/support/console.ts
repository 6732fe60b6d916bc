import { spawnSync } from 'node:child_process';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { findPostgres } from './cluster';

/** Runs SQL as an editor's console would: another connection, and SQLite's foreign keys off. */
export function typeInConsole(location, statements) {
  if (location.kind === 'postgres') {
    const psql = path.join(findPostgres(), 'psql');
    const args = ['-X', '-q', '-v', 'ON_ERROR_STOP=1', location.url];
    const { status, stderr } = spawnSync(psql, args, { input: statements, encoding: 'utf8' });
    if (status !== 0) throw new Error(stderr);
    return;
  }
  const database = new Sqlite(location.file);
  try {
    database.pragma('foreign_keys = OFF');
    database.exec(statements);
  } finally {
    database.close();
  }
}
