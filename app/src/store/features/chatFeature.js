import { sendFile, UPLOAD_LANE } from '../../services/files/fileTransfer';
import { deliverMessage, sendReadMarks } from '../chat/chatSending';
import { catchUp, latestFirst, receiveMessage, syncThreads } from '../chat/threadSync';

export const chatFeature = {
  collections: {
    conversations: { topic: 'conversation', path: '/conversations', maxBytes: 250_000, keepFirst: latestFirst },
    threads: { maxBytes: 1_050_000, keepFirst: latestFirst },
    readMarks: { maxBytes: 10_000 },
    drafts: { maxBytes: 40_000 },
  },
  outboxKinds: {
    'message.send': { send: ({ id, payload }, workspace) => deliverMessage(workspace, id, payload) },
    'message.attach': {
      lane: UPLOAD_LANE,
      async send({ id, payload }, workspace) {
        await sendFile(workspace, payload.attachment_key);
        await deliverMessage(workspace, id, payload);
      },
    },
  },
  frames: {
    'message.new': (message, workspace) => receiveMessage(workspace, message),
    // If this fails, the next sync or the conversation's own screen tries again.
    'conversation.updated': (conversation, workspace) => catchUp(workspace, conversation).catch(() => {}),
    'conversation.removed': ({ id }, { cache }) => cache.remove('threads', [id]),
  },
  afterSync: [syncThreads, sendReadMarks],
};
