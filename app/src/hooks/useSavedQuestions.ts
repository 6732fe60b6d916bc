import type { Page, Question } from '@exams/core';

import { request } from '../lib/http';
import { PROGRESS } from '../lib/queryCache';
import { markStars } from '../stores/marks';
import { useProgressPages } from './useProgressQueries';

export type SavedList = 'favorites' | 'mistakes';

export function useSavedQuestions(list: SavedList) {
  return useProgressPages(
    [PROGRESS, list],
    async (page, seq) => {
      const questions = await request<Page<Question>>('GET', `/${list}`, { query: { page } });
      markStars(questions.items, seq);
      return questions;
    },
    ({ total }) => total,
  );
}
