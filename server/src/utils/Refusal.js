/** A "no" that the caller is told in words. Its code is a key of the refusal catalogue. */
export class Refusal extends Error {
  constructor(code, values = {}) {
    super(code);
    this.code = code;
    this.values = values;
  }
}

/** A refusal of one field of the request. */
export class InputRefusal extends Refusal {}

/** Throws what a rule returned, if it refused. */
export function throwIfRefused(refusal) {
  if (refusal) throw new Refusal(refusal.code, refusal.values);
}

export function orNotFound(row) {
  if (!row) throw new Refusal('not_found');
  return row;
}

/** What is someone else's looks exactly like what does not exist. */
export function requireOwner(record, userId) {
  if (record?.userId !== userId) throw new Refusal('not_found');
}
