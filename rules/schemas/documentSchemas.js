import * as z from 'zod';
import { DOCUMENT_LABELS, OWNER_LABELS } from '../documents.js';
import { LIMITS } from '../limits.js';
import { createFields, day, editFields, oneOf, optional, pageFields, queryFlag, uuid } from './fields.js';

export const storageKey = uuid('This is not the key of an uploaded file.');

const ownerType = oneOf(Object.keys(OWNER_LABELS));

const storageKeys = z
  .array(storageKey, 'Add at least one page.')
  .min(1, 'Add at least one page.')
  .max(LIMITS.pagesPerDocument, `A document is limited to ${LIMITS.pagesPerDocument} pages.`);

const documentDetailsSchema = z.object({
  doc_type: oneOf(Object.keys(DOCUMENT_LABELS)),
  owner_type: ownerType,
  owner_id: optional(uuid('Choose whose document this is.')),
  expiry: optional(day),
});

export const newDocumentSchema = documentDetailsSchema.extend({
  ...createFields,
  trip_id: optional(uuid()),
  storage_keys: storageKeys,
});

/** The form may wait in the outbox, so it settles now what the server would otherwise refuse later. */
export const documentFormSchema = documentDetailsSchema
  .extend({ doc_type: oneOf(Object.keys(DOCUMENT_LABELS), 'Choose a type.'), storage_keys: storageKeys })
  .refine(({ owner_type, owner_id }) => owner_type === 'company' || owner_id, {
    path: ['owner_id'],
    error: 'Choose whose document this is.',
    when: () => true,
  });

export const documentEditSchema = documentDetailsSchema
  .partial()
  .extend({ ...editFields, storage_keys: storageKeys.optional() });

export const documentListQuery = z.object({
  ...pageFields,
  owner_type: ownerType.optional(),
  owner_id: uuid().optional(),
  trip_id: uuid().optional(),
  working_set: queryFlag,
});
