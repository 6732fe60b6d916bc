import { resetPassword } from '../accounts/accounts';
import { withDatabase } from '../db/open';
import { readSettings } from '../settings';

export async function runResetPassword(email: string): Promise<void> {
  const password = await withDatabase(readSettings().database, (db) => resetPassword(db, email));
  if (password === null) throw new Error(`No account has the e-mail address ${email}.`);
  // Standard output holds the password alone, for a script to take.
  console.error(`Signed out everywhere. Send this password to ${email} and to no other address:`);
  console.log(password);
}
