import { MAX_WORD_FILTERS } from '@exams/core';
import { expect, test } from 'vitest';

import { startApi } from '../support/api';
import { outcomeOf } from '../support/client';
import { onEachDatabase } from '../support/databases';

const named = (name) => ({ name, terms: ['bioma'] });

onEachDatabase('word filters', (kind) => {
  test('are added, edited and deleted', async () => {
    const { ana } = await startApi(kind);
    const input = { name: ' Ecologia ', terms: [' água', 'AGUA', 'bioma'] };
    const added = await ana.must('POST', '/word-filters', input);
    expect(added).toMatchObject({ name: 'Ecologia', terms: ['água', 'bioma'] });
    const url = `/word-filters/${added.id}`;
    const edited = await ana.must('PUT', url, named('ECOLOGIA'));
    expect(edited).toMatchObject({ ...named('ECOLOGIA'), createdAt: added.createdAt });
    expect(await ana.get('/word-filters')).toEqual([edited]);
    await ana.must('DELETE', url);
    expect(await ana.get('/word-filters')).toEqual([]);
    expect((await ana.send('GET', `/questions?wordFilterId=${added.id}`)).status).toBe(404);
  });

  test('have names that differ within an account, beyond case and accents', async () => {
    const { ana, signUp } = await startApi(kind);
    await ana.must('POST', '/word-filters', named('Genética'));
    const { id } = await ana.must('POST', '/word-filters', named('Outro'));
    const replies = [
      await ana.send('POST', '/word-filters', named('GENETICA')),
      await ana.send('PUT', `/word-filters/${id}`, named('genetica')),
      await (await signUp()).send('POST', '/word-filters', named('Genética')),
    ];
    expect(replies.map(outcomeOf)).toEqual(['409 name_taken name', '409 name_taken name', '201']);
  });

  test('are refused by field when out of range, and past the cap', async () => {
    const { ana } = await startApi(kind);
    const add = async (input) => outcomeOf(await ana.send('POST', '/word-filters', input));
    const manyTerms = Array.from({ length: 31 }, (_, index) => `termo ${index}`);
    expect(await add(named('x'.repeat(61)))).toBe('422 invalid name');
    for (const terms of [[], ['a'], ['x'.repeat(51)], manyTerms]) {
      expect(await add({ name: 'Eco', terms })).toBe('422 invalid terms');
    }
    for (let index = 0; index < MAX_WORD_FILTERS; index += 1) {
      expect(await add(named(`Filtro ${index}`))).toBe('201');
    }
    expect(await add(named('Mais um'))).toBe('422 word_filter_limit');
  });
});
