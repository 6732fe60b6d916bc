import { cutAround, MOST_CHARACTERS } from './fitting';
import { chooseKeyTerms } from './keyTerms';
import { itemLabelOf, splitSentences, type Sentence } from './sentences';
import type { Term } from './termRanking';
import { EXAM_WORDS } from './vocabulary';
import { kindOf } from './wordKinds';
import { joinWords, splitWords } from './words';

const MOST_CONTEXT_TERMS = 5;
/** What is kept of a long option, so that its context still fits. */
const MOST_OPTION_CHARACTERS = MOST_CHARACTERS - 80;

/** The sentences of the items that these labels name. An item runs to the end of its line. */
function findItems(statement: string, sentences: readonly Sentence[], labels: string[]) {
  let label: string | undefined;
  return sentences.filter((sentence, index) => {
    const endsList = statement[sentence.start - 1] === '\n' || index === sentences.length - 1;
    label = itemLabelOf(sentence) ?? (endsList ? undefined : label);
    return label !== undefined && labels.includes(label);
  });
}

/**
 * The part of the statement that an option such as "I e III, apenas" or "Certo" stands for,
 * or nothing if the option has words of its own.
 */
export function findPointedAt(option: string, statement: string): Sentence[] {
  const words = splitWords(option).map((word) => word.text);
  if (words.some((word) => kindOf(word) !== 'filler')) return [];
  const sentences = splitSentences(statement);
  const items = findItems(statement, sentences, words);
  if (items.length > 0) return items;
  const isVerdict = words.some((word) => EXAM_WORDS.has(word.toLowerCase()));
  return isVerdict ? sentences.filter(({ kind }) => kind !== 'citation') : [];
}

/** The statement's key terms, then the option. */
export function withContext(option: string, statementTerms: readonly Term[]): string {
  const beside = cutAround(option, 0, MOST_OPTION_CHARACTERS).replace(/[.;]$/, '');
  const terms = chooseKeyTerms(statementTerms, { beside, most: MOST_CONTEXT_TERMS });
  return `${joinWords(terms)} ${beside}`.trim();
}
