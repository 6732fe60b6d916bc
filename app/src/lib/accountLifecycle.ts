import type { Session } from '@exams/core';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { useAccount } from '../stores/account';
import { loadAccountStores, wipeAccountStores } from '../stores/accountStore';
import { useMarks } from '../stores/marks';
import { closeOutbox, eraseOutbox, openOutbox, readOutbox } from '../stores/outbox';
import { leaveSitting } from '../stores/sitting';
import { hideToast } from '../stores/toast';
import { onSessionExpiry, request } from './http';
import { onRemovedByOtherTab } from './otherTabs';
import { queryCache } from './queryCache';

const SESSION_KEY = 'session';

async function enter(session: Session): Promise<void> {
  const accountId = session.profile.id;
  const [unsent] = await Promise.all([readOutbox(accountId), loadAccountStores(accountId)]);
  // In one step, so that a queue can only ever be sent under its own account's token.
  useAccount.setState({ session });
  openOutbox(accountId, unsent);
}

async function leave({ keepUnsent }: { keepUnsent: boolean }): Promise<void> {
  const accountId = useAccount.getState().session?.profile.id;
  if (!accountId) return;
  closeOutbox();
  useAccount.setState({ session: null });
  useMarks.setState(useMarks.getInitialState());
  queryCache.clear();
  hideToast();
  await Promise.all([
    AsyncStorage.removeItem(SESSION_KEY),
    wipeAccountStores(accountId),
    keepUnsent || eraseOutbox(accountId),
  ]);
}

export async function openSession(session: Session): Promise<void> {
  await AsyncStorage.setItem(SESSION_KEY, JSON.stringify(session));
  await enter(session);
}

export async function restoreSession(): Promise<void> {
  const stored = await AsyncStorage.getItem(SESSION_KEY);
  if (stored) await enter(JSON.parse(stored) as Session);
}

export function signOut(): Promise<void> {
  // The device forgets the token whether or not the server hears of it.
  request('POST', '/auth/sign-out').catch(() => {});
  return leave({ keepUnsent: false });
}

export async function deleteAccount(): Promise<void> {
  await request('DELETE', '/account');
  await leave({ keepUnsent: false });
}

function expire(): void {
  leaveSitting();
  void leave({ keepUnsent: true });
}

onSessionExpiry(expire);

onRemovedByOtherTab((key) => {
  if (key === SESSION_KEY) void leave({ keepUnsent: true });
});
