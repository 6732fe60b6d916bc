import type { Question } from '@exams/core';

import { fieldOf, pickedDraft, prefilledDraft, writtenDraft, type Draft } from './draft';
import { exactRunOf } from './exact';
import { chooseKeyTerms } from './keyTerms';
import { findPointedAt, withContext } from './optionContext';
import { findTapped, prefillFor } from './prefill';
import { questionOf } from './question';
import { itemLabelOf, splitSentences, type Sentence } from './sentences';
import { rankTerms } from './termRanking';
import { joinWords, splitWords, type Word } from './words';

/** What was tapped. */
export type SearchSubject =
  | { kind: 'statement'; text: string; offset?: number; keywords: Question['keywords'] }
  | { kind: 'option'; text: string; statement: string; keywords: Question['keywords'] }
  | { kind: 'plain'; text: string };

export type RewriteKind = 'context' | 'question' | 'terms' | 'exact';

export interface Rewrite {
  kind: RewriteKind;
  draft: Draft;
}

/** Everything that the sheet offers for one tap. */
export interface SearchPlan {
  prefill: Draft;
  isPassage: boolean;
  rewrites: Rewrite[];
  /** The tapped text's words, then those of the statement that an option points at. */
  words: Word[];
  ownWordCount: number;
  /** The word that the picker shows first: in a long text, where the tapped sentence starts. */
  tappedWord: number;
}

/** An item counts for more than the statement around it, which only gives its subject. */
const MOST_ITEM_TERMS = 5;

function wordsOf(sentences: readonly Sentence[]): Word[] {
  return sentences.flatMap(({ written, start }) =>
    splitWords(written).map((word) => ({ ...word, start: start + word.start })),
  );
}

/** Key terms come as picked words, so that a tap can then add or remove one. */
function pickAmong(words: readonly Word[], terms: readonly Word[], from: number): Draft {
  const starts = new Set(terms.map((term) => term.start));
  return pickedDraft(
    words.flatMap((word, index) => (index >= from && starts.has(word.start) ? [index] : [])),
  );
}

/** Drops the rewrites that are empty, or that only repeat the pre-fill or one another. */
function keepChanges(rewrites: readonly Rewrite[], prefill: string, words: readonly Word[]) {
  const gistOf = (field: string) => joinWords(splitWords(field));
  const seen = new Set(['', gistOf(prefill)]);
  return rewrites.filter(({ kind, draft }) => {
    const field = fieldOf(draft, words);
    if (kind === 'exact') return field !== '' && field !== prefill;
    return !seen.has(gistOf(field)) && seen.add(gistOf(field));
  });
}

export function planSearch(subject: SearchSubject): SearchPlan {
  const offset = subject.kind === 'statement' ? subject.offset : undefined;
  const keywords = subject.kind === 'plain' ? [] : subject.keywords;
  const own = splitSentences(subject.text);
  const statement = subject.kind === 'option' ? splitSentences(subject.statement) : [];
  const pointedAt =
    subject.kind === 'option' ? findPointedAt(subject.text, subject.statement, statement) : [];

  const ownWords = splitWords(subject.text);
  const words = [...ownWords, ...wordsOf(pointedAt)];
  // "Certo" says nothing itself, so its rewrites work on the text that it stands for.
  const isPointer = pointedAt.length > 0;
  const source = isPointer ? pointedAt : own;
  const ranked = rankTerms(source, keywords);

  const rewrites: Rewrite[] = [];
  if (subject.kind === 'option') {
    const said = isPointer
      ? joinWords(chooseKeyTerms(ranked, { most: MOST_ITEM_TERMS }))
      : subject.text;
    // The items that an option leaves out are no context for it.
    const around = isPointer ? statement.filter((sentence) => !itemLabelOf(sentence)) : statement;
    const text = withContext(said, rankTerms(around, keywords));
    rewrites.push({ kind: 'context', draft: writtenDraft(text) });
  }
  if (subject.kind === 'statement') {
    rewrites.push({ kind: 'question', draft: writtenDraft(questionOf(own, ranked)) });
  }
  rewrites.push(
    {
      kind: 'terms',
      draft: pickAmong(words, chooseKeyTerms(ranked), isPointer ? ownWords.length : 0),
    },
    { kind: 'exact', draft: writtenDraft(exactRunOf(source, offset)) },
  );

  const { text, isPassage } = prefillFor(subject.text, offset);
  const tappedAt = isPassage ? (offset ?? findTapped(own)?.start ?? 0) : 0;
  return {
    prefill: prefilledDraft(text),
    isPassage,
    rewrites: keepChanges(rewrites, text, words),
    words,
    ownWordCount: ownWords.length,
    tappedWord: Math.max(
      0,
      ownWords.findIndex(({ start }) => start >= tappedAt),
    ),
  };
}
