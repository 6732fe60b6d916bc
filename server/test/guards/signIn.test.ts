import { expect, test } from 'vitest';

import { MINUTE_MS } from '../../src/time';
import { apiOn, setClock, startApi } from '../support/api';
import { outcomeOf, PASSWORD } from '../support/client';
import { onEachDatabase } from '../support/databases';

const [OWNER, STRANGER, PROXY] = ['192.0.2.1', '192.0.2.2', '10.0.0.1'];

/** The addresses only label requests that are handed to the API in this process. */
function signIn(api, { email = 'ana@example.org', password = PASSWORD, from = OWNER, claims }) {
  const origin = { remoteAddress: from, headers: claims && { 'x-forwarded-for': claims } };
  return api.stranger.send('POST', '/auth/sign-in', { email, password }, origin);
}

async function guess(api, times, originOf) {
  const guesses = Array.from({ length: times }, (_, index) =>
    signIn(api, { password: 'a guess', ...originOf(index) }),
  );
  return (await Promise.all(guesses)).filter(({ status }) => status === 401).length;
}

onEachDatabase('sign-in', (kind) => {
  test('allows ten guesses in 15 minutes across servers, and never locks the owner out', async () => {
    const api = await startApi(kind);
    const other = await apiOn(api.location);
    const stranger = { from: STRANGER };
    expect(await guess(api, 6, () => stranger)).toBe(6);
    expect(await guess(other, 14, () => stranger)).toBe(4);
    expect((await signIn(api, { from: OWNER })).status).toBe(200);
    setClock(Date.now() + 14 * MINUTE_MS);
    expect(outcomeOf(await signIn(api, stranger))).toBe('429 too_many_sign_ins');
    setClock(Date.now() + MINUTE_MS);
    expect((await signIn(api, stranger)).status).toBe(200);
  });

  test('treats an unknown e-mail exactly as a wrong password', async () => {
    const api = await startApi(kind);
    const unknown = { email: 'nobody@example.org' };
    const wrong = await signIn(api, { password: 'a guess' });
    expect(outcomeOf(wrong)).toBe('401 wrong_credentials');
    expect(await signIn(api, unknown)).toMatchObject({ status: 401, text: wrong.text });
    expect(await guess(api, 12, () => unknown)).toBe(9);
  });

  test('does not count right passwords', async () => {
    const api = await startApi(kind);
    for (let time = 0; time < 11; time += 1) expect((await signIn(api, {})).status).toBe(200);
  });
});

test.for([
  ['a forwarded address is ignored by default', [], PROXY, 10],
  ['and from a sender that is not listed', [PROXY], STRANGER, 10],
  ['but is believed from a listed proxy', ['10.0.0.0/8'], PROXY, 12],
])('%s', async ([, trustedProxies, from, allowed]) => {
  const api = await startApi('sqlite', { trustedProxies });
  expect(await guess(api, 12, (index) => ({ from, claims: `198.51.100.${index}` }))).toBe(allowed);
});

test('one IPv6 network counts as one address', async () => {
  const api = await startApi('sqlite');
  expect(await guess(api, 12, (index) => ({ from: `2001:db8::${index + 1}` }))).toBe(10);
});

test('requests are limited by account, and sign-ins by address at a tenth of that', async () => {
  const api = await startApi('sqlite', { rateLimitPerMinute: 20 });
  const bia = await api.signUp();
  for (let sent = 0; sent < 20; sent += 1) await api.ana.get('/account');
  const refused = await api.ana.send('GET', '/boards');
  expect(outcomeOf(refused)).toBe('429 rate_limited');
  expect(refused.headers).toHaveProperty('retry-after');
  expect((await bia.send('GET', '/boards')).status).toBe(200);
  expect(outcomeOf(await signIn(api, { from: '127.0.0.1' }))).toBe('429 rate_limited');
  expect((await signIn(api, { from: OWNER })).status).toBe(200);
});
