import fc from 'fast-check';
import { expect, test } from 'vitest';

import { startApi } from '../support/api';
import { Candidate, stepArbitrary } from '../support/candidate';
import { onEachDatabase } from '../support/databases';
import { factsOnServer, keyOf } from '../support/model';

onEachDatabase('random study', (kind) => {
  test('leaves the mistakes, favorites and scores that the rules predict', async () => {
    const api = await startApi(kind, { keyOf });
    const steps = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });
    await fc.assert(
      fc.asyncProperty(steps, async (plan) => {
        const candidate = new Candidate(await api.signUp());
        for (const step of plan) await candidate.play(step);
        expect(await factsOnServer(candidate.client)).toEqual(candidate.model.facts());
      }),
      { seed: 2024, numRuns: 15 },
    );
  });
});
