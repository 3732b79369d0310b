import { once } from 'node:events';
import WebSocket from 'ws';

async function openSocket(url, token) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws?token=${token}`);
  const frames = [];
  socket.on('message', (bytes) => frames.push(JSON.parse(bytes)));
  const closed = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  return {
    socket,
    frames,
    closed,
    send: (type, data) => socket.send(JSON.stringify({ type, data })),
    /** The data of the first frame, past or future, that has this type and matches. */
    async frame(type, matches = () => true) {
      const find = () => frames.find((frame) => frame.type === type && matches(frame.data));
      while (!find()) await once(socket, 'message');
      return find().data;
    },
  };
}

/** Calls the API as the holder of a token. `get`, `post` and the rest throw the reply's `{ status, code, message, fields }`. */
export function apiClient(url, token) {
  function request(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  const verb = (method) => async (path, body) => {
    const response = await request(method, path, body);
    const reply = response.status === 204 ? undefined : await response.json();
    if (!response.ok) throw Object.assign(new Error(), { status: response.status, ...reply.error });
    return reply;
  };

  return {
    url,
    request,
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
    connect: () => openSocket(url, token),
  };
}
