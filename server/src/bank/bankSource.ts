import { setImmediate as letOthersRun } from 'node:timers/promises';

import type { Db } from '../db/schema';
import { Bank } from './bank';
import { tidyAndIndex } from './tidiedRow';
import { WordIndex } from './wordIndex';

const ROWS_PER_READ = 100;

/** Never call it inside a transaction: on SQLite it would wait for that transaction's end. */
export type BankSource = () => Promise<Bank>;

export async function readBankVersion(db: Db): Promise<number> {
  return (await db.selectFrom('bank_version').select('version').executeTakeFirstOrThrow()).version;
}

/** Reads and tidies only the rows that `previous` lacks or holds at another revision. */
async function load(db: Db, previous?: Bank): Promise<Bank> {
  // Read first: an edit that lands during the load then leaves a version that asks for another.
  const version = await readBankVersion(db);
  if (previous?.version === version) return previous;

  // An edited row leaves its old slot behind, so start afresh once half of the index is waste.
  const base = previous && previous.index.size <= 2 * previous.rows.length ? previous : undefined;
  const index = base?.index ?? new WordIndex();
  const rows = new Map(base?.rows.map((row) => [row.id, row]));

  const wanted = await db
    .selectFrom('questions')
    .select(['id', 'revision'])
    .orderBy('id')
    .execute();
  const changed = wanted.filter(({ id, revision }) => rows.get(id)?.revision !== revision);
  for (let start = 0; start < changed.length; start += ROWS_PER_READ) {
    const ids = changed.slice(start, start + ROWS_PER_READ).map(({ id }) => id);
    const read = await db.selectFrom('questions').selectAll().where('id', 'in', ids).execute();
    for (const row of read) rows.set(row.id, tidyAndIndex(row, index));
    await letOthersRun();
  }

  const boards = await db.selectFrom('boards').selectAll().execute();
  return new Bank(
    version,
    wanted.flatMap(({ id }) => rows.get(id) ?? []),
    index,
    boards.map(({ id, name, acronym, active }) => ({
      id: String(id),
      name,
      acronym,
      active: active === 1,
    })),
  );
}

/** Keeps the bank in memory. Each call checks its version, so an edit shows in the next request. */
export function bankSourceOf(db: Db): BankSource {
  let latest: Bank | undefined;
  let loading: Promise<Bank> | undefined;

  return async () => {
    const version = await readBankVersion(db);
    if (latest?.version === version) return latest;
    // A load that is under way may have started before the edit that this caller has seen.
    await loading;
    loading ??= load(db, latest)
      .then((bank) => (latest = bank))
      .finally(() => (loading = undefined));
    return loading;
  };
}
