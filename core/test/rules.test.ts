import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  accuracyOf,
  dropHalfSurrogates,
  fold,
  isExternalChannelUrl,
  messageInputSchema,
  problemOf,
  searchTemplateHost,
  signUpSchema,
  wordFilterInputSchema,
} from '../src';

const seeded = { seed: 1, numRuns: 500 };
const problems = (result) => result.error.issues.map(problemOf);

describe('folding', () => {
  it.each([
    ['ÁGUA', 'agua'],
    ['CO₂', 'co2'],
    [' ciclo \n de\tKrebs ', 'ciclo de krebs'],
    ['Na⁺ 50% A_B_', 'na+ 50% a_b_'],
  ])('reads %j as %j', (text, folded) => expect(fold(text)).toBe(folded));

  it('changes nothing the second time, and ignores how accents are encoded', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(fold(fold(text))).toBe(fold(text));
        expect(fold(text.normalize('NFD'))).toBe(fold(text));
      }),
      seeded,
    );
  });

  it('drops half a surrogate pair and keeps whole ones', () => {
    expect(dropHalfSurrogates('a\ud83d 𝛼 \ude00')).toBe('a 𝛼 ');
  });
});

describe('accuracy', () => {
  it('has no value without answers', () => expect(accuracyOf(0, 0)).toBeNull());

  it('rounds half up, as whole-number arithmetic does', () => {
    expect(accuracyOf(23, 80)).toBe(28.8);
    fc.assert(
      fc.property(fc.nat(5000), fc.integer({ min: 1, max: 5000 }), (correct, wrong) => {
        const answered = BigInt(correct + wrong);
        const tenths = (BigInt(correct) * 2000n + answered) / (2n * answered);
        expect(accuracyOf(correct, correct + wrong)).toBe(Number(tenths) / 10);
      }),
      seeded,
    );
  });
});

describe('text fields', () => {
  const message = (body) =>
    messageInputSchema.safeParse({ id: crypto.randomUUID(), category: 'talk', body });

  it('count code points after trimming', () => {
    expect(message(` ${'𝛼'.repeat(2000)} `).success).toBe(true);
    expect(problems(message('𝛼'.repeat(2001)))).toEqual([{ code: 'too_long', max: 2000 }]);
    expect(problems(message('   olá!!      '))).toEqual([{ code: 'too_short', min: 10 }]);
  });

  it.each(['long enough \0', 'long enough \ud83d'])('refuse %j', (body) => {
    expect(problems(message(body))).toEqual([{ code: 'invalid_text' }]);
  });

  it('lower-case an e-mail and leave a password as typed', () => {
    expect(
      signUpSchema.parse({ email: ' Ana@Example.com', password: ' a b c d ', displayName: 'Ana' }),
    ).toEqual({ email: 'ana@example.com', password: ' a b c d ', displayName: 'Ana' });
  });
});

describe('word filters', () => {
  const parse = (terms) => wordFilterInputSchema.safeParse({ name: 'Ecologia', terms });
  const numbered = (count) => Array.from({ length: count }, (_, index) => `termo ${index}`);

  it('drop duplicates before applying the limit', () => {
    expect(parse([' Água ', 'AGUA', 'bioma']).data.terms).toEqual(['Água', 'bioma']);
    expect(parse([...numbered(30), 'TERMO 3']).data.terms).toHaveLength(30);
  });

  it('say by how many the limit is passed', () => {
    expect(problems(parse(numbered(34)))).toEqual([{ code: 'too_many_terms', max: 30, excess: 4 }]);
  });

  it('refuse an empty list, and a term that folds to nothing', () => {
    expect(problems(parse([]))).toEqual([{ code: 'no_terms' }]);
    expect(problems(parse(['\u0301\u0301']))).toEqual([{ code: 'invalid_text' }]);
  });
});

describe('addresses', () => {
  it.each([
    ['https://www.example.com/search?q={query}', 'www.example.com'],
    ['https://Example.org?q={query}&hl=pt', 'example.org'],
    ['http://example.com/?q={query}', null],
    ['https://example.com/', null],
    ['https://example.com/?a={query}&b={query}', null],
    ['https://{query}.example.com/', null],
    ['https://example.com{query}', null],
    ['https://example.com@example.org/{query}', null],
  ])('finds the host of %s', (template, host) => expect(searchTemplateHost(template)).toBe(host));

  it('opens only https, mailto and whatsapp channels', () => {
    const allowed = ['https://example.com/a', 'mailto:a@example.com', 'whatsapp://send?phone=1'];
    const refused = ['', 'http://example.com', 'javascript:alert(1)', ' https://example.com'];
    expect([...allowed, ...refused].filter(isExternalChannelUrl)).toEqual(allowed);
  });
});
