import pino from 'pino';

// Errors from pg and axios carry the query's values or the whole request, cards included.
const withoutPayloads = ({ name, code, stack }) => ({ name, code, stack });

/** Writes ten times a second, and at exit, instead of once for each request. */
export function batchedOutput() {
  return pino.destination({ sync: false, minLength: 8192, periodicFlush: 100 });
}

export function createLogger({ level = 'info', destination } = {}) {
  return pino({ level, serializers: { err: withoutPayloads } }, destination);
}
