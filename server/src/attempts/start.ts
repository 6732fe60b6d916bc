import { randomInt } from 'node:crypto';

import {
  ALL_QUESTIONS,
  DEFAULT_MOCK_SIZE,
  type AttemptStart,
  type FilterSnapshot,
} from '@exams/core';

import { writeAs, type Caller } from '../accounts/sessions';
import type { Bank } from '../bank/bank';
import { applyFilter } from '../bank/filters';
import type { Db } from '../db/schema';
import { listedQuestions } from '../lists/lists';
import { idTaken, Refusal } from '../refusal';
import { now } from '../time';
import { ownAttempt } from './attemptRows';
import { writeSet } from './sets';

interface Draw {
  ids: number[];
  snapshot?: FilterSnapshot;
}

/** `count` of the ids, or all if there are fewer, in a uniformly random order. */
function sample(ids: readonly number[], count = ids.length): number[] {
  const remaining = [...ids];
  const drawn: number[] = [];
  while (drawn.length < count) {
    const last = remaining.pop();
    if (last === undefined) break;
    const place = randomInt(remaining.length + 1);
    drawn.push(remaining[place] ?? last);
    if (place < remaining.length) remaining[place] = last;
  }
  return drawn;
}

/** Never-answered questions first, shuffled, then the least recently answered. */
async function practiceOrder(db: Db, { userId }: Caller, ids: number[]): Promise<number[]> {
  const answered = await db
    .selectFrom('answers')
    .select('question_id')
    .where('user_id', '=', userId)
    .groupBy('question_id')
    .orderBy(({ fn }) => fn.max('answered_at'))
    .execute();
  const unseen = new Set(ids);
  const seen = answered.map((row) => row.question_id).filter((id) => unseen.delete(id));
  return [...sample([...unseen]), ...seen];
}

async function draw(db: Db, bank: Bank, caller: Caller, start: AttemptStart): Promise<Draw> {
  const { type, source, filter = ALL_QUESTIONS, count = DEFAULT_MOCK_SIZE } = start;
  if (source !== 'filter') {
    return { ids: (await listedQuestions(db, bank, caller, source)).map(({ id }) => id) };
  }
  const { questions, snapshot } = await applyFilter(db, bank, caller, filter);
  const ids = questions.map(({ id }) => id);
  return {
    ids: type === 'mock' ? sample(ids, count) : await practiceOrder(db, caller, ids),
    snapshot,
  };
}

/** Fixes the attempt's questions. False if the caller has already started it. */
export function startAttempt(db: Db, bank: Bank, caller: Caller, start: AttemptStart) {
  return writeAs(db, caller, async (transaction) => {
    if (await ownAttempt(transaction, caller, start.id).executeTakeFirst()) return false;

    const { ids, snapshot } = await draw(transaction, bank, caller, start);
    if (ids.length === 0) throw new Refusal('no_questions', 'No questions match');

    // A mock is scored out of all its questions, a practice out of those answered so far.
    const total = start.type === 'mock' ? ids.length : 0;
    const attempt = await transaction
      .insertInto('attempts')
      .values({
        uuid: start.id,
        user_id: caller.userId,
        type: start.type,
        source: start.source,
        filter_snapshot: snapshot ? JSON.stringify(snapshot) : null,
        size: ids.length,
        total,
        blank: total,
        started_at: now(),
      })
      .onConflict((conflict) => conflict.column('uuid').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => idTaken());
    await writeSet(transaction, attempt.id, ids);
    return true;
  });
}
