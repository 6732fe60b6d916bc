import { collapseSpaces } from '@exams/core';

import { countWords, cutAround, fits, MOST_WORDS } from './fitting';
import { searchTextOf, splitSentences, type Sentence } from './sentences';
import { dropTableMarks } from './tables';
import { countTellingWords, hasTellingWord } from './wordKinds';

export interface Prefill {
  text: string;
  /** True when only a part of the tapped text was filled in. */
  isPassage: boolean;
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
  const usable = sentences.filter(
    (sentence) =>
      sentence === tapped ||
      (sentence.kind === tapped.kind && hasTellingWord(searchTextOf(sentence))),
  );
  let start = usable.indexOf(tapped);
  let end = start + 1;

  const canSpan = (from: number, to: number): boolean => {
    if (from < 0 || to > usable.length) return false;
    const grown = textOf(usable.slice(from, to));
    if (!fits(grown)) return false;
    return countWords(grown) <= MOST_WORDS || isVague(textOf(usable.slice(start, end)));
  };
  for (let size = 0; size < end - start;) {
    size = end - start;
    if (canSpan(start - 1, end)) start -= 1;
    if (canSpan(start, end + 1)) end += 1;
  }
  return usable.slice(start, end);
}

/** What the field holds when the sheet opens on a tap at `offset` of `text`. */
export function prefillFor(text: string, offset?: number): Prefill {
  const whole = collapseSpaces(dropTableMarks(text));
  if (fits(whole)) return { text: whole, isPassage: false };

  const sentences = splitSentences(text);
  const tapped = findTapped(sentences, offset);
  if (!tapped) return { text: cutAround(whole, 0), isPassage: true };

  const passage = textOf(growPassage(sentences, tapped));
  // Only a lone sentence can be over the limit. Without a tap inside it, its end asks the question.
  const tapInside = offset !== undefined && offset >= tapped.start;
  return {
    text: cutAround(passage, tapInside ? offset - tapped.start : Infinity),
    isPassage: true,
  };
}
