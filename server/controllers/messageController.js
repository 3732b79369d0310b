import { conversationSeenBy, mayRead, nextSentAt, readMarkOf, takesPart, withReadState } from '#rules/chat';
import { findConversation, lockConversation } from '../models/conversationModel.js';
import { countUnread, findSentMessage } from '../models/messageModel.js';
import { findRows, insertRow, updateRow } from '../models/rowModel.js';
import { openTripChannel } from '../services/chat/tripChannels.js';
import { attachableFile } from '../services/files/fileAccess.js';
import { ensure } from '../utils/guards.js';

async function ensureMayWrite(db, member, conversation) {
  ensure(mayRead(member, conversation), 'not_found');
  ensure(takesPart(member, conversation), 'not_in_conversation');
  if (conversation.kind === 'trip') return;
  const pair = await findRows(db, 'members', conversation.member_ids);
  ensure(
    pair.every(({ active }) => active),
    'recipient_left',
  );
}

async function attachmentOf(db, member, attachment_key) {
  if (!attachment_key) return {};
  const { mime } = await attachableFile(db, member, attachment_key, 'attachment_key');
  return { attachment_key, attachment_mime: mime };
}

function saveReadMark(db, member, conversation, mark, changes) {
  const readers = { ...conversation.readers, [member.id]: mark };
  db.publish('conversation', conversation.id);
  return updateRow(db, 'conversations', conversation.id, { ...changes, readers });
}

export async function sendMessage({ db, member, body, now }) {
  const { conversation_id, client_id } = body;
  const conversation =
    (await lockConversation(db, conversation_id)) ?? (await openTripChannel(db, member, conversation_id));
  // Before any check of access: a message that was stored is acknowledged, whatever has changed since.
  const repeated = await findSentMessage(db, member.id, client_id);
  if (repeated) return { ...repeated, read_by: [] };
  await ensureMayWrite(db, member, conversation);

  const message = await insertRow(db, 'messages', {
    conversation_id,
    client_id,
    body: body.body,
    ...(await attachmentOf(db, member, body.attachment_key)),
    sender_id: member.id,
    seq: conversation.message_count + 1,
    sent_at: nextSentAt(conversation, now),
  });
  db.publish('message', message.id);
  // Writing reads nothing: a message that was queued offline may land after others that its sender has not seen.
  const { through, count } = readMarkOf(conversation, member.id);
  const progress = { message_count: message.seq, active_at: message.sent_at };
  await saveReadMark(db, member, conversation, { through, count: count + 1 }, progress);
  return withReadState(conversation, message);
}

/** Reading only moves forward, and the office's look at other people's conversation leaves no mark. */
export async function markRead({ db, member, body: { conversation_id, sent_at } }) {
  const conversation = await lockConversation(db, conversation_id);
  ensure(conversation && mayRead(member, conversation), 'not_found');
  const { active_at: latest, message_count } = conversation;
  const through = sent_at && sent_at < latest ? sent_at : latest;

  if (takesPart(member, conversation) && through > (readMarkOf(conversation, member.id).through ?? '')) {
    const count = message_count - (await countUnread(db, conversation_id, member.id, through));
    await saveReadMark(db, member, conversation, { through, count });
  }
  return conversationSeenBy(member, await findConversation(db, conversation_id));
}
