import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from 'i18next';
import { create } from 'zustand';

import { sendChange, showChange, type Action, type Change } from '../lib/changes';
import { readStored, removeStored } from '../lib/deviceStorage';
import { wordError } from '../lib/errorWording';
import { Refusal } from '../lib/http';
import { onRemovedByOtherTab } from '../lib/otherTabs';
import { attemptKey, queryCache, refreshProgress } from '../lib/queryCache';
import { pause, until } from '../lib/waiting';
import { advanceClockTo, nextSeq } from './clock';
import { useConnection } from './connection';
import { showErrorToast } from './toast';

const RETRY_PAUSE_MS = 2000;

/** The signed-in account's changes that the server has not acknowledged, oldest first. */
export const useOutbox = create<{ owner: string | null; unsent: Change[] }>(() => ({
  owner: null,
  unsent: [],
}));

// One key a change, so that two browser tabs never overwrite each other's queue.
const prefixOf = (owner: string) => `outbox/${owner}/`;
const keyOf = (owner: string, change: Change) => prefixOf(owner) + change.seq;

let sending = false;

function isFinal(error: unknown): boolean {
  return error instanceof Refusal && error.status < 500 && ![401, 408, 429].includes(error.status);
}

function settle(owner: string, change: Change): void {
  useOutbox.setState(({ unsent }) => ({ unsent: unsent.filter((other) => other !== change) }));
  void AsyncStorage.removeItem(keyOf(owner, change));
}

async function sendFirst(): Promise<void> {
  const { owner, unsent } = useOutbox.getState();
  const [change] = unsent;
  if (!owner || !change) return;
  try {
    await sendChange(change);
    settle(owner, change);
  } catch (error) {
    if (isFinal(error)) {
      settle(owner, change);
      showErrorToast(t('errors.notSaved', { reason: wordError(error) }));
      // Screens still show the refused change; the server's version replaces it.
      void queryCache.invalidateQueries();
    } else if (!useConnection.getState().offline) {
      await pause(RETRY_PAUSE_MS);
    }
  }
}

async function sendAll(): Promise<void> {
  if (sending) return;
  sending = true;
  while (useOutbox.getState().unsent.length > 0) {
    await until(useConnection, ({ offline }) => !offline);
    await sendFirst();
  }
  sending = false;
}

/** Shows an action at once, keeps it on the device, and sends it after all earlier ones. */
export function enqueue(action: Action): void {
  const { owner, unsent } = useOutbox.getState();
  if (!owner) return;
  const change = { ...action, seq: nextSeq() };
  useOutbox.setState({ unsent: [...unsent, change] });
  void AsyncStorage.setItem(keyOf(owner, change), JSON.stringify(change));
  showChange(change);
  refreshProgress();
  void sendAll();
}

export function isFinishing({ unsent }: { unsent: Change[] }, attemptId: string): boolean {
  return unsent.some((change) => change.kind === 'finish' && change.attemptId === attemptId);
}

/** Runs a request once the server has all that was done so far. `seq` is when it was asked. */
export async function afterOutbox<Reply>(ask: (seq: number) => Promise<Reply>): Promise<Reply> {
  const seq = nextSeq();
  await until(useOutbox, ({ unsent }) => unsent.every((change) => change.seq > seq));
  return ask(seq);
}

export async function readOutbox(owner: string): Promise<Change[]> {
  return (await readStored<Change>(prefixOf(owner))).sort((a, b) => a.seq - b.seq);
}

export function openOutbox(owner: string, unsent: Change[]): void {
  advanceClockTo(unsent.at(-1)?.seq ?? 0);
  useOutbox.setState({ owner, unsent });
  void sendAll();
}

/** Stops sending. What is stored waits for the same account's next sign-in. */
export function closeOutbox(): void {
  useOutbox.setState({ owner: null, unsent: [] });
}

export function eraseOutbox(owner: string): Promise<void> {
  return removeStored(prefixOf(owner));
}

// What another tab has sent shows here too, so that neither answers what the other has closed.
onRemovedByOtherTab((key, json) => {
  const { owner } = useOutbox.getState();
  if (!owner || !key.startsWith(prefixOf(owner))) return;
  const change = JSON.parse(json) as Change;
  showChange(change);
  refreshProgress();
  if (change.kind === 'finish') {
    void queryCache.invalidateQueries({ queryKey: attemptKey(change.attemptId) });
  }
});
