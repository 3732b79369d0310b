import { once } from 'node:events';
import net from 'node:net';

/** A relay in front of the test server that stands for one phone's signal, so that it can really be cut. */
export async function openSignalLink(serverUrl) {
  const connections = new Set();
  let state = 'up';
  let bytesReceived = 0;

  const relay = net.createServer((phone) => {
    if (state === 'cut') return phone.destroy();
    const server = net.connect(new URL(serverUrl).port, '127.0.0.1');
    phone.pipe(server);
    server.on('data', (bytes) => {
      if (state !== 'up') return;
      bytesReceived += bytes.length;
      phone.write(bytes);
    });
    for (const [side, other] of [
      [phone, server],
      [server, phone],
    ]) {
      connections.add(side);
      side.on('error', () => other.destroy());
      side.on('close', () => connections.delete(side) && other.end());
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    state = 'cut';
    connections.forEach((connection) => connection.destroy());
  }

  return {
    url: `http://localhost:${relay.address().port}`,
    cut,
    bytesReceived: () => bytesReceived,
    /** Requests still reach the server, but no reply comes back. Follow it with `cut`. */
    loseReplies: () => (state = 'deaf'),
    restore: () => (state = 'up'),
    close() {
      cut();
      relay.close();
    },
  };
}
