import { randomUUID } from 'node:crypto';
import { PassThrough } from 'node:stream';

import { expect, test } from 'vitest';

import { startApi } from '../support/api';
import { outcomeOf, PASSWORD } from '../support/client';
import { onEachDatabase } from '../support/databases';

const PRIVATE = 'confidencial';

// Makes the database itself refuse a message, which on PostgreSQL quotes the row.
const SABOTAGE = {
  sqlite: `create trigger broken before insert on messages begin select raise(abort, 'broken'); end`,
  postgres: 'alter table messages add constraint broken check (false) not valid',
};

onEachDatabase('the log', (kind) => {
  test('tells of a failure, and holds no token, password or typed text', async () => {
    const logStream = new PassThrough({ encoding: 'utf8', highWaterMark: 1e6 });
    const { ana, stranger, type } = await startApi(kind, { logLevel: 'info', logStream });
    const send = (extras) =>
      ana.send('POST', '/messages', { id: randomUUID(), category: 'talk', body: PRIVATE }, extras);

    await stranger.send('POST', '/auth/sign-in', { email: ana.email, password: PRIVATE });
    await ana.get(`/questions?q=${PRIVATE}`);
    await ana.send('GET', `/nowhere?q=${PRIVATE}`);
    await ana.send('GET', `/attempts/%zz?q=${PRIVATE}`);
    await send();
    await send({ payload: `{"body": ${PRIVATE}}` });
    type(SABOTAGE[kind]);
    const failed = await send();
    expect(outcomeOf(failed)).toBe('500 internal');
    expect(failed.text).not.toContain('broken');

    const log = logStream.read();
    expect(log).toMatch(/broken.*"url":"\/messages"/);
    for (const secret of [ana.token, ana.email, PASSWORD, PRIVATE])
      expect(log).not.toContain(secret);
  });
});
