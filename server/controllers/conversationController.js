import { conversationSeenBy, emptyTripChannel, withReadState } from '#rules/chat';
import { invalidFields } from '#rules/Refusal';
import { findConversation, findOrInsertPair, listConversations } from '../models/conversationModel.js';
import { listMessages } from '../models/messageModel.js';
import { findRow } from '../models/rowModel.js';
import { openTripChannel } from '../services/chat/tripChannels.js';
import { found } from '../utils/guards.js';
import { mapPage } from '../utils/paging.js';

async function openDirectConversation(db, member, memberIds) {
  const otherIds = memberIds.filter((id) => id !== member.id);
  const other = otherIds.length === 1 && (await findRow(db, 'members', otherIds[0]));
  if (!other?.active) throw invalidFields({ member_ids: 'Choose one other member of your company.' });
  const { id, is_new } = await findOrInsertPair(db, [member.id, other.id]);
  if (is_new) db.publish('conversation', id);
  return { id };
}

export async function openConversation({ db, member, body: { kind, trip_id, member_ids } }) {
  const opening =
    kind === 'trip' ? openTripChannel(db, member, trip_id) : openDirectConversation(db, member, member_ids);
  return conversationSeenBy(member, await findConversation(db, (await opening).id));
}

export async function showConversations({ db, member, query }) {
  return mapPage(await listConversations(db, member, query), (each) => conversationSeenBy(member, each));
}

export async function showConversation({ db, member, params: { id } }) {
  const conversation = (await findConversation(db, id)) ?? emptyTripChannel(found(await findRow(db, 'trips', id)));
  return found(conversationSeenBy(member, conversation));
}

export async function showMessages({ db, member, params, query }) {
  const conversation = await showConversation({ db, member, params });
  return mapPage(await listMessages(db, conversation.id, query), (message) => withReadState(conversation, message));
}
