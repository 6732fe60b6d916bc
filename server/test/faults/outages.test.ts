import { once } from 'node:events';
import { connect as connectSocket, createServer } from 'node:net';

import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { withDatabase } from '../../src/db/open';
import { HOUR_MS } from '../../src/time';
import { apiOn, seededDatabase, setClock, startApi } from '../support/api';
import { idsOf, outcomeOf } from '../support/client';
import { startCluster } from '../support/cluster';
import { hasPostgres, onEachDatabase } from '../support/databases';
import { seed } from '../support/seed';
import { retrying, SOAK } from './soak';

const QUIET = { logLevel: 'silent' };

onEachDatabase('a console that holds the write lock', (kind) => {
  test('gives writers 503 and lets readers through, until it lets go', async () => {
    const { db: editor, location } = await seededDatabase(kind);
    const ana = await (await apiOn(location, QUIET)).signUp();
    const transaction = await editor.startTransaction().execute();
    await transaction.updateTable('users').set({ display_name: 'Ana Maria' }).execute();
    // The next request is due to note the session's use, which is a write too.
    setClock(Date.now() + 2 * HOUR_MS);

    const finished = [];
    const note = async (name, request) => finished.push(`${name} ${outcomeOf(await request)}`);
    await Promise.all([
      note('write', ana.send('PUT', '/favorites/1')),
      note('read', ana.send('GET', '/questions')),
    ]).finally(() => transaction.rollback().execute());
    expect(finished).toEqual(['read 200', 'write 503 unavailable']);
    await ana.must('PUT', '/favorites/1');
  });
});

test('a full disk gives 503 and grades nothing, and Finish works once there is room', async () => {
  const { ana, db } = await startApi('sqlite', QUIET);
  const mocks = [];
  while (mocks.length < 5) mocks.push(await ana.start('mock', { count: 45 }));
  // SQLite fails at this limit with the same error as on a full disk.
  const limitPages = (pages) => sql`pragma max_page_count = ${sql.lit(pages)}`.execute(db);
  await limitPages(1);

  const outcomes = [];
  for (const { id } of mocks)
    outcomes.push(outcomeOf(await ana.send('POST', `/attempts/${id}/finish`)));
  expect(new Set(outcomes.filter((outcome) => outcome !== '200'))).toEqual(
    new Set(['503 unavailable']),
  );
  const answered = async () => (await ana.get('/reports')).overall.answered;
  expect(await answered()).toBe(45 * outcomes.filter((outcome) => outcome === '200').length);

  await limitPages(1e6);
  for (const mock of mocks) await ana.finish(mock);
  expect(await answered()).toBe(45 * 5);
});

onEachDatabase('a Finish that fails at its last step', (kind) => {
  const SABOTAGE = {
    sqlite: `create trigger broken before update of finished_at on attempts
      begin select raise(abort, 'broken'); end`,
    postgres: 'alter table attempts add constraint broken check (finished_at is null)',
  };

  test('grades nothing', async () => {
    const { ana, type } = await startApi(kind, QUIET);
    const mock = await ana.start('mock');
    type(SABOTAGE[kind]);
    expect((await ana.send('POST', `/attempts/${mock.id}/finish`)).status).toBe(500);
    expect(await ana.get('/summary')).toMatchObject({ solved: 0, mistakes: 0 });
  });
});

describe.skipIf(!hasPostgres)('PostgreSQL', () => {
  test('that crashes gives 503, and service returns with it', async () => {
    const cluster = await startCluster();
    onTestFinished(cluster.remove);
    const location = { kind: 'postgres', url: `${cluster.url}postgres` };
    await withDatabase(location, seed);
    const api = await apiOn(location, QUIET);
    const ana = await api.signUp();
    const practice = await ana.start('practice');

    const crashing = cluster.crash();
    const saved = [];
    for (let reply = { status: 200 }; reply.status !== 503;) {
      const id = String((saved.length % 45) + 1);
      reply = await ana.answer(practice, id, 'A');
      expect([200, 503]).toContain(reply.status);
      if (reply.status === 200) saved.push(id);
    }
    await crashing;
    expect(outcomeOf(await ana.send('GET', '/health'))).toBe('503 unavailable');
    expect(outcomeOf(await ana.send('GET', '/account'))).toBe('503 unavailable');

    await cluster.start();
    expect((await retrying(api.transport)({ url: '/health' })).status).toBe(200);
    expect(idsOf(await ana.getAll('/mistakes'))).toEqual(expect.arrayContaining(saved));
    await ana.finish(practice);
  });

  // It takes the several seconds of the timeouts, so only the long form runs it.
  test.runIf(SOAK)(
    'that goes silent gives 503, and its dead connections are replaced',
    async () => {
      const url = new URL((await seededDatabase('postgres')).location.url);
      const postgresPort = Number(url.port);
      const sockets = [];
      let silent = false;
      const relay = createServer((client) => {
        const server = connectSocket(postgresPort, '127.0.0.1');
        for (const socket of [client, server]) sockets.push(socket.on('error', () => {}));
        if (!silent) client.pipe(server).pipe(client);
      });
      await once(relay.listen(0, '127.0.0.1'), 'listening');
      onTestFinished(() => relay.close() && sockets.forEach((socket) => socket.destroy()));
      url.port = relay.address().port;
      const ana = await (await apiOn({ kind: 'postgres', url: url.href }, QUIET)).signUp();

      silent = true;
      for (const socket of sockets) socket.unpipe();
      const stars = Array.from({ length: 12 }, () => ana.send('PUT', '/favorites/1'));
      for (const reply of await Promise.all(stars))
        expect(outcomeOf(reply)).toBe('503 unavailable');
      silent = false;
      await ana.must('PUT', '/favorites/1');
    },
  );
});
