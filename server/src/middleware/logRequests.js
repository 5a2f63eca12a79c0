import pinoHttp from 'pino-http';

/** Logs no header and no query, which hold tokens and searched names. */
export function logRequests(logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (req) => ({ method: req.method }),
      // A path that matched no route could be a relay's address, which holds its secret.
      res: ({ req, statusCode }) => ({
        path: req.route && req.originalUrl.split('?')[0],
        statusCode,
      }),
    },
  });
}
