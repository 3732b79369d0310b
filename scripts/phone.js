// Starts the server where a phone on the same network can reach it, and Expo's dev server for a development build.
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { loadEnvironment, readSettings } from '../server/config/settings.js';
import { launchServer } from '../server/launchServer.js';
import { ROOT, run } from './commands.js';

const network = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);
if (!network) throw new Error('This computer is on no network that a phone could share.');

const server = await launchServer(readSettings({ LOG_LEVEL: 'warn', ...loadEnvironment(), HOST: network.address }));
console.log(`The phone's company server is ${server.url}`);
await run('npx expo start --dev-client', { cwd: path.join(ROOT, 'app'), env: { SERVER_URL: server.url } }).finally(
  server.stop,
);
