import { collapseSpaces } from '@exams/core';

import { countWords, cutAround, MOST_CHARACTERS, MOST_WORDS } from './fitting';
import { chooseKeyTerms } from './keyTerms';
import { itemLabelOf, searchTextOf, type Sentence } from './sentences';
import type { Term } from './termRanking';
import { hasTellingWord, isStopWord } from './wordKinds';
import { joinWords, splitWords } from './words';

/** The set phrases of exams, as patterns that match whole words in any letter case. */
const BOILERPLATE = new RegExp(
  `(?<=^|\\s)(?:${[
    // "assinale a alternativa que apresenta corretamente"
    '(?:assinale|marque|indique|identifique|escolha|selecione|aponte)(?: a (?:única )?(?:alternativa|opção|afirmativa|afirmação)(?: (?:in)?correta)?(?: que \\S+| sobre| em que)?)?',
    'a alternativa que \\S+|a que (?:o texto se refere|se refere o texto)',
    // "julgue o item a seguir"
    '(?:julgue|analise|avalie|considere) [oa]s? (?:\\S+ )?(?:ite[mn]s?|afirma\\S+|assertivas?)(?: a seguir| abaixo| seguintes?)?(?: sobre)?',
    // "é correto afirmar que", "pode-se concluir que", "conclui-se que"
    '(?:é (?:in)?correto|é possível|pode-se|podemos|permitem?) (?:afirmar|concluir|inferir|dizer)(?: que)?',
    '(?:conclui|infere|verifica|constata|sabe|espera)-se que',
    // "está correto o que se afirma em"
    '(?:está|estão|é|são) corret[oa]s?(?: apenas| somente)?(?: o que se afirma)?',
    // "com base no texto e em seus conhecimentos sobre"
    '(?:com base|baseado|de acordo|considerando|segundo|a partir|levando em conta)(?: \\S+){0,8} (?:texto|informações|conhecimentos)(?: (?:sobre|de|em)(?= ))?',
    // "a doença descrita no texto"
    '(?:descrit|citad|mencionad|relatad)[oa]s?|(?:apresentad|expost)[oa]s? no texto',
    'corretamente|respectivamente|considerando|tendo em vista|sabendo que|no texto|acima(?! d)|a seguir',
    // The blank of a fill-in question, and its number.
    '(?:\\([ivx]+\\) )?_{3,}(?:\\w*_)?',
  ].join('|')})(?=$|[\\s,.:;?])`,
  'gi',
);
/** What a dropped phrase leaves before the subject: "[é correto afirmar] que os corais". */
const LOOSE_START = /^(?:(?:e|que|[oa]s?|uma?|de) )+/;
/** What is kept of a long closing sentence, so that key terms still fit. */
const MOST_ASKED_CHARACTERS = MOST_CHARACTERS - 80;
const MOST_ADDED_TERMS = 5;

/** Drops what a sentence leaves hanging for its options: "… é causada pelo(a)". */
function dropLooseEnd(text: string): string {
  const last = splitWords(text)
    .filter((word) => !isStopWord(word.text))
    .pop();
  return last ? text.slice(0, last.start + last.written.length).replace(/[.,:;]+$/, '') : '';
}

function dropBoilerplate(sentence: string): string {
  const clauses = sentence
    .split(/, /)
    .map((clause) => collapseSpaces(clause.replace(BOILERPLATE, '')));
  // Opening clauses that name nothing only point at the text: "Nesse contexto, …".
  const first = clauses.findIndex(hasTellingWord);
  const kept = first < 0 ? [] : clauses.slice(first);
  const asked = kept.filter((clause) => splitWords(clause).length > 0).join(', ');
  return dropLooseEnd(asked.replace(LOOSE_START, ''));
}

/** The closing sentence or, where that only gives an order, the last one to name a subject. */
function findAsked(sentences: readonly Sentence[]): string {
  for (const sentence of [...sentences].reverse()) {
    if (sentence.kind !== 'prose' || itemLabelOf(sentence)) continue;
    const asked = dropBoilerplate(searchTextOf(sentence));
    if (asked !== '') return asked;
  }
  return '';
}

/** What the statement asks, followed by the key terms that it points back to; '' if nothing. */
export function questionOf(sentences: readonly Sentence[], ranked: readonly Term[]): string {
  const asked = cutAround(findAsked(sentences), Infinity, MOST_ASKED_CHARACTERS);
  if (asked === '') return '';
  const room = Math.floor((MOST_WORDS - countWords(asked)) / 2);
  const most = Math.max(2, Math.min(MOST_ADDED_TERMS, room));
  const terms = chooseKeyTerms(ranked, { beside: asked, most });
  return `${asked} ${joinWords(terms)}`.trim();
}
