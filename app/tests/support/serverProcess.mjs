import { startTestServer } from '../../../server/tests/support/testServer.js';

const server = await startTestServer();
process.once('disconnect', server.stop);
process.send(server.url);
