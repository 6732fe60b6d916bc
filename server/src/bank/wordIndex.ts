import { countCodePoints, fold, MATCH_ANYWHERE_LENGTH } from '@exams/core';

const WORDS = /[\p{L}\p{N}]+/gu;
const STARTS_WITH_WORD = /^[\p{L}\p{N}]/u;
const ENDS_IN_WORD = /[\p{L}\p{N}]$/u;
const BEFORE_INNER_CAPITAL = /\p{Ll}\p{M}*(?=\p{Lu})/gu;

/** Enough to hold a short term whose accents are written apart. */
const INNER_WORD_LENGTH = 4 * MATCH_ANYWHERE_LENGTH;

interface Word {
  /** With a space on each side, so that a piece can ask for a word's start or end. */
  padded: string;
  slots: number[];
}

/**
 * One folded line for each field; no term holds a line break, so none matches across two. Folding
 * loses the word start in `mRNA`, so what follows such a capital is repeated on a line of its own.
 */
function searchableText(fields: string[]): string {
  const innerWords = fields.flatMap((field) =>
    Array.from(field.matchAll(BEFORE_INNER_CAPITAL), ({ index, 0: { length } }) =>
      field.slice(index + length, index + length + INNER_WORD_LENGTH),
    ),
  );
  return [...fields, ...innerWords].map(fold).join('\n');
}

function trigramsOf(text: string): string[] {
  return Array.from({ length: text.length - 2 }, (_, start) => text.slice(start, start + 3));
}

function startsAWord(text: string, term: string): boolean {
  for (let at = text.indexOf(term); at >= 0; at = text.indexOf(term, at + 1)) {
    if (!ENDS_IN_WORD.test(text.slice(Math.max(0, at - 2), at))) return true;
  }
  return false;
}

function smallest<Item>(items: Item[], sizeOf: (item: Item) => number): Item | undefined {
  return items.toSorted((a, b) => sizeOf(a) - sizeOf(b))[0];
}

/**
 * Finds the documents that hold a term without reading them all: trigrams lead to the distinct
 * words, and each word lists its documents. Documents are only ever added, each in the next slot.
 */
export class WordIndex {
  /** As UTF-8, half the size of a string that has been through Unicode normalisation. */
  readonly #texts: Buffer[] = [];
  readonly #words = new Map<string, Word>();
  readonly #wordsByTrigram = new Map<string, Word[]>();

  get size(): number {
    return this.#texts.length;
  }

  /** Gives the document's slot. */
  add(fields: string[]): number {
    const text = searchableText(fields);
    const slot = this.#texts.push(Buffer.from(text)) - 1;
    for (const spelling of text.match(WORDS) ?? []) {
      const { slots } = this.#words.get(spelling) ?? this.#addWord(spelling);
      if (slots.at(-1) !== slot) slots.push(slot);
    }
    return slot;
  }

  /** Holds 1 at the slot of each document that has any of the terms. */
  match(terms: readonly string[]): Uint8Array {
    const hits = new Uint8Array(this.size);
    for (const term of terms) this.#mark(fold(term), hits);
    return hits;
  }

  #addWord(spelling: string): Word {
    const word = { padded: ` ${spelling} `, slots: [] };
    this.#words.set(spelling, word);
    for (const trigram of new Set(trigramsOf(word.padded))) {
      const words = this.#wordsByTrigram.get(trigram);
      if (words) words.push(word);
      else this.#wordsByTrigram.set(trigram, [word]);
    }
    return word;
  }

  /** The slot lists of the words that hold a piece of three or more characters. */
  #slotListsOf(piece: string): number[][] {
    const wordLists = trigramsOf(piece).map((trigram) => this.#wordsByTrigram.get(trigram) ?? []);
    const words = smallest(wordLists, ({ length }) => length) ?? [];
    return words.filter(({ padded }) => padded.includes(piece)).map(({ slots }) => slots);
  }

  #mark(term: string, hits: Uint8Array): void {
    const anchored = countCodePoints(term) < MATCH_ANYWHERE_LENGTH && STARTS_WITH_WORD.test(term);
    // "cadeia alimentar" needs a word that ends in "cadeia" and one that starts with "alimentar".
    const pieces = Array.from(term.matchAll(WORDS), ({ index, 0: word }) => {
      const start = anchored || index > 0 ? ' ' : '';
      return `${start}${word}${index + word.length < term.length ? ' ' : ''}`;
    }).filter(({ length }) => length >= 3);

    const rarest = smallest(
      pieces.map((piece) => this.#slotListsOf(piece)),
      (lists) => lists.reduce((sum, { length }) => sum + length, 0),
    );
    const isOneWord = pieces[0]?.trim() === term;
    const bytes = Buffer.from(term);
    const holds = (text?: Buffer) =>
      text?.includes(bytes) && (!anchored || startsAWord(text.toString(), term));

    for (const slots of rarest ?? [[...this.#texts.keys()]]) {
      for (const slot of slots) {
        if (isOneWord || (!hits[slot] && holds(this.#texts[slot]))) hits[slot] = 1;
      }
    }
  }
}
