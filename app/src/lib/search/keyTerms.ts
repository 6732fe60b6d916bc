import { countCodePoints } from '@exams/core';

import { MOST_CHARACTERS } from './fitting';
import { keyOf, type Token } from './phrases';
import { familyOf, isTellingNoun, type Term } from './termRanking';
import { joinWords, splitWords, type Word } from './words';

const MOST_TERMS = 8;
/** More words than this make a search too narrow to find anything but the exam itself. */
const MOST_TERM_WORDS = 13;
/** Weak terms make a search worse, so they only make up this many. */
const FEWEST_TERMS = { alone: 7, besideText: 3 };
const WEAK_SCORE = 2.4;

interface KeyTermOptions {
  /** Text that the search already holds, whose words need no repeating. */
  beside?: string;
  most?: number;
}

/** The words of the most telling terms, in reading order. */
export function chooseKeyTerms(
  ranked: readonly Term[],
  { beside = '', most = MOST_TERMS }: KeyTermOptions = {},
): Word[] {
  const used = new Set(splitWords(beside).map(({ text }) => keyOf(text)));
  const fewest = beside === '' ? FEWEST_TERMS.alone : FEWEST_TERMS.besideText;
  const chosen: Token[][] = [];
  let room = MOST_CHARACTERS - countCodePoints(beside);

  for (const { tokens, isNamed, score } of ranked) {
    if (chosen.length >= (score < WEAK_SCORE ? Math.min(fewest, most) : most)) break;
    const families = new Set([...used].map(familyOf));
    const novel = tokens.filter(({ key }) => !families.has(familyOf(key)));
    if (novel.length < tokens.length && !novel.some(isTellingNoun)) continue;
    const fresh = isNamed ? tokens : tokens.filter(({ key }) => !used.has(key));
    const needed = countCodePoints(joinWords(fresh)) + 1;
    if (needed > room || chosen.flat().length + fresh.length > MOST_TERM_WORDS) continue;
    chosen.push(fresh);
    fresh.forEach(({ key }) => used.add(key));
    room -= needed;
  }
  return chosen.flat().sort((a, b) => a.start - b.start);
}
