import { InputRefusal } from './Refusal.js';

const withoutOwnMessage = { error: () => 'invalid_input' };

/** The clean values, or a refusal that names the first field at fault. */
export function readInput(schema, input) {
  const { data, error } = schema.safeParse(input, withoutOwnMessage);
  if (!error) return data;
  const [{ message: code, path }] = error.issues;
  throw new InputRefusal(code, { field: path.join('.') });
}
