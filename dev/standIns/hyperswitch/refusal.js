export class PeerRefusal extends Error {
  constructor(status, code) {
    super(code);
    this.status = status;
    this.code = code;
  }
}

export function orMissing(record) {
  if (!record) throw new PeerRefusal(404, 'HE_02');
  return record;
}

/** Hyperswitch refuses a field that it does not know, or that has the wrong type. */
export function readBody(schema, body) {
  const { data, error } = schema.safeParse(body);
  if (error) throw new PeerRefusal(400, 'IR_06');
  return data;
}
