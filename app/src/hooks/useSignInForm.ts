import { signInSchema, signUpSchema, type Session } from '@exams/core';

import { openSession } from '../lib/accountLifecycle';
import { request } from '../lib/http';
import { useCheckedForm } from './useCheckedForm';

/** One form for both, so that switching between them keeps what was typed. */
export function useSignInForm(action: 'sign-in' | 'sign-up') {
  return useCheckedForm({
    schema: action === 'sign-up' ? signUpSchema : signInSchema,
    initial: { displayName: '', email: '', password: '' },
    send: async (body) => openSession(await request<Session>('POST', `/auth/${action}`, { body })),
  });
}
