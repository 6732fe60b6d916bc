import type { Session } from '@exams/core';
import { create } from 'zustand';

/** Who is signed in. Only `lib/accountLifecycle` changes it. */
export const useAccount = create<{ session: Session | null }>(() => ({ session: null }));
