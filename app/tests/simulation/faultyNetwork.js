import axios from 'axios';

const LOGIN_PAGE = { status: 200, headers: { 'content-type': 'text/html' }, data: '<html>Truck stop Wi-Fi</html>' };
const REQUEST_FAULTS = ['lostRequest', 'lostReply', 'duplicate', 'loginPage', 'killedBeforeReply'];
const FAULT_RATE = 0.2;

const realAdapter = axios.getAdapter('http');
const fail = (code) => Promise.reject(Object.assign(new Error(code), { code }));

/** The real network to the test server, with seeded faults while `isFaulty`. `busy` counts what is in flight. */
export function faultyNetwork(random, onKill) {
  const sockets = new Set();
  const network = {
    isFaulty: false,
    isOffline: false,
    isTokenExpired: false,
    busy: 0,
    adapter,
    openSocket,
    cutSockets,
  };
  const drawFault = (stream, faults) =>
    network.isFaulty && random.next(stream) < FAULT_RATE && random.pick(stream, faults);

  async function forward(config) {
    const headers = axios.AxiosHeaders.from({ ...config.headers.toJSON() });
    if (network.isTokenExpired && headers.has('authorization')) headers.set('authorization', 'Bearer expired');
    network.busy += 1;
    return realAdapter({ ...config, headers }).finally(() => (network.busy -= 1));
  }

  async function adapter(config) {
    const fault = drawFault(config.url.replace(/[0-9a-f-]{36}|\?.*/g, ''), REQUEST_FAULTS);
    if (network.isOffline || fault === 'lostRequest') return fail('ERR_NETWORK');
    if (fault === 'loginPage') return { ...LOGIN_PAGE, config };
    if (fault === 'duplicate') await forward(config);
    const response = await forward(config);
    if (fault === 'lostReply') return fail('ETIMEDOUT');
    if (fault === 'killedBeforeReply' && config.method !== 'get') onKill();
    if (config.url === '/auth/refresh') network.isTokenExpired = false;
    return response;
  }

  function openSocket(url) {
    const real = new WebSocket(network.isOffline || network.isTokenExpired ? `${url}expired` : url);
    let awaited = 0;
    // Once a frame is lost, the connection is dead without either end being told.
    let isSilent = false;
    const awaitReplies = (count) => {
      network.busy += count;
      awaited += count;
    };
    const socket = {
      close: () => real.terminate(),
      send(text) {
        const fault = drawFault('frame', ['lostRequest', 'lostReply', 'duplicate']);
        const copies =
          isSilent || fault === 'lostRequest' || real.readyState !== real.OPEN
            ? []
            : fault === 'duplicate'
              ? [text, text]
              : [text];
        isSilent ||= fault === 'lostRequest' || fault === 'lostReply';
        awaitReplies(copies.length);
        copies.forEach((copy) => real.send(copy));
      },
    };
    awaitReplies(1);
    sockets.add(real);
    real.on('error', () => {});
    real.on('open', () => {
      socket.onopen?.();
      awaitReplies(-1);
    });
    real.on('message', (bytes) => {
      if (!isSilent) socket.onmessage?.({ data: String(bytes) });
      if (/^(pong|message\.(ack|error))$/.test(JSON.parse(bytes).type)) awaitReplies(-1);
    });
    real.on('close', () => {
      sockets.delete(real);
      socket.onclose?.();
      awaitReplies(-awaited);
    });
    return socket;
  }

  function cutSockets() {
    sockets.forEach((socket) => socket.terminate());
  }

  return network;
}
