import type { AnswerReply, AttemptDetail } from '@exams/core';

import { answerKey, markAnswers, markStars } from '../stores/marks';
import { request } from './http';
import { attemptPageKey, queryCache, resultsKey } from './queryCache';

/** What the candidate did. Each is safe to send twice. */
export type Action =
  | { kind: 'answer'; attemptId: string; questionId: string; chosenLetter: string | null }
  | { kind: 'star'; questionId: string; starred: boolean }
  | { kind: 'finish'; attemptId: string };

export type Change = Action & { seq: number };

export function showChange(change: Change): void {
  if (change.kind === 'star') {
    markStars([{ id: change.questionId, favorite: change.starred }], change.seq);
  } else if (change.kind === 'answer') {
    const { attemptId, questionId, chosenLetter, seq } = change;
    markAnswers([[answerKey(attemptId, questionId), { chosenLetter }]], seq);
  }
}

/** Sends a change and shows the server's word on it, which stands. */
export async function sendChange(change: Change): Promise<void> {
  switch (change.kind) {
    case 'star': {
      const { questionId, starred, seq } = change;
      const path = `/favorites/${encodeURIComponent(questionId)}`;
      return request(starred ? 'PUT' : 'DELETE', path, { query: { seq } });
    }
    case 'answer': {
      const { attemptId, questionId, chosenLetter, seq } = change;
      const reply = await request<AnswerReply>('POST', `/attempts/${attemptId}/answers`, {
        body: { questionId, chosenLetter, seq },
      });
      return markAnswers([[answerKey(attemptId, questionId), reply]], seq);
    }
    case 'finish': {
      const attempt = await request<AttemptDetail>('POST', `/attempts/${change.attemptId}/finish`);
      // The reply is the first page of the results, which then open without a second wait.
      queryCache.setQueryData(resultsKey(attempt.id, 'graded'), {
        pages: [attempt],
        pageParams: [1],
      });
      queryCache.setQueryData(attemptPageKey(attempt.id, 1), attempt);
    }
  }
}
