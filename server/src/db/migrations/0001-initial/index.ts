import type { DatabaseLocation } from '../../../settings';
import { accountTables } from './accountTables';
import { contentTables } from './contentTables';
import { postgresTriggers, sqliteTriggers } from './triggers';
import { POSTGRES_WORDS, SQLITE_WORDS } from './words';

export function initialSchema(kind: DatabaseLocation['kind']): string[] {
  const [words, triggers] =
    kind === 'sqlite' ? [SQLITE_WORDS, sqliteTriggers] : [POSTGRES_WORDS, postgresTriggers];
  return [...contentTables(words), ...accountTables(words), ...triggers];
}
