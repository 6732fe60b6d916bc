import type { AttemptItem } from '@exams/core';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

import { answerKey, useAnswer, useMarks } from '../../stores/marks';
import { enqueue } from '../../stores/outbox';
import { draftChoice, type PracticeSitting } from '../../stores/sitting';

export interface PracticeItemProps {
  sitting: PracticeSitting;
  item: AttemptItem;
  size: number;
}

/** One practice question: chosen, then confirmed for good. Neither step waits on the network. */
export function usePracticeItem({ sitting: { id: attemptId, drafts }, item }: PracticeItemProps) {
  const questionId = item.question.id;
  const answer = useAnswer(attemptId, item);
  const confirmed = answer.chosenLetter !== null;
  const chosenLetter = answer.chosenLetter ?? drafts[questionId] ?? null;
  const isCorrect = chosenLetter === answer.correctLetter;

  function confirm(): void {
    // Read from the store, because a second tap can come before the next render.
    if (useMarks.getState().answers[answerKey(attemptId, questionId)]?.value.chosenLetter) return;
    enqueue({ kind: 'answer', attemptId, questionId, chosenLetter });
    const { Success, Error: Failure } = NotificationFeedbackType;
    notificationAsync(isCorrect ? Success : Failure).catch(() => {});
  }

  return {
    chosenLetter,
    verdict: confirmed ? { isCorrect, correctLetter: answer.correctLetter } : null,
    choose: confirmed ? undefined : (letter: string) => draftChoice(attemptId, questionId, letter),
    confirm,
  };
}
