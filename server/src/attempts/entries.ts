import type { Db } from '../db/schema';
import { isOpenMock, type AttemptRow } from './attemptRows';

/** What the candidate did with one question of an attempt. */
export interface Entry {
  chosenLetter: string | null;
  answeredAt: string;
  /** In an open mock. */
  seq?: number;
  /** Once graded. */
  correctLetter?: string;
  isCorrect?: boolean;
}

/** By question id: an open mock's choices, or any other attempt's graded answers. */
export async function readEntries(db: Db, attempt: AttemptRow): Promise<Map<number, Entry>> {
  const entries = new Map<number, Entry>();
  if (isOpenMock(attempt)) {
    const choices = db.selectFrom('mock_choices').selectAll().where('attempt_id', '=', attempt.id);
    for (const row of await choices.execute()) {
      entries.set(row.question_id, {
        chosenLetter: row.chosen_letter,
        answeredAt: row.chosen_at,
        seq: row.seq ?? undefined,
      });
    }
  } else {
    const answers = db.selectFrom('answers').selectAll().where('attempt_id', '=', attempt.id);
    for (const row of await answers.execute()) {
      entries.set(row.question_id, {
        chosenLetter: row.chosen_letter,
        answeredAt: row.answered_at,
        correctLetter: row.correct_letter,
        isCorrect: row.is_correct === 1,
      });
    }
  }
  return entries;
}
