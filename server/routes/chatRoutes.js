import {
  conversationListQuery,
  messageListQuery,
  newConversationSchema,
  newMessageSchema,
  readMarkSchema,
} from '#rules/schemas/chatSchemas';
import {
  openConversation,
  showConversation,
  showConversations,
  showMessages,
} from '../controllers/conversationController.js';
import { markRead, sendMessage } from '../controllers/messageController.js';

export const chatRoutes = [
  {
    route: 'GET /conversations',
    summary: 'List conversations, latest activity first',
    access: 'member',
    query: conversationListQuery,
    run: showConversations,
  },
  {
    route: 'POST /conversations',
    summary: "Open a direct conversation or a trip's channel",
    access: 'member',
    body: newConversationSchema,
    status: 201,
    run: openConversation,
  },
  { route: 'GET /conversations/:id', summary: 'Get a conversation', access: 'member', run: showConversation },
  {
    route: 'GET /conversations/:id/messages',
    summary: 'List messages, oldest first',
    access: 'member',
    query: messageListQuery,
    run: showMessages,
  },
  {
    route: 'POST /messages',
    event: 'message.send',
    summary: 'Send a message, once for each client_id',
    access: 'member',
    body: newMessageSchema,
    status: 201,
    run: sendMessage,
  },
  {
    route: 'POST /messages/read',
    event: 'message.read',
    summary: 'Mark a conversation read, up to a message or to its end',
    access: 'member',
    body: readMarkSchema,
    run: markRead,
  },
];
