import type { Selectable } from 'kysely';

import type { Caller } from '../accounts/sessions';
import type { BankQuestion } from '../bank/bank';
import type { AnswersTable, Db } from '../db/schema';
import { addToList, removeFromList } from '../lists/lists';
import type { AttemptRow } from './attemptRows';

export type GradedAnswer = Selectable<AnswersTable>;

/** A blank is wrong. The answer keeps its key, so a later correction does not rewrite history. */
export function grade(
  attempt: AttemptRow,
  question: BankQuestion,
  chosenLetter: string | null,
  time: string,
): GradedAnswer {
  return {
    attempt_id: attempt.id,
    user_id: attempt.user_id,
    question_id: question.id,
    chosen_letter: chosenLetter,
    correct_letter: question.row.correctLetter,
    is_correct: chosenLetter === question.row.correctLetter ? 1 : 0,
    answered_at: time,
  };
}

/**
 * Stores answers with all that follows from them: the score, a mistake for each wrong one, and the
 * end of a mistake that is answered correctly in a practice of My mistakes.
 */
export async function recordAnswers(
  transaction: Db,
  caller: Caller,
  attempt: AttemptRow,
  answers: GradedAnswer[],
): Promise<void> {
  const idsWhere = (isCorrect: number) =>
    answers.filter((answer) => answer.is_correct === isCorrect).map((answer) => answer.question_id);
  const right = idsWhere(1);

  await transaction.insertInto('answers').values(answers).execute();
  await transaction
    .updateTable('attempts')
    .set({
      correct: attempt.correct + right.length,
      total: attempt.type === 'mock' ? attempt.total : attempt.total + answers.length,
    })
    .where('id', '=', attempt.id)
    .execute();
  await addToList(transaction, caller, 'mistakes', idsWhere(0));
  if (attempt.source !== 'mistakes') return;
  for (const id of right) await removeFromList(transaction, caller, 'mistakes', id);
}
