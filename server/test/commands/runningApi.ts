import { apiOn } from '../support/api';
import { freshDatabase } from '../support/databases';

export const ACCOUNT = { email: 'ana@example.org', password: 'senha-longa', displayName: 'Ana' };

/** An API that stays up while a command or a console changes its database, with one account. */
export async function runningApi(kind) {
  const { env, location } = await freshDatabase(kind);
  const { app, db } = await apiOn(location);

  const signUp = await app.inject({ method: 'POST', url: '/auth/sign-up', body: ACCOUNT });
  const headers = { authorization: `Bearer ${signUp.json().token}` };
  return {
    db,
    env,
    location,
    get: async (url) => (await app.inject({ url, headers })).json(),
    post: async (url, body) => (await app.inject({ method: 'POST', url, headers, body })).json(),
  };
}
