import type { AttemptSource, AttemptStart } from '@exams/core';
import { v4 as randomId } from 'uuid';
import { shallow } from 'zustand/shallow';

import { attemptKey, queryCache } from '../lib/queryCache';
import { createAccountStore } from './accountStore';
import { useFilterStore } from './filter';
import { enqueue } from './outbox';

export interface PracticeSitting {
  type: 'practice';
  id: string;
  /** The question on screen, from 0. */
  index: number;
  start: AttemptStart;
  /** Whether the server is known to have drawn the set. */
  drawn: boolean;
  /** Letters chosen but not confirmed, by question. */
  drafts: Record<string, string>;
}

type Sitting = PracticeSitting | { type: 'mock'; id: string; index?: number };

/** The practice or mock on screen, stored so that it reopens after a kill or a reload. */
export const useSitting = createAccountStore<{ sitting: Sitting | null }>('sitting', {
  sitting: null,
});

export const currentSitting = () => useSitting.getState().sitting;

function update(id: string, change: (sitting: Sitting) => Sitting): void {
  const sitting = currentSitting();
  if (sitting?.id === id) useSitting.setState({ sitting: change(sitting) });
}

/** Leaving finishes a practice; a mock stays open in My attempts. */
export function leaveSitting(): void {
  const sitting = currentSitting();
  if (!sitting) return;
  if (sitting.type === 'practice' && sitting.drawn) {
    enqueue({ kind: 'finish', attemptId: sitting.id });
  }
  useSitting.setState({ sitting: null });
  void queryCache.invalidateQueries({ queryKey: attemptKey(sitting.id), refetchType: 'none' });
}

export function beginPractice(source: AttemptSource): void {
  leaveSitting();
  const id = randomId();
  const filter = source === 'filter' ? useFilterStore.getState().filter : undefined;
  const start: AttemptStart = { id, type: 'practice', source, filter };
  useSitting.setState({
    sitting: { type: 'practice', id, index: 0, start, drawn: false, drafts: {} },
  });
}

/** A practice drawn from another filter than the active one is finished, and a new one begun. */
export function followFilter(): void {
  const sitting = currentSitting();
  const drawnFrom = sitting?.type === 'practice' && sitting.start.filter;
  if (drawnFrom && !shallow(drawnFrom, useFilterStore.getState().filter)) beginPractice('filter');
}

export function sitMock(id: string): void {
  if (currentSitting()?.id === id) return;
  leaveSitting();
  useSitting.setState({ sitting: { type: 'mock', id } });
}

export function noteDrawn(id: string): void {
  update(id, (sitting) => ({ ...sitting, drawn: true }));
}

export function moveTo(id: string, index: number): void {
  update(id, (sitting) => ({ ...sitting, index }));
}

export function draftChoice(id: string, questionId: string, letter: string): void {
  update(id, (sitting) =>
    sitting.type === 'practice'
      ? { ...sitting, drafts: { ...sitting.drafts, [questionId]: letter } }
      : sitting,
  );
}
