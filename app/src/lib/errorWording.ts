import {
  BOARD_REQUESTS_PER_DAY,
  MAX_WORD_FILTERS,
  MESSAGES_PER_DAY,
  type Problem,
} from '@exams/core';
import { t } from 'i18next';

import { NoAnswer, Refusal } from './http';

const CAPS = {
  boardRequests: BOARD_REQUESTS_PER_DAY,
  messages: MESSAGES_PER_DAY,
  wordFilters: MAX_WORD_FILTERS,
};

/** An error in the candidate's language; a refusal that the app has no words for keeps its own. */
export function wordError(error: unknown): string {
  if (error instanceof Refusal) {
    return t(`refusals.${error.reason.code}`, { ...CAPS, defaultValue: error.message });
  }
  return t(error instanceof NoAnswer ? 'errors.noAnswer' : 'errors.unexpected');
}

export function wordProblem(problem: Problem): string {
  return t(`problems.${problem.code}`, { replace: problem });
}
