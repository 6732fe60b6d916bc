import type { ErrorCode } from '@exams/core';

/** A request that the rules turn down. Thrown inside a transaction, it undoes the transaction. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

/** Another account's row gets this too, so that a reply does not tell that the row exists. */
export function notFound(what: string): Refusal {
  return new Refusal('not_found', `No such ${what}`);
}

export function unauthorized(): Refusal {
  return new Refusal('unauthorized', 'Sign in to continue');
}

export function idTaken(): Refusal {
  return new Refusal('id_taken', 'This id is already in use', 'id');
}
