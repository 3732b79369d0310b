const { fork } = require('node:child_process');
const { once } = require('node:events');

/** One real server for all the app's tests, in a process of its own. Its address is TEST_SERVER_URL. */
module.exports = async () => {
  globalThis.testServer = fork(require.resolve('./serverProcess.mjs'));
  [process.env.TEST_SERVER_URL] = await once(globalThis.testServer, 'message');
};
