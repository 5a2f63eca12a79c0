// Every row passes through here, and the general libraries for this cost more than the query.
const camelNames = new Map();

function camelCase(name) {
  if (!camelNames.has(name)) {
    camelNames.set(
      name,
      name.replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
    );
  }
  return camelNames.get(name);
}

/** A copy in which each key is in camel case, at every depth. */
export function camelCaseKeys(value) {
  if (value === null || typeof value !== 'object') return value;
  if (Array.isArray(value)) return value.map(camelCaseKeys);
  if (value instanceof Date || Buffer.isBuffer(value)) return value;

  const copy = {};
  for (const key in value) copy[camelCase(key)] = camelCaseKeys(value[key]);
  return copy;
}
