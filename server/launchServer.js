import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import { createLogger } from './config/logger.js';
import { loadSecret } from './config/secret.js';
import { createApp } from './createApp.js';
import { createUserAllowance } from './middleware/userAllowance.js';
import { claimSignInMode } from './models/signInModel.js';
import { openDatabase } from './services/database/openDatabase.js';
import { startHousekeeping } from './services/housekeeping.js';
import { createCodeMailer } from './services/mail/codeMailer.js';
import { createTokenService } from './services/signIn/tokenService.js';
import { attachSocketServer } from './socketServer.js';

// Longer than a proxy keeps an idle connection, so that it never sends a request down one that is closing.
const KEEP_ALIVE_MS = 125_000;
const DRAIN_MS = 20_000;

/** Accounts made under the stand-in code prove nothing, and real ones must never open to it. */
async function checkSignInMode(database, standIn) {
  const stored = await database.transaction((db) => claimSignInMode(db, standIn));
  if (stored === standIn) return;
  throw new Error(
    `This database was created ${stored ? 'with' : 'without'} SIGNIN_STAND_IN, and only starts that way.`,
  );
}

/** Takes no new connection, and lets the requests under way finish. */
async function drain(httpServer) {
  httpServer.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  const sweep = setInterval(() => httpServer.closeIdleConnections(), 50);
  const deadline = setTimeout(() => httpServer.closeAllConnections(), DRAIN_MS);
  await once(httpServer.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** Resolves to `{ url, services, stop }` once the server is listening. */
export async function launchServer(settings, logger = createLogger(settings)) {
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const secret = await loadSecret(settings.dataDir);
  const database = await openDatabase(settings, logger);
  try {
    await checkSignInMode(database, settings.signInStandIn);
    const services = {
      settings,
      logger,
      secret,
      database,
      tokens: createTokenService(secret),
      allowance: createUserAllowance(settings),
      mailCode: createCodeMailer(settings),
    };
    const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(services));
    const closeSockets = await attachSocketServer(httpServer, services);
    await once(httpServer.listen(settings.port, settings.host), 'listening');
    const stopHousekeeping = startHousekeeping(services);

    async function shutDown() {
      await Promise.all([drain(httpServer), closeSockets(), stopHousekeeping()]);
      services.allowance.close();
      await database.close();
    }
    let stopping;
    const host = settings.host.includes(':') ? `[${settings.host}]` : settings.host;
    return { url: `http://${host}:${httpServer.address().port}`, services, stop: () => (stopping ??= shutDown()) };
  } catch (error) {
    await database.close();
    throw error;
  }
}
