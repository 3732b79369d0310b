import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import pino from 'pino';
import { loadSecret } from './config/secret.js';
import { createApp } from './createApp.js';
import { claimSignInMode } from './models/signInModel.js';
import { openDatabase } from './services/database/openDatabase.js';
import { createCodeMailer } from './services/mail/codeMailer.js';
import { createTokenService } from './services/signIn/tokenService.js';
import { attachSocketServer } from './socketServer.js';

/** Accounts made under the stand-in code prove nothing, and real ones must never open to it. */
async function checkSignInMode(database, standIn) {
  const stored = await database.transaction((db) => claimSignInMode(db, standIn));
  if (stored === standIn) return;
  throw new Error(
    `This database was created ${stored ? 'with' : 'without'} SIGNIN_STAND_IN, and only starts that way.`,
  );
}

/** Resolves to `{ url, services, stop }` once the server is listening. */
export async function launchServer(settings, logger = pino({ level: settings.logLevel, base: null })) {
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
      mailCode: createCodeMailer(settings),
    };
    const httpServer = createServer(createApp(services));
    const closeSockets = await attachSocketServer(httpServer, services);
    await once(httpServer.listen(settings.port, settings.host), 'listening');

    async function stop() {
      await Promise.all([once(httpServer.close(), 'close'), closeSockets()]);
      await database.close();
    }
    const host = settings.host.includes(':') ? `[${settings.host}]` : settings.host;
    return { url: `http://${host}:${httpServer.address().port}`, services, stop };
  } catch (error) {
    await database.close();
    throw error;
  }
}
