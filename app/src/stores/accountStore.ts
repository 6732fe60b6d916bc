import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { removeStored } from '../lib/deviceStorage';

const stores: { load: () => Promise<void> | void; reset: () => void }[] = [];
let owner: string | null = null;

const prefixOf = (accountId: string) => `account/${accountId}/`;

const ownersStorage: StateStorage = {
  getItem: (name) => (owner ? AsyncStorage.getItem(prefixOf(owner) + name) : null),
  setItem: (name, value) => owner && AsyncStorage.setItem(prefixOf(owner) + name, value),
  removeItem: (name) => owner && AsyncStorage.removeItem(prefixOf(owner) + name),
};

/** A store that is kept on the device for the signed-in account, and wiped when it leaves. */
export function createAccountStore<State extends object>(name: string, initial: State) {
  const store = create<State>()(
    persist(() => initial, {
      name,
      storage: createJSONStorage(() => ownersStorage),
      skipHydration: true,
    }),
  );
  stores.push({ load: store.persist.rehydrate, reset: () => store.setState(initial, true) });
  return store;
}

export async function loadAccountStores(accountId: string): Promise<void> {
  owner = accountId;
  await Promise.all(stores.map((store) => store.load()));
}

export async function wipeAccountStores(accountId: string): Promise<void> {
  owner = null;
  stores.forEach((store) => store.reset());
  await removeStored(prefixOf(accountId));
}
