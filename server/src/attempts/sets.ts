import { LRUCache } from 'lru-cache';

import type { Db } from '../db/schema';
import type { AttemptRow } from './attemptRows';

// A set is one row, so that a practice over the whole bank starts with one small write.

export function parseSet(questionIds: string): number[] {
  return JSON.parse(questionIds) as number[];
}

export async function readSet(db: Db, attempt: AttemptRow): Promise<number[]> {
  const row = await db
    .selectFrom('attempt_sets')
    .select('question_ids')
    .where('attempt_id', '=', attempt.id)
    .executeTakeFirstOrThrow();
  return parseSet(row.question_ids);
}

export async function writeSet(transaction: Db, attemptId: number, ids: number[]): Promise<void> {
  const question_ids = JSON.stringify(ids);
  await transaction
    .insertInto('attempt_sets')
    .values({ attempt_id: attemptId, question_ids })
    .onConflict((conflict) => conflict.column('attempt_id').doUpdateSet({ question_ids }))
    .execute();
}

/** An open attempt's set never changes, and parsing it for each answer would grow with the bank. */
const openSets = new LRUCache<string, Float64Array>({
  max: 10_000,
  maxSize: 32 * 1024 * 1024,
  sizeCalculation: ({ byteLength }) => byteLength,
});

export async function isInOpenSet(db: Db, attempt: AttemptRow, questionId: number) {
  // Either part alone can come again: a deleted account's UUID, or an id after a restore.
  const key = `${attempt.id} ${attempt.uuid}`;
  const ids = openSets.get(key) ?? Float64Array.from(await readSet(db, attempt));
  openSets.set(key, ids);
  return ids.includes(questionId);
}
