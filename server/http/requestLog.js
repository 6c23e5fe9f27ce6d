/**
 * Logs one line per response. It holds the route pattern and never the URL,
 * which would reveal what a member reads or searches for.
 */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      logger.info(
        {
          method: request.method,
          route: request.route?.path ?? null,
          status: response.writableEnded ? response.statusCode : null,
          durationMs: Math.round(performance.now() - startTime),
        },
        'request',
      );
    });
    next();
  };
}
