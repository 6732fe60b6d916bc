import { findPhrases, type Phrase, type Token } from './phrases';
import { COMMONPLACE, NOTATION, SCIENTIFIC } from './science';
import type { Sentence } from './sentences';

export interface Term extends Phrase {
  score: number;
}

/** What each sign adds to a term's score. A word starts at 1 to 1.5, by its length. */
const WEIGHT = {
  scientific: 1.5,
  notation: 2,
  named: 2.5,
  keyword: 2,
  hyphenated: 1,
  perRepeat: 0.9,
  opensText: 1.6,
  inOpening: 0.4,
  beforeClosing: 0.4,
  inClosing: 0.9,
  verb: -2,
  general: -0.8,
  perCommonplaceRepeat: 0.5,
};
/** "Transmitidos", but not "ácidos", "tecido" or "inseticida". */
const PARTICIPLE = /^[^áéíóúâêô]{4,}(?:ad|[^c]id)[oa]s?$/;
/** Endings of abstract nouns and qualities, which belong to no one subject. */
const GENERAL = /(?:[cs]ao|[ae]ncia|dade|mento|agem|[ae]nte|vel|iv[oa]|os[oa]|ior)$/;

/** Words of one family, such as "predação" and "predador", start alike. */
export const familyOf = (key: string) => key.slice(0, Math.max(5, Math.ceil(key.length * 0.6)));

export const isTellingNoun = ({ kind, isVerb }: Token) => kind === 'telling' && !isVerb;

function scoreWord(token: Token, repeats: number): number {
  if (token.kind !== 'telling') return 0;
  if (COMMONPLACE.test(token.key)) return 1 + Math.min(repeats, 3) * WEIGHT.perCommonplaceRepeat;
  const score = 1 + Math.min(token.key.length, 10) / 20 + Math.min(repeats, 3) * WEIGHT.perRepeat;
  if (NOTATION.test(token.text)) return score + WEIGHT.notation;
  if (token.isVerb) return score + WEIGHT.verb;
  if (PARTICIPLE.test(token.text)) return score + WEIGHT.general;
  if (SCIENTIFIC.test(token.key)) return score + WEIGHT.scientific;
  if (token.text.includes('-')) return score + WEIGHT.hyphenated;
  return GENERAL.test(token.key) ? score + WEIGHT.general : score;
}

/** Every phrase of a text that could be searched for, the most telling first. */
export function rankTerms(sentences: readonly Sentence[], keywords: readonly string[]): Term[] {
  const prose = sentences.filter(({ kind }) => kind === 'prose');
  const places = new Map([
    [prose[0], WEIGHT.inOpening],
    [prose[prose.length - 2], WEIGHT.beforeClosing],
    [prose[prose.length - 1], WEIGHT.inClosing],
  ]);
  const found = sentences.flatMap((sentence, index) => {
    const place = places.get(sentence) ?? 0;
    const phrases = findPhrases(sentence, keywords);
    // A text tends to name its subject first.
    const subject = index === 0 && phrases.find(({ tokens }) => tokens.some(isTellingNoun));
    return phrases.map((phrase) => ({
      phrase,
      place: phrase === subject ? WEIGHT.opensText : place,
    }));
  });
  const counts = new Map<string, number>();
  for (const { key } of found.flatMap(({ phrase }) => phrase.tokens)) {
    const family = familyOf(key);
    counts.set(family, (counts.get(family) ?? 0) + 1);
  }

  const scoreOf = ({ tokens, isKeyword, isNamed }: Phrase) => {
    const scores = tokens.map((token) =>
      scoreWord(token, (counts.get(familyOf(token.key)) ?? 1) - 1),
    );
    const best = Math.max(...scores);
    const others = scores.reduce((sum, score) => sum + score, -best);
    return best + others / 4 + (isKeyword ? WEIGHT.keyword : 0) + (isNamed ? WEIGHT.named : 0);
  };
  return found
    .filter(({ phrase }) => scoreOf(phrase) > 0)
    .map(({ phrase, place }) => ({ ...phrase, score: scoreOf(phrase) + place }))
    .sort((a, b) => b.score - a.score);
}
