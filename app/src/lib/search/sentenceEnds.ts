import { LOWER, startsLower, startsUpper, UPPER } from './letters';
import { isStopWord } from './wordKinds';

/** What numbers an item of a list: `I.`, `2)`, `(iii)`, `b)`. */
const ITEM_LABEL = /^(?:(?:[IVX]{1,4}|\d{1,2})[.)]|\(?(?:[a-e]|[ivx]{1,4}|[IVX]{1,4})\))$/;
/** A stop, and any quotes or brackets that close after it. */
const FINAL_STOP = /[.!?…]["”’»)\]]*$/;
/** Marks that may stand before a word's first letter. */
const OPENING_MARKS = /^["“‘«([]+/;
/** Short forms that lead on to a name or an example. */
const LEADS_ON = /^(?:dra?|sra?|profa?|sta|sto|ex|cf|vs|aprox|var|subsp)\.$/i;
/** Short forms that lead on to a number: `art. 225`, `p. 34`, `12 jun. 2011`. */
const LEADS_TO_NUMBER = new RegExp(
  '(?:^|[-,])(?:arts?|inc|cap|fig|tab|séc|res|dec|págs?|pp?|n[.º°o]{0,2}|v|vol|ed|' +
    'jan|fev|mar|abr|mai|jun|jul|ago|set|out|nov|dez)\\.$',
  'i',
);
const NUMBER = /^(?:\d|[IVXL]+\b)/;
/** Short forms that end a sentence only now and then. */
const MAY_END = /^(?:spp?|al|et|jr|ltda)\.$/i;
/** `J.` or `J.D.`, which is a person's initial in "de J. Watson" but not in "linfócitos T.". */
const INITIALS = new RegExp(`^(?:[${UPPER}]\\.)+$`);
const FIRST_LETTERS = new RegExp(`^[${UPPER}${LOWER}]+(?![.${UPPER}${LOWER}])`);

interface Neighbours {
  /** The word before, or '' at the start of a sentence. */
  previous: string;
  next: string;
}

/** A capitalised "O", "Essa" or "Em" opens a sentence, whatever came before it. */
function opensSentence(word: string): boolean {
  return startsUpper(word) && isStopWord(FIRST_LETTERS.exec(word)?.[0] ?? '');
}

function endsSentence(written: string, { previous, next }: Neighbours): boolean {
  if (previous === '' && ITEM_LABEL.test(written)) return false;
  if (ITEM_LABEL.test(next) && /[:;]$/.test(written)) return true;
  if (!FINAL_STOP.test(written)) return false;

  const word = written.replace(OPENING_MARKS, '');
  const following = next.replace(OPENING_MARKS, '');
  if (LEADS_ON.test(word) || (LEADS_TO_NUMBER.test(word) && NUMBER.test(next))) return false;
  if (startsLower(following)) return ITEM_LABEL.test(next);
  if (MAY_END.test(word)) return opensSentence(following);
  if (!INITIALS.test(word)) return true;
  const namesAKind = startsLower(previous) && !isStopWord(previous) && !INITIALS.test(next);
  return namesAKind || opensSentence(following);
}

/** Where each sentence of one line starts. */
export function findSentenceStarts(line: string): number[] {
  const words = [...line.matchAll(/\S+/g)];
  const starts: number[] = [];
  let previous = '';
  words.forEach(({ 0: word, index }, position) => {
    if (previous === '') starts.push(index);
    const next = words[position + 1]?.[0] ?? '';
    previous = endsSentence(word, { previous, next }) ? '' : word;
  });
  return starts;
}
