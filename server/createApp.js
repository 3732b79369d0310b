import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { API_MARK_HEADER } from '#rules/protocol';
import { Refusal } from '#rules/Refusal';
import { apiDocs } from './middleware/apiDocs.js';
import { apiRouter } from './middleware/apiRouter.js';
import { errorReply } from './middleware/errorReply.js';
import { requestLog } from './middleware/requestLog.js';
import { webApp } from './middleware/webApp.js';
import { ROUTE_TABLE } from './routes/routeTable.js';

function pageHeaders({ sentryDsn }) {
  const local = ["'self'", 'blob:', 'data:'];
  const directives = {
    connectSrc: [...local, ...(sentryDsn ? [new URL(sentryDsn).origin] : [])],
    imgSrc: local,
    frameSrc: ["'self'", 'blob:'],
    objectSrc: ['blob:'],
    // An office may reach its server over plain HTTP on its own network.
    upgradeInsecureRequests: null,
  };
  return helmet({ contentSecurityPolicy: { directives } });
}

/** The API serves no pages, so it does without their 700 bytes of headers on every reply to a phone. */
function markApiReply(request, response, next) {
  // `fetch` adds no-cache to a request that has If-None-Match, and Express would then never answer 304.
  delete request.headers['cache-control'];
  response.set({ [API_MARK_HEADER]: '1', 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  next();
}

export function createApp(services) {
  const { settings, logger, database } = services;
  return express()
    .disable('x-powered-by')
    .set('trust proxy', settings.trustedProxies)
    .use(requestLog(logger), compression())
    .use(cors({ origin: settings.allowedOrigins, exposedHeaders: ['ETag', API_MARK_HEADER] }))
    .get('/', (_request, response) => response.redirect('/app/'))
    .use(['/app', '/api-docs'], pageHeaders(settings))
    .use('/app', webApp())
    .use('/api-docs', apiDocs(ROUTE_TABLE))
    .use(markApiReply)
    .get('/health', async (_request, response) => response.json(await database.transaction(() => ({ status: 'ok' }))))
    .use(apiRouter(ROUTE_TABLE, services))
    .use((_request, _response, next) => next(new Refusal('not_found')))
    .use(errorReply(logger));
}
