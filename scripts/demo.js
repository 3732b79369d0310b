// Runs the product on throwaway data, with a sample fleet that is made through the API.
import { launchServer } from '../server/launchServer.js';
import { readSettings } from '../server/config/settings.js';
import { throwawayEnvironment } from '../server/tests/support/testServer.js';
import { fillDemoFleet } from './demo/fillDemoFleet.js';

const { env, discard } = await throwawayEnvironment();
const server = await launchServer(readSettings({ ...env, PORT: process.env.PORT })).catch(async (error) => {
  await discard();
  console.error(`The demo could not start: ${error.message}`);
  process.exit(1);
});
for (const signal of ['SIGINT', 'SIGTERM'])
  process.on(signal, () =>
    server
      .stop()
      .then(discard)
      .then(() => process.exit()),
  );

console.log('Making a sample fleet…');
const { admin, dispatcher, drivers } = await fillDemoFleet(server.url);
const line = (role, { email, member }) => `  ${email.padEnd(24)}${member.full_name}, ${role}`;

console.log(`
The demo is at ${server.url.replace('127.0.0.1', 'localhost')}. Sign in with the code 123456 as:

${[line('owner and admin', admin), line('dispatcher', dispatcher), ...drivers.map((driver) => line('driver', driver))].join('\n')}

Any other address starts a company of its own. Nothing is kept when you stop.`);
