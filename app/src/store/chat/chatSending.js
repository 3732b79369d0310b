import { isWorthRetrying } from '#rules/protocol';
import { catchUp } from './threadSync';

const ROUTES = { 'message.send': '/messages', 'message.read': '/messages/read' };

/** Some networks block sockets. A message must not then hold up the stop taps queued behind it, so it goes by HTTP. */
function ask({ socket, api }, type, data) {
  return socket.ask(type, data).catch((error) => {
    if (error.code !== 'unreachable') throw error;
    return api.post(ROUTES[type], data);
  });
}

const unlessFinal = (error) => (isWorthRetrying(error.status) ? Promise.reject(error) : undefined);

/** Resolves once the message is in its thread, so that it is on screen from "Sending…" to sent without a break. */
export async function deliverMessage(workspace, client_id, fields) {
  const message = await ask(workspace, 'message.send', { ...fields, client_id });
  const upToMessage = { id: message.conversation_id, message_count: message.seq, last_message: message };
  // The message is stored, even if its sender has since lost the conversation.
  await catchUp(workspace, upToMessage).catch(unlessFinal);
}

async function sendReadMark(workspace, mark) {
  const { cache, platform } = workspace;
  const request = async () => {
    const frame = { client_id: platform.newId(), conversation_id: mark.id, sent_at: mark.sent_at };
    const { client_id, ...conversation } = await ask(workspace, 'message.read', frame);
    return conversation;
  };
  await workspace.save('conversations', request).catch(unlessFinal);
  if (cache.get('readMarks')[mark.id] === mark) cache.remove('readMarks', [mark.id]);
}

export const sendReadMarks = (workspace) =>
  Promise.all(Object.values(workspace.cache.get('readMarks')).map((mark) => sendReadMark(workspace, mark)));

/** Reading is not work that can be lost or refused, so it waits outside the outbox: one mark for each conversation. */
export function markRead(workspace, id, { seq, sent_at }) {
  workspace.cache.put('readMarks', [{ id, version: seq, sent_at }]);
  // A mark that cannot be sent now is sent by the next sync.
  return sendReadMark(workspace, workspace.cache.get('readMarks')[id]).catch(() => {});
}

/** A conversation's unread count, less what has been read on this device and not yet reported. */
export const unreadOf = ({ unread = 0, message_count }, mark) =>
  Math.max(0, Math.min(unread, message_count - (mark?.version ?? 0)));
