import { randomUUID } from 'node:crypto';
import { conversationSeenBy, MESSAGES_KEPT, nextSentAt } from '#rules/chat';
import { Refusal } from '#rules/Refusal';

export const DRIVER = { id: 'driver', roles: ['driver'] };

/** The chat side of a server, in memory: a `send` for HTTP, and an `openSocket` whose socket echoes acks. */
export function memoryChatServer() {
  const conversations = new Map();
  const threads = new Map();
  let socket = null;
  let version = 0;

  const emit = (type, data) => socket?.onmessage?.({ data: JSON.stringify({ type, data }) });
  const shown = (id) => conversationSeenBy(DRIVER, conversations.get(id));

  function change(id, changes) {
    conversations.set(id, { ...conversations.get(id), ...changes, version: (version += 1) });
    emit('conversation.updated', shown(id));
  }

  function store(sender_id, { conversation_id: id, ...fields }) {
    if (!conversations.has(id)) throw new Refusal('not_found');
    const repeated = threads.get(id).find(({ client_id }) => client_id === fields.client_id);
    if (repeated) return repeated;
    const sent_at = nextSentAt(conversations.get(id), new Date().toISOString());
    const message = { ...fields, conversation_id: id, sender_id, sent_at, seq: threads.get(id).length + 1 };
    threads.get(id).push(message);
    emit('message.new', message);
    change(id, { message_count: message.seq, active_at: sent_at, last_message: message });
    return message;
  }

  function read({ conversation_id: id, sent_at }) {
    const count = threads.get(id).filter((message) => message.sent_at <= sent_at).length;
    change(id, { readers: { [DRIVER.id]: { through: sent_at, count } } });
    return shown(id);
  }

  const EVENTS = { 'message.send': (data) => store(DRIVER.id, data), 'message.read': read };

  function answerFrame({ type, data }) {
    if (type === 'ping') return emit('pong', {});
    try {
      const reply = EVENTS[type](data);
      emit('message.ack', { ...reply, client_id: data.client_id });
    } catch (error) {
      emit('message.error', { client_id: data.client_id, error, status: error.status });
    }
  }

  function answerRequest({ url, params: { since = '' } = {}, data }) {
    if (url === '/me') return { user: { id: 'user' }, member: DRIVER };
    if (url === '/messages') return EVENTS['message.send'](data);
    if (url === '/messages/read') return read(data);
    if (url === '/conversations') return { items: [...conversations.keys()].map(shown), next: null };
    const thread = threads.get(url.split('/')[2]);
    if (!thread) throw new Refusal('not_found');
    server.threadRequests.push({ url, since });
    return { items: since ? thread.filter(({ sent_at }) => sent_at > since) : thread.slice(-MESSAGES_KEPT) };
  }

  const server = {
    hasSignal: true,
    blocksSockets: false,
    losesNextReply: false,
    threadRequests: [],
    bodiesOf: (id) => threads.get(id).map(({ body }) => body),
    unreadOf: (id) => shown(id).unread,
    say: (id, body) => store('dispatcher', { conversation_id: id, client_id: randomUUID(), body }),

    open(id) {
      const blank = { message_count: 0, last_message: null, readers: {}, active_at: '2026-01-01T00:00:00.000Z' };
      conversations.set(id, { ...blank, id, kind: 'trip', member_ids: [DRIVER.id], version });
      threads.set(id, []);
    },
    takeAway: (id) => conversations.delete(id) && threads.delete(id),

    cut() {
      const line = socket;
      server.hasSignal = false;
      socket = null;
      line?.onclose?.();
    },

    async send(request) {
      if (!server.hasSignal) throw new Refusal('unreachable');
      return { status: 200, headers: {}, data: answerRequest(request) };
    },

    openSocket() {
      const line = {
        close: () => socket === line && (socket = null),
        send(text) {
          if (server.losesNextReply) socket = null;
          answerFrame(JSON.parse(text));
          if (!server.losesNextReply) return;
          server.losesNextReply = server.hasSignal = false;
          line.onclose();
        },
      };
      socket = server.hasSignal && !server.blocksSockets ? line : null;
      Promise.resolve().then(() => {
        if (socket !== line) return line.onclose?.();
        line.onopen();
        server.onSocketOpen?.();
      });
      return line;
    },
  };
  return server;
}
