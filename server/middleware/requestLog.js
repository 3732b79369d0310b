/** Logs the path alone: query strings and bodies hold tokens and people's text. */
export const requestLog = (logger) => (request, response, next) => {
  const { method, path } = request;
  const start = performance.now();
  response.once('finish', () => {
    logger.info({ method, path, status: response.statusCode, ms: Math.round(performance.now() - start) });
  });
  next();
};
