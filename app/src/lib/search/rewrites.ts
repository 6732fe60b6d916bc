import { fieldOf, pickedDraft, writtenDraft, type Draft } from './draft';
import { exactRunOf } from './exact';
import { chooseKeyTerms } from './keyTerms';
import { withContext } from './optionContext';
import type { SearchPlan } from './plan';
import { questionOf } from './question';
import { itemLabelOf, splitSentences } from './sentences';
import { rankTerms } from './termRanking';
import { joinWords, splitWords, type Word } from './words';

export interface Rewrite {
  kind: 'context' | 'question' | 'terms' | 'exact';
  draft: Draft;
}

/** How many terms stand in for an option that has no words of its own. */
const MOST_POINTED_TERMS = 5;

/** Key terms come as picked words, so that a tap can then add or remove one. */
function pickAmong(words: readonly Word[], terms: readonly Word[], from: number): Draft {
  const starts = new Set(terms.map((term) => term.start));
  return pickedDraft(
    words.flatMap((word, index) => (index >= from && starts.has(word.start) ? [index] : [])),
  );
}

/** Drops the rewrites that are empty, or that only repeat the pre-fill or one another. */
function keepChanges(rewrites: readonly Rewrite[], { prefill, words }: SearchPlan): Rewrite[] {
  const gistOf = (field: string) => joinWords(splitWords(field));
  const seen = new Set(['', gistOf(prefill.text)]);
  return rewrites.filter(({ kind, draft }) => {
    const field = fieldOf(draft, words);
    if (kind === 'exact') return field !== '' && field !== prefill.text;
    const isNew = !seen.has(gistOf(field));
    seen.add(gistOf(field));
    return isNew;
  });
}

export function findRewrites(plan: SearchPlan): Rewrite[] {
  const { subject, pointedAt, words, ownWordCount } = plan;
  const keywords = subject.kind === 'plain' ? [] : subject.keywords;
  const offset = subject.kind === 'statement' ? subject.offset : undefined;
  // "Certo" says nothing itself, so its rewrites work on the text that it stands for.
  const isPointer = pointedAt.length > 0;
  const sentences = isPointer ? pointedAt : splitSentences(subject.text);
  const ranked = rankTerms(sentences, keywords);

  const rewrites: Rewrite[] = [];
  if (subject.kind === 'option') {
    const said = isPointer
      ? joinWords(chooseKeyTerms(ranked, { most: MOST_POINTED_TERMS }))
      : subject.text;
    // The items that an option leaves out are no context for it.
    const around = splitSentences(subject.statement).filter(
      (sentence) => !(isPointer && itemLabelOf(sentence)),
    );
    const text = withContext(said, rankTerms(around, keywords));
    rewrites.push({ kind: 'context', draft: writtenDraft(text) });
  }
  if (subject.kind === 'statement') {
    rewrites.push({ kind: 'question', draft: writtenDraft(questionOf(sentences, ranked)) });
  }
  rewrites.push(
    {
      kind: 'terms',
      draft: pickAmong(words, chooseKeyTerms(ranked), isPointer ? ownWordCount : 0),
    },
    { kind: 'exact', draft: writtenDraft(exactRunOf(sentences, offset)) },
  );
  return keepChanges(rewrites, plan);
}
