import { promisify } from 'node:util';
import express from 'express';
import { LIMITS } from '#rules/limits';
import { FileReply } from '../utils/FileReply.js';
import { ensure } from '../utils/guards.js';
import { JsonReply } from '../utils/JsonReply.js';
import { createUploadTurns } from './uploadTurns.js';
import { runUseCase } from './useCaseRunner.js';

const readJson = express.json({ limit: LIMITS.jsonBytes });

/** A body that went unread would pass for an edit that changes nothing. */
function refuseOtherBodies(request, _response, next) {
  const isUnread = request.is('json') === false && request.get('content-length') !== '0';
  ensure(!isUnread, 'invalid_json', { message: 'Send JSON, with Content-Type: application/json.' });
  next();
}

function sendResult(response, entry, result) {
  if (result === undefined) response.status(204).end();
  else if (result instanceof FileReply) response.attachment(result.filename.replace(/[/\\]/g, '-')).send(result.bytes);
  else if (result instanceof JsonReply) response.type('json').send(result.bytes);
  else response.status(entry.status ?? 200).json(result);
}

export function apiRouter(routeTable, services) {
  async function readToken(request, _response, next) {
    request.claims = services.tokens.readAccess(request.get('authorization')?.replace(/^Bearer /i, ''));
    await services.allowance.spend(request.claims);
    next();
  }

  async function readInput(entry, request, response) {
    if (entry.receive) {
      // A reader would wait for ever on a request that was abandoned before its turn.
      ensure(!request.destroyed, 'invalid_input');
      await promisify(entry.receive)(request, response);
    }
    const { params, query, body, file, ip, protocol, host } = request;
    return { params, query, body, file, ip, origin: services.settings.publicUrl ?? `${protocol}://${host}` };
  }

  const inUploadTurn = createUploadTurns();
  const router = express.Router();
  for (const entry of routeTable) {
    const gate = entry.access === 'public' ? [] : [readToken];
    const parsers = entry.body && !entry.receive ? [refuseOtherBodies, readJson] : [];
    router[entry.method](entry.path, ...gate, ...parsers, async (request, response) => {
      const run = () => runUseCase(services, entry, request.claims, () => readInput(entry, request, response));
      sendResult(response, entry, await (entry.receive ? inUploadTurn(request.claims.sub, run) : run()));
    });
  }
  return router;
}
