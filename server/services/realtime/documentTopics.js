import { documentSeenBy } from '#rules/documents';
import { findDocuments } from '../../models/documentModel.js';

export const documentTopics = { document: { load: findDocuments, seenBy: documentSeenBy } };
