import { MESSAGES_KEPT } from '#rules/chat';
import { catchUpQuery, withNextMessage, withPage } from './messageThread';

// About what fits the threads' storage budget. Conversations beyond it are fetched when they are opened.
const MESSAGES_FETCHED_AHEAD = 5000;

const KEPT_FIELDS = ['seq', 'sender_id', 'client_id', 'sent_at', 'body', 'attachment_key', 'attachment_mime'];

/** Read state is left out too: it changes later, and is worked out from the conversation's `readers`. */
const lean = (message) =>
  Object.fromEntries(KEPT_FIELDS.filter((key) => message[key]).map((key) => [key, message[key]]));

export const latestFirst = (left, right) => Date.parse(right.active_at) - Date.parse(left.active_at);

const threadOf = ({ cache }, id) => cache.get('threads')[id]?.messages ?? [];

function keep(workspace, id, messages) {
  if (messages === threadOf(workspace, id) || messages.length === 0) return;
  const { seq, sent_at } = messages.at(-1);
  workspace.cache.put('threads', [{ id, version: seq, active_at: sent_at, messages: messages.slice(-MESSAGES_KEPT) }]);
}

export function receiveMessage(workspace, message) {
  const id = message.conversation_id;
  keep(workspace, id, withNextMessage(threadOf(workspace, id), lean(message)));
}

export async function fetchMessages({ api }, id, query) {
  return (await api.get(`/conversations/${id}/messages`, query)).items.map(lean);
}

/** Brings a thread up to its conversation. With no more than the latest message missing, that takes no request. */
export async function catchUp(workspace, { id, message_count, last_message }) {
  if (last_message) receiveMessage(workspace, last_message);
  const query = catchUpQuery(threadOf(workspace, id), { message_count });
  if (!query) return;
  const page = await fetchMessages(workspace, id, query);
  keep(workspace, id, withPage(threadOf(workspace, id), page));
}

/** Whether a thread may hold what the server would no longer give: after a reassignment, or a restore from backup. */
function isInDoubt({ messages }, conversation) {
  if (!conversation || messages.at(-1).seq > conversation.message_count) return true;
  const held = messages.find(({ seq }) => seq === conversation.message_count);
  return Boolean(held) && held.client_id !== conversation.last_message.client_id;
}

/** Only the server's answer drops a thread. With no signal, it may be the cached conversation that is behind. */
async function fetchAfresh(workspace, id) {
  const page = await fetchMessages(workspace, id).catch((error) => (error.status === 404 ? [] : Promise.reject(error)));
  workspace.cache.remove('threads', [id]);
  if (workspace.cache.get('conversations')[id]) keep(workspace, id, page);
}

export async function syncThreads(workspace) {
  const conversations = workspace.cache.get('conversations');
  for (const thread of Object.values(workspace.cache.get('threads'))) {
    if (isInDoubt(thread, conversations[thread.id])) await fetchAfresh(workspace, thread.id);
  }

  let room = MESSAGES_FETCHED_AHEAD;
  for (const conversation of Object.values(conversations).sort(latestFirst)) {
    room -= Math.min(conversation.message_count, MESSAGES_KEPT);
    if (room < 0) return;
    await catchUp(workspace, conversation);
  }
}
