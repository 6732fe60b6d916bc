import { collapseSpaces } from '@exams/core';

import { countWords, cutAround, fits, MOST_WORDS } from './fitting';
import { searchTextOf, splitSentences, type Sentence } from './sentences';
import { dropTableMarks } from './tables';
import { countTellingWords, hasTellingWord } from './wordKinds';

export interface Prefill {
  text: string;
  /** True when only a part of the tapped text was filled in. */
  isPassage: boolean;
  /** Where in the text the passage was asked for; 0 for a whole text. */
  tappedAt: number;
}

/** "Essa doença", "nesse caso", "o processo descrito": the subject is in an earlier sentence. */
const POINTS_BACK =
  /(?:^|\s)(?:[dn]?ess[ea]s?|descrit[oa]s?|citad[oa]s?|mencionad[oa]s?|referid[oa]s?|texto)\b/i;

/** A vague passage takes in a neighbour even if that makes it longer than is usual. */
function isVague(passage: string): boolean {
  return countTellingWords(passage) < (POINTS_BACK.test(passage) ? 6 : 4);
}

const hasText = (sentence: Sentence) => searchTextOf(sentence) !== '';
const textOf = (sentences: readonly Sentence[]) => sentences.map(searchTextOf).join(' ');

export function fitsWhole(text: string): boolean {
  return fits(collapseSpaces(dropTableMarks(text)));
}

/** The sentence at `offset`; with no offset, or on a reference, the closing one. */
export function findTapped(sentences: readonly Sentence[], offset?: number): Sentence | undefined {
  const tapped = sentences.filter(({ start }) => offset !== undefined && start <= offset).pop();
  if (tapped && hasText(tapped)) return tapped;
  const fromTheEnd = [...sentences].reverse();
  return (
    fromTheEnd.find((last) => last.kind === 'prose' && hasText(last)) ?? sentences.find(hasText)
  );
}

/**
 * Grows a sentence by whole neighbours, the earlier one first since questions point back.
 * References, bare orders and (unless one was tapped) table rows are stepped over.
 */
export function growPassage(sentences: readonly Sentence[], tapped: Sentence): Sentence[] {
  const isUsable = (sentence: Sentence) =>
    sentence.kind === tapped.kind && hasTellingWord(searchTextOf(sentence));
  const position = sentences.indexOf(tapped);
  const earlier = sentences.slice(0, position).reverse();
  const later = sentences.slice(position + 1);
  let passage = [tapped];

  const takeFrom = (side: readonly Sentence[]): boolean => {
    const next = side.find((sentence) => !passage.includes(sentence) && isUsable(sentence));
    if (!next) return false;
    const grown = side === earlier ? [next, ...passage] : [...passage, next];
    const text = textOf(grown);
    if (!fits(text) || (countWords(text) > MOST_WORDS && !isVague(textOf(passage)))) return false;
    passage = grown;
    return true;
  };
  for (let hasGrown = true; hasGrown;) hasGrown = [earlier, later].map(takeFrom).includes(true);
  return passage;
}

/** What the field holds when the sheet opens on a tap at `offset` of `text`. */
export function prefillFor(text: string, offset?: number): Prefill {
  const whole = collapseSpaces(dropTableMarks(text));
  if (fits(whole)) return { text: whole, isPassage: false, tappedAt: 0 };

  const sentences = splitSentences(text);
  const tapped = findTapped(sentences, offset);
  if (!tapped) return { text: cutAround(whole, 0), isPassage: true, tappedAt: 0 };

  const passage = textOf(growPassage(sentences, tapped));
  // Only a lone sentence can be over the limit. Without a tap inside it, its end asks the question.
  const tapInside = offset !== undefined && offset >= tapped.start;
  return {
    text: cutAround(passage, tapInside ? offset - tapped.start : Infinity),
    isPassage: true,
    tappedAt: offset ?? tapped.start,
  };
}
