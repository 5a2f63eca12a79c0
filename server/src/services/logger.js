import pino from 'pino';

// Errors from pg and axios carry the query's values or the whole request, cards included.
const withoutPayloads = ({ name, code, stack }) => ({ name, code, stack });

export function createLogger({ level = 'info', destination } = {}) {
  return pino({ level, serializers: { err: withoutPayloads } }, destination);
}
