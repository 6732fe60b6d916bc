import { collapseSpaces } from '@exams/core';

import { INLINE_CITATION } from './citations';
import { cutAround, MOST_CHARACTERS, MOST_WORDS } from './fitting';
import { findTapped, growPassage } from './prefill';
import type { Sentence } from './sentences';
import { countTellingWords } from './wordKinds';

const QUOTATION_MARKS = /["“”„«»]/g;
/** What other copies of a question print in their own way: blanks, "[...]" and references. */
const BREAK = new RegExp(`_{3,}|[[(](?:\\.{3}|…)[\\])]|${INLINE_CITATION.source}`);
/** A space or a blank line. A wider gap between two sentences held something that was left out. */
const WIDEST_GAP = 2;
const LOOSE_PUNCTUATION = /^[\s.,:;]+|[\s.,:;]{1,4}$/g;

/** An unbroken run of the text near the tap, in quotation marks, or '' if it has none. */
export function exactRunOf(sentences: readonly Sentence[], offset?: number): string {
  // A table is no run of text, so a tap on one quotes the closing sentence.
  const atTap = findTapped(sentences, offset);
  const tapped = atTap?.kind === 'row' ? findTapped(sentences) : atTap;
  if (!tapped) return '';

  const passage = growPassage(sentences, tapped).filter(({ kind }) => kind === 'prose');
  const stretches: string[] = [];
  passage.forEach((sentence, index) => {
    const before = passage[index - 1];
    const followsOn = before && sentence.start <= before.start + before.written.length + WIDEST_GAP;
    stretches.push(followsOn ? `${stretches.pop()} ${sentence.written}` : sentence.written);
  });
  const [best = ''] = stretches
    .flatMap((stretch) => stretch.split(BREAK))
    .sort((a, b) => countTellingWords(b) - countTellingWords(a));

  const words = collapseSpaces(best.replace(QUOTATION_MARKS, '')).split(' ');
  const run = cutAround(words.slice(0, MOST_WORDS).join(' '), 0, MOST_CHARACTERS - 2);
  const trimmed = run.replace(LOOSE_PUNCTUATION, '');
  return trimmed === '' ? '' : `"${trimmed}"`;
}
