import { fold, foldLetters, MATCH_ANYWHERE_LENGTH } from '@exams/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { WordIndex } from '../../src/bank/wordIndex';

function matching(documents, terms) {
  const index = new WordIndex();
  for (const fields of documents) index.add(fields);
  return Array.from(index.match(terms), Boolean);
}

test.for([
  ['agua', 'A ÁGUA ferve', true],
  ['co2', 'libera CO₂.', true],
  ['diversidade', 'a biodiversidade', true],
  ['cadeia  alimentar', 'uma cadeia\nalimentar', true],
  ['RNA', 'marque a alternativa', false],
  ['osso', 'um cromossomo', false],
  ['osso', 'dois (ossos)', true],
  ['RNA', 'o mRNA sai', true],
  ['íon', 'o cátion', false],
  ['50%', 'cerca de 50% deles', true],
  ['50%', 'cerca de 150% deles', false],
  ['50%', 'cerca de 50 deles', false],
  ['Na+', 'o íon Na⁺', true],
  ['Na+', 'na célula', false],
  ['A_B_', 'genótipo A_B_', true],
  ['A_B_', 'genótipo AaBb', false],
  ['E. coli', 'em E. coli', true],
  ['°C', 'a 30°C', true],
  ['.*', 'qualquer texto', false],
])('"%s" in "%s": %s', ([term, text, found]) => {
  expect(matching([[text]], [term])).toEqual([found]);
});

test('a term never matches across two fields', () => {
  const fields = ['uma cadeia', 'alimentar'];
  expect(matching([fields], ['cadeia alimentar', 'cadeiaalimentar', 'a al'])).toEqual([false]);
});

/** The rule, by reading every place in the field. */
function appearsIn(field, term) {
  const wanted = fold(term);
  if ([...wanted].length >= MATCH_ANYWHERE_LENGTH || !/^[\p{L}\p{N}]/u.test(wanted)) {
    return fold(field).includes(wanted);
  }
  const starts = /(?<![\p{L}\p{N}])[\p{L}\p{N}]|(?<=\p{Ll})\p{Lu}/gu;
  return [...field.matchAll(starts)].some(({ index }) =>
    foldLetters(field.slice(index)).replace(/ +/g, ' ').startsWith(wanted),
  );
}

test('the index finds exactly what reading every question finds', () => {
  const text = (size) => fc.string({ unit: fc.constantFrom(...'aaábBÃ2₂  -%𐐨'), ...size });
  const documents = fc.array(fc.array(text({ maxLength: 40, size: 'max' }), { maxLength: 3 }));
  const term = text({ minLength: 1, maxLength: 7 }).filter((typed) => fold(typed) !== '');
  fc.assert(
    fc.property(documents, fc.array(term, { minLength: 1, maxLength: 3 }), (bank, terms) => {
      const byReading = bank.map((fields) =>
        fields.some((field) => terms.some((wanted) => appearsIn(field, wanted))),
      );
      expect(matching(bank, terms)).toEqual(byReading);
    }),
    { seed: 7, numRuns: 1500 },
  );
});
