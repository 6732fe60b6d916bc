import type { Question } from '@exams/core';

import { prefilledDraft, type Draft } from './draft';
import { findPointedAt } from './optionContext';
import { prefillFor } from './prefill';
import type { Sentence } from './sentences';
import { splitWords, type Word } from './words';

/** What was tapped. */
export type SearchSubject =
  | { kind: 'statement'; text: string; offset?: number; keywords: Question['keywords'] }
  | { kind: 'option'; text: string; statement: string; keywords: Question['keywords'] }
  | { kind: 'plain'; text: string };

/** What the sheet opens with. Rewrites take longer, so they are worked out afterwards. */
export interface SearchPlan {
  subject: SearchSubject;
  prefill: Draft;
  isPassage: boolean;
  /** The sentences of the statement that an option such as "Certo" stands for. */
  pointedAt: Sentence[];
  /** The tapped text's words, then those of the sentences pointed at. */
  words: Word[];
  ownWordCount: number;
  /** The word that the picker shows first: in a long text, where the tap was. */
  tappedWord: number;
}

function wordsOf({ written, start }: Sentence): Word[] {
  return splitWords(written).map((word) => ({ ...word, start: start + word.start }));
}

export function planSearch(subject: SearchSubject): SearchPlan {
  const offset = subject.kind === 'statement' ? subject.offset : undefined;
  const { text, isPassage, tappedAt } = prefillFor(subject.text, offset);
  const pointedAt = subject.kind === 'option' ? findPointedAt(subject.text, subject.statement) : [];
  const ownWords = splitWords(subject.text);
  const tappedWord = ownWords.findIndex(({ start }) => start >= tappedAt);
  return {
    subject,
    prefill: prefilledDraft(text),
    isPassage,
    pointedAt,
    words: [...ownWords, ...pointedAt.flatMap(wordsOf)],
    ownWordCount: ownWords.length,
    tappedWord: Math.max(0, tappedWord),
  };
}
