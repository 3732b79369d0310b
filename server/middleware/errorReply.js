import { asRefusal } from '../utils/asRefusal.js';

export const errorReply = (logger) => (error, _request, response, next) => {
  if (response.headersSent) return next(error);
  const refusal = asRefusal(error, logger);
  response.status(refusal.status).json({ error: refusal });
};
