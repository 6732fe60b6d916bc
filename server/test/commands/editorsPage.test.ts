import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { importFiles } from '../../src/import/importFiles';
import { read, saved } from '../import/files';
import { findPostgres } from '../support/cluster';
import { typeInConsole } from '../support/console';
import { onEachDatabase, temporaryFolder } from '../support/databases';
import { runningApi } from './runningApi';

const DOCS = path.join(import.meta.dirname, '../../../docs');
const TEMPLATE = path.join(DOCS, 'questions-template.csv');
const PAGE = readFileSync(path.join(DOCS, 'editing-content.md'), 'utf8');

/** The first block of code under each heading of the page. */
const BLOCKS = new Map(
  PAGE.split(/^#+ /m).map((section) => [
    section.split('\n')[0],
    /```\w+\n(.*?)```/s.exec(section)?.[1],
  ]),
);

const hasSqlite3 = spawnSync('sqlite3', ['-version']).status === 0;

test('the template and the JSON example import', async () => {
  const { questions } = await read(TEMPLATE, saved('example.json', BLOCKS.get('Questions')));
  expect(questions.map(({ options, correctLetter }) => [options.length, correctLetter])).toEqual([
    [5, 'B'],
    [2, 'C'],
    [2, 'A'],
  ]);
});

onEachDatabase("the editor's page", (kind) => {
  test('has SQL whose effect a running API shows', async () => {
    const { db, location, get, post } = await runningApi(kind);
    const used = [];
    const block = (heading) => used.push(heading) && BLOCKS.get(heading);
    const type = (heading) => typeInConsole(location, block(heading));
    const ask = async (heading) => (await sql.raw(block(heading)).execute(db)).rows;
    const practise = () =>
      post('/attempts', {
        id: randomUUID(),
        type: 'practice',
        source: 'filter',
        filter: { mode: 'all' },
      });
    expect(await get('/boards')).toEqual([]);

    type('Add a board');
    type('Add a question');
    expect(await get('/boards')).toMatchObject([{ acronym: 'MODELO', years: [2025] }]);
    expect(await get('/questions/count?q=polinizacao')).toEqual({ count: 1 });
    expect(await ask('Find a question')).toMatchObject([{ id: 1, correct_letter: 'A' }]);

    type('Correct a question');
    expect((await practise()).items).toMatchObject([{ correctLetter: 'B' }]);

    type('Add a notice');
    expect(await get('/notices')).toMatchObject([{ subjects: ['Ecologia', 'Genética'] }]);

    type('Retire a question');
    expect(await get('/questions/count')).toEqual({ count: 0 });

    await post('/board-requests', { id: randomUUID(), boardName: 'Banca Nova' });
    expect(await ask('List open requests')).toMatchObject([{ id: 1, board_name: 'Banca Nova' }]);
    type("Set a request's status");
    expect(await get('/board-requests')).toMatchObject([{ status: 'added' }]);
    expect(await ask('List open requests')).toEqual([]);

    await post('/messages', { id: randomUUID(), category: 'talk', body: 'O gabarito está certo?' });
    expect(await ask('List open messages')).toMatchObject([{ id: 1, email: 'ana@example.org' }]);
    type('Reply to a message');
    expect(await get('/messages')).toMatchObject([
      { status: 'answered', reply: expect.stringContaining('Obrigado') },
    ]);
    expect(await ask('List open messages')).toEqual([]);

    expect(new Set(used).size).toBe(PAGE.match(/```sql/g).length);
  });

  test.skipIf(kind === 'sqlite' && !hasSqlite3)(
    'backs up and restores a live database',
    async () => {
      const { db, env, location, get } = await runningApi(kind);
      const PATH = [findPostgres(), process.env.PATH].filter(Boolean).join(path.delimiter);
      const options = { cwd: temporaryFolder(), env: { ...process.env, ...env, PATH } };
      const name = kind === 'sqlite' ? 'SQLite' : 'PostgreSQL';
      const shell = (step) => execFileSync('sh', ['-c', BLOCKS.get(`${step} ${name}`)], options);

      await importFiles(db, [TEMPLATE]);
      shell('Back up');
      typeInConsole(location, BLOCKS.get('Retire a question'));
      expect(await get('/questions/count')).toEqual({ count: 1 });

      shell('Restore');
      expect(await get('/questions/count')).toEqual({ count: 2 });
      typeInConsole(location, BLOCKS.get('Add a question'));
      expect(await get('/questions/count')).toEqual({ count: 3 });
    },
  );
});
