import type { Word } from './words';

/** What the field holds: text, followed by the words that are picked. */
export interface Draft {
  text: string;
  /** Indexes into the picker's words, in the order in which the field shows them. */
  picked: readonly number[];
  /** True for the pre-fill, which the first picked word replaces. Any other text is kept. */
  isUntouched: boolean;
}

const NONE: readonly number[] = [];

export const prefilledDraft = (text: string): Draft => ({ text, picked: NONE, isUntouched: true });
export const writtenDraft = (text: string): Draft => ({ text, picked: NONE, isUntouched: false });
export const pickedDraft = (picked: number[]): Draft => ({ text: '', picked, isUntouched: false });

export function toggleWord(draft: Draft, index: number): Draft {
  if (draft.isUntouched) return pickedDraft([index]);
  if (draft.picked.includes(index)) {
    return { ...draft, picked: draft.picked.filter((other) => other !== index) };
  }
  const picked = [...draft.picked, index];
  // Picked words alone keep their reading order; after written text, each tap appends.
  if (draft.text.trim() === '') picked.sort((a, b) => a - b);
  return { ...draft, picked };
}

export function fieldOf({ text, picked }: Draft, words: readonly Word[]): string {
  if (picked.length === 0) return text;
  return [text.trimEnd(), ...picked.map((index) => words[index]?.text)].join(' ').trimStart();
}
