import { writeAs, type Caller } from '../accounts/sessions';
import type { Bank } from '../bank/bank';
import type { Db } from '../db/schema';
import { Refusal } from '../refusal';
import { now } from '../time';
import { isOpenMock, readAttempt } from './attemptRows';
import { readEntries } from './entries';
import { grade, recordAnswers } from './grading';
import { readSet, writeSet } from './sets';

/** Grades a whole mock, or drops what a practice skipped. A repeat changes nothing. */
export function finishAttempt(db: Db, bank: Bank, caller: Caller, uuid: string): Promise<void> {
  return writeAs(db, caller, async (transaction) => {
    const attempt = await readAttempt(transaction, caller, uuid);
    if (attempt.finished_at !== null) return;

    const time = now();
    const ids = await readSet(transaction, attempt);
    const entries = await readEntries(transaction, attempt);
    if (attempt.type === 'mock') {
      const answers = ids
        .flatMap((id) => bank.find(id) ?? [])
        .map((question) =>
          grade(attempt, question, entries.get(question.id)?.chosenLetter ?? null, time),
        );
      await recordAnswers(transaction, caller, attempt, answers);
    } else {
      const answered = ids.filter((id) => entries.has(id));
      await writeSet(transaction, attempt.id, answered);
    }
    await transaction
      .updateTable('attempts')
      .set({ finished_at: time, size: attempt.total })
      .where('id', '=', attempt.id)
      .execute();
  });
}

export function discardMock(db: Db, caller: Caller, uuid: string): Promise<void> {
  return writeAs(db, caller, async (transaction) => {
    const attempt = await readAttempt(transaction, caller, uuid);
    if (!isOpenMock(attempt)) {
      throw new Refusal('not_discardable', 'Only an unfinished mock test can be discarded');
    }
    for (const table of ['attempt_sets', 'mock_choices'] as const) {
      await transaction.deleteFrom(table).where('attempt_id', '=', attempt.id).execute();
    }
    await transaction
      .updateTable('attempts')
      .set({ discarded_at: now() })
      .where('id', '=', attempt.id)
      .execute();
  });
}
