import { conversationSeenBy, mayRead, withReadState } from '#rules/chat';
import { indexById } from '#rules/objects';
import { findConversations } from '../../models/conversationModel.js';
import { findRows } from '../../models/rowModel.js';

async function loadMessages(db, ids) {
  const messages = await findRows(db, 'messages', ids);
  const conversationIds = messages.map((message) => message.conversation_id);
  const conversations = indexById(await findConversations(db, conversationIds));
  return messages.map((message) => ({ id: message.id, message, conversation: conversations[message.conversation_id] }));
}

const messageSeenBy = (member, { message, conversation }) =>
  mayRead(member, conversation) ? withReadState(conversation, message) : null;

export const chatTopics = {
  conversation: { load: findConversations, seenBy: conversationSeenBy },
  message: { load: loadMessages, seenBy: messageSeenBy, event: 'message.new' },
};
