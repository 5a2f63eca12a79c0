/** Logs the route's pattern and never the address, which can hold a secret or a searched name. */
export function logRequests(logger) {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      const ms = Math.round(performance.now() - startedAt);
      const { method, route } = request;
      logger.info({ method, route: route?.path, status: response.statusCode, ms }, 'request');
    });
    next();
  };
}
