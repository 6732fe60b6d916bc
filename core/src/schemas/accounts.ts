import * as z from 'zod';

import { LIMITS } from '../limits';
import { refusing } from '../problems';
import { textProblem, timeSchema, trimmedText, untrimmedText } from './common';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .superRefine(
    refusing(
      (email) =>
        textProblem(email, LIMITS.email) ??
        (z.regexes.email.test(email) ? null : { code: 'invalid_email' }),
    ),
  );

export const signUpSchema = z.object({
  email: emailSchema,
  password: untrimmedText(LIMITS.password),
  displayName: trimmedText(LIMITS.displayName),
});

export const signInSchema = z.object({
  email: emailSchema,
  // A short password is a wrong one, not a malformed request.
  password: untrimmedText({ ...LIMITS.password, min: 1 }),
});

export const profileSchema = z.object({
  id: z.string(),
  /** The account's e-mail address. */
  authSubject: z.string(),
  displayName: z.string(),
  createdAt: timeSchema,
});

export const sessionSchema = z.object({ token: z.string(), profile: profileSchema });

export type SignUp = z.infer<typeof signUpSchema>;
export type SignIn = z.infer<typeof signInSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type Session = z.infer<typeof sessionSchema>;
