import * as z from 'zod';
import { MESSAGES_KEPT } from '../chat.js';
import { LIMITS } from '../limits.js';
import { storageKey } from './documentSchemas.js';
import { instant, optional, optionalText, pageFields, queryFlag, uuid, wholeNumber } from './fields.js';

const CHOOSE_PERSON = 'Choose one other person.';

const conversationOfKind = z.discriminatedUnion(
  'kind',
  [
    z.object({
      kind: z.literal('direct'),
      member_ids: z.array(uuid(), CHOOSE_PERSON).min(1, CHOOSE_PERSON).max(2, CHOOSE_PERSON),
    }),
    z.object({ kind: z.literal('trip'), trip_id: uuid('Choose a trip.') }),
  ],
  'Choose one of: direct, trip.',
);

const withKind = (body) => ({ kind: body?.trip_id ? 'trip' : 'direct', ...body });

/** `kind` may be left out: the other field tells it. */
export const newConversationSchema = z.preprocess(withKind, conversationOfKind);

export const conversationListQuery = z.object({ ...pageFields, working_set: queryFlag });

export const messageListQuery = z
  .object({
    ...pageFields,
    limit: wholeNumber(1, LIMITS.recordsPerPage).default(MESSAGES_KEPT),
    since: instant.optional(),
    before: instant.optional(),
  })
  .refine(({ since, before }) => !(since && before), { path: ['before'], error: 'Use since or before, not both.' });

export const newMessageSchema = z
  .object({
    client_id: uuid(),
    conversation_id: uuid(),
    body: optionalText(LIMITS.messageCharacters),
    attachment_key: optional(storageKey),
  })
  .refine(({ body, attachment_key }) => body || attachment_key, {
    path: ['body'],
    error: 'Write a message or attach a file.',
  });

export const readMarkSchema = z.object({ conversation_id: uuid(), sent_at: instant.optional() });
