import { promisify } from 'node:util';
import express from 'express';
import { rateLimit } from 'express-rate-limit';
import { LIMITS } from '#rules/limits';
import { Refusal } from '#rules/Refusal';
import { FileReply } from '../utils/FileReply.js';
import { runUseCase } from './useCaseRunner.js';

function sendResult(response, entry, result) {
  if (result === undefined) response.status(204).end();
  else if (result instanceof FileReply) response.attachment(result.filename.replace(/[/\\]/g, '-')).send(result.bytes);
  else response.status(entry.status ?? 200).json(result);
}

export function apiRouter(routeTable, services) {
  const readToken = (request, _response, next) => {
    request.claims = services.tokens.readAccess(request.get('authorization')?.replace(/^Bearer /i, ''));
    next();
  };
  const limitEachUser = rateLimit({
    limit: services.settings.rateLimitPerMinute,
    keyGenerator: (request) => request.claims.sub,
    handler: (_request, _response, next) => next(new Refusal('too_many_requests')),
  });
  const readJson = express.json({ limit: LIMITS.jsonBytes });

  const router = express.Router();
  for (const entry of routeTable) {
    const gate = entry.access === 'public' ? [] : [readToken, limitEachUser];
    router[entry.method](entry.path, ...gate, readJson, async (request, response) => {
      const result = await runUseCase(services, entry, request.claims, async () => {
        if (entry.receive) await promisify(entry.receive)(request, response);
        return request;
      });
      sendResult(response, entry, result);
    });
  }
  return router;
}
