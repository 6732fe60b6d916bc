import { prefillFor } from '../../lib/search/prefill';
import { CLOSING, LONG_STATEMENT, MIDDLE, OPENING, REFERENCE, TABLE_STATEMENT } from './texts';

const tapOn = (text, part) => prefillFor(text, text.indexOf(part));

it('fills in a short text whole, with its spaces collapsed and its symbols intact', () => {
  expect(prefillFor('A bomba de  Na⁺/K⁺\ngasta ATP (β) & água.', 3)).toMatchObject({
    text: 'A bomba de Na⁺/K⁺ gasta ATP (β) & água.',
    isPassage: false,
  });
});

it('counts characters, not UTF-16 units', () => {
  expect(prefillFor('𝛼'.repeat(300)).isPassage).toBe(false);
  expect(prefillFor('𝛼'.repeat(301))).toMatchObject({ text: '𝛼'.repeat(300), isPassage: true });
});

it("leaves out a table's bars", () => {
  expect(prefillFor(TABLE_STATEMENT).text).toContain('Meio Atividade Ácido alta');
});

it('fills in the tapped sentence of a long text', () => {
  expect(tapOn(LONG_STATEMENT, 'caranguejos')).toMatchObject({ text: OPENING, isPassage: true });
  expect(tapOn(LONG_STATEMENT, 'trófico').text).toBe(MIDDLE);
});

it('starts from the closing sentence with no tap position, or on a reference', () => {
  expect(prefillFor(LONG_STATEMENT).text).toBe(CLOSING);
  expect(tapOn(LONG_STATEMENT, 'Revista').text).toBe(CLOSING);
  expect(prefillFor(`${OPENING} ${CLOSING} ${REFERENCE}`).text).toBe(CLOSING);
});

it('grows by whole neighbours up to 32 words', () => {
  const sentences = Array.from(
    { length: 9 },
    (_, index) => `O fungo ${index} ataca folhas, caules, raízes, flores e sementes.`,
  );
  expect(tapOn(sentences.join(' '), 'fungo 4').text).toBe(sentences.slice(3, 6).join(' '));
});

it('steps over a reference to reach what a vague question points back to', () => {
  const question = 'Qual é o nome dado pelos cientistas a esse fenômeno?';
  expect(prefillFor(`${OPENING} ${MIDDLE} ${REFERENCE}\n${question}`).text).toBe(
    `${MIDDLE} ${question}`,
  );
});

it('cuts a sentence over the limit between words, around the tap or else at its end', () => {
  const text = Array.from({ length: 200 }, (_, index) => `termo${index}`).join(' ');
  const around = tapOn(text, 'termo100').text;
  expect(around).toContain('termo90 termo91');
  expect(around).toContain('termo110');
  expect(` ${text} `).toContain(` ${around} `);
  expect(prefillFor(text).text).toMatch(/termo199$/);
});
