import { expect, test } from 'vitest';

import { bankSourceOf } from '../../src/bank/bankSource';
import { seededDatabase } from '../support/api';
import { onEachDatabase } from '../support/databases';

onEachDatabase('reloading the bank', (kind) => {
  test('happens once for simultaneous callers, and tidies only the edited row', async () => {
    const { db } = await seededDatabase(kind);
    const currentBank = bankSourceOf(db);
    const before = await currentBank();
    expect(await currentBank()).toBe(before);

    await db.updateTable('questions').set({ year: 2001 }).where('id', '=', 7).execute();
    const [after, ...others] = await Promise.all([currentBank(), currentBank(), currentBank()]);
    expect(others.every((bank) => bank === after)).toBe(true);
    expect(after.rows.filter((row) => !before.rows.includes(row))).toMatchObject([
      { id: 7, year: 2001 },
    ]);
  });
});
