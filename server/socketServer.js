import { STATUS_CODES } from 'node:http';
import pLimit from 'p-limit';
import { WebSocketServer } from 'ws';
import { CLOSE_AND_RESYNC } from '#rules/protocol';
import { Refusal } from '#rules/Refusal';
import { admitCaller, runUseCase } from './middleware/useCaseRunner.js';
import { ROUTE_TABLE } from './routes/routeTable.js';
import { createBroadcaster } from './services/realtime/broadcaster.js';
import { encodeFrame, sendFrames } from './services/realtime/frames.js';
import { asRefusal } from './utils/asRefusal.js';
import { ensure, found } from './utils/guards.js';

const MAX_FRAME_BYTES = 64 * 1024;
const MAX_WAITING_FRAMES = 1000;
const HEARTBEAT_MS = 30_000;
const POLICY_VIOLATION = 1008;
const GOING_AWAY = 1001;

const EVENTS = new Map(ROUTE_TABLE.filter(({ event }) => event).map((entry) => [entry.event, entry]));

function readFrame(bytes) {
  try {
    return JSON.parse(bytes) ?? {};
  } catch (cause) {
    throw new Refusal('invalid_json', { cause });
  }
}

async function answerFrame(services, listener, claims, bytes) {
  const reply = (type, data) => sendFrames(listener, [encodeFrame(type, data)]);
  let client_id;
  try {
    const { type, data } = readFrame(bytes);
    client_id = typeof data?.client_id === 'string' ? data.client_id : undefined;
    await services.allowance.spend(claims);
    if (type === 'ping') return reply('pong', {});
    const result = await runUseCase(services, found(EVENTS.get(type)), claims, () => ({ body: data }));
    if (client_id) reply('message.ack', { ...result, client_id });
  } catch (error) {
    const refusal = asRefusal(error, services.logger);
    reply('message.error', { client_id, error: refusal, status: refusal.status });
  }
}

/** A phone that drives out of range says no goodbye. The pings also keep a proxy from closing a quiet socket. */
function dropWhenSilent(socket) {
  let hasAnswered = true;
  const heartbeat = setInterval(() => {
    if (!hasAnswered) return socket.terminate();
    hasAnswered = false;
    socket.ping();
  }, HEARTBEAT_MS);
  socket.on('pong', () => (hasAnswered = true));
  socket.once('close', () => clearInterval(heartbeat));
}

function serve(services, listener, claims) {
  const { socket } = listener;
  const expiry = setTimeout(() => socket.close(CLOSE_AND_RESYNC), claims.exp * 1000 - Date.now());
  const inTurn = pLimit(1);
  dropWhenSilent(socket);
  socket.once('close', () => clearTimeout(expiry));
  socket.on('error', () => socket.terminate());
  socket.on('message', (bytes) => {
    if (inTurn.pendingCount >= MAX_WAITING_FRAMES) socket.close(POLICY_VIOLATION);
    else inTurn(answerFrame, services, listener, claims, bytes);
  });
}

/** Serves `/ws?token=`. Returns a function that closes every socket. */
export async function attachSocketServer(httpServer, services) {
  const { database, tokens, allowance, logger } = services;
  const sockets = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES, closeTimeout: 2000 });
  const broadcaster = createBroadcaster(services);
  await database.watchChanges(broadcaster);

  httpServer.on('upgrade', async (request, connection, head) => {
    connection.on('error', () => connection.destroy());
    try {
      const [pathname, query] = request.url.split('?');
      ensure(pathname === '/ws', 'not_found');
      const claims = tokens.readAccess(new URLSearchParams(query).get('token'));
      await allowance.spend(claims);
      // Rights that change while they are being read are announced before there is a socket to close.
      let changesBefore, member;
      do {
        changesBefore = broadcaster.accessChanges();
        ({ member } = await database.transaction((db) => admitCaller(db, 'member', claims)));
      } while (changesBefore !== broadcaster.accessChanges());
      sockets.handleUpgrade(request, connection, head, (socket) => {
        const listener = { socket, connection, member, sessionId: claims.sid };
        broadcaster.add(listener);
        serve(services, listener, claims);
      });
    } catch (error) {
      const { status } = asRefusal(error, logger);
      connection.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`, () =>
        connection.destroy(),
      );
    }
  });

  return async () => {
    sockets.close();
    await broadcaster.finish();
    sockets.clients.forEach((socket) => socket.close(GOING_AWAY));
  };
}
