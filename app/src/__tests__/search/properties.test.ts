import { collapseSpaces, countCodePoints } from '@exams/core';
import fc from 'fast-check';

import { searchAddress } from '../../lib/search/address';
import { splitBlocks } from '../../lib/search/blocks';
import { fieldOf, toggleWord, writtenDraft } from '../../lib/search/draft';
import { planSearch } from '../../lib/search/plan';
import { prefillFor } from '../../lib/search/prefill';
import { findRewrites } from '../../lib/search/rewrites';
import { splitSentences } from '../../lib/search/sentences';
import { splitWords } from '../../lib/search/words';
import { CLOSING, OPENING, REFERENCE } from './texts';

const check = (property) => fc.assert(property, { seed: 2027, numRuns: 200 });
const wordsIn = (text) => text.match(/[^\s|]+/g) ?? [];

const piece = fc.oneof(
  fc.constantFrom(OPENING, CLOSING, REFERENCE, '\n| a | b |\n', '\n| | |\n', 'x'.repeat(320)),
  fc.constantFrom(
    ...'E. coli I. II. art. 225 Fonte: ( ) “ " ? $& {query} 🧬 ____ Certo'.split(' '),
  ),
  fc.constantFrom('\n', 'Disponível em:', '(Adaptado de', '(FULANO, 2010)', 'Aedes aegypti'),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 12 }),
);
const anyText = fc
  .array(piece, { minLength: 1, maxLength: 40, size: 'max' })
  .map((pieces) => pieces.join(' '))
  .filter((text) => wordsIn(text).length > 0);
const anyTap = fc.option(fc.nat(2000), { nil: undefined });

it('pre-fills 1 to 300 characters that survive the address', () => {
  check(
    fc.property(anyText, anyTap, (text, offset) => {
      const filled = prefillFor(text, offset).text;
      const address = searchAddress('https://busca.test/?q={query}', filled);
      expect(countCodePoints(filled)).toBeGreaterThanOrEqual(1);
      expect(countCodePoints(filled)).toBeLessThanOrEqual(300);
      expect(new URL(address).searchParams.get('q')).toBe(filled);
    }),
  );
});

it('splits no word that fits', () => {
  check(
    fc.property(anyText, anyTap, (text, offset) => {
      const known = new Set([...wordsIn(text), 'x'.repeat(300)]);
      const filled = wordsIn(prefillFor(text, offset).text);
      expect(filled.filter((word) => !known.has(word))).toEqual([]);
    }),
  );
});

it('gives every word to exactly one sentence, and to one block', () => {
  check(
    fc.property(anyText, (text) => {
      const drawn = splitBlocks(text).flatMap((block) =>
        block.kind === 'text'
          ? block.runs.map((run) => run.text)
          : block.rows.flatMap((row) => row.cells),
      );
      expect(splitSentences(text).flatMap(({ written }) => wordsIn(written))).toEqual(
        wordsIn(text),
      );
      expect(drawn.flatMap(wordsIn)).toEqual(wordsIn(text));
    }),
  );
});

it('keeps every rewrite within the limit, and Exact an unbroken run', () => {
  check(
    fc.property(anyText, anyText, anyTap, fc.boolean(), (text, statement, offset, isOption) => {
      const kind = isOption ? 'option' : 'statement';
      const plan = planSearch({ kind, text, statement, offset, keywords: ['alga'] });
      for (const rewrite of findRewrites(plan)) {
        const field = fieldOf(rewrite.draft, plan.words);
        expect(searchAddress('https://busca.test/{query}', field)).not.toBeNull();
        if (rewrite.kind !== 'exact') continue;
        const source = collapseSpaces(`${text} ${statement}`.replace(/["“”„«»]/g, ''));
        expect(source).toContain(field.slice(1, -1));
      }
    }),
  );
});

it('never loses typed text to a tap', () => {
  const words = splitWords(OPENING);
  const taps = fc.array(fc.nat(words.length - 1));
  check(
    fc.property(fc.string(), taps, (typed, indexes) => {
      expect(fieldOf(indexes.reduce(toggleWord, writtenDraft(typed)), words)).toContain(
        typed.trim(),
      );
    }),
  );
});
