import { sendFile, UPLOAD_LANE } from '../../services/files/fileTransfer';
import { localFiles } from '../../services/files/localFiles';
import { cancelAllReminders } from '../../services/reminders/reminderScheduler';
import { dropFiles, dropOldFiles, keepDocumentsOffline, standingThenNewest } from '../offlineDocuments';

// Long enough for the server to join 50 pages.
const JOIN_TIMEOUT = { timeout: 90_000 };

/** A document on its way has `waiting_keys`: its pages, which are still separate files on this device. */
function withWaitingUploads(documents, waiting) {
  return waiting
    .filter(({ kind, payload }) => kind === 'document.add' || (kind === 'document.replace' && documents[payload.id]))
    .reduce((shown, { payload: { storage_keys, ...details }, created_at }) => {
      const content = { storage_key: storage_keys[0], pages: storage_keys.length, waiting_keys: storage_keys };
      return { ...shown, [details.id]: { created_at, ...shown[details.id], ...details, ...content } };
    }, documents);
}

const uploadThen = (request) => ({
  lane: UPLOAD_LANE,
  async send({ payload }, workspace) {
    for (const key of payload.storage_keys) await sendFile(workspace, key);
    await workspace.save('documents', (api) => request(api, payload));
    keepDocumentsOffline(workspace);
  },
  discard: ({ payload }, { prefix }) => localFiles.removeWhere(prefix, (name) => payload.storage_keys.includes(name)),
});

export const documentFeature = {
  collections: {
    documents: {
      topic: 'document',
      path: '/documents',
      maxBytes: 800_000,
      keepFirst: (left, right) => Boolean(right.expiry) - Boolean(left.expiry) || standingThenNewest(left, right),
      overlay: withWaitingUploads,
    },
  },
  outboxKinds: {
    'document.add': uploadThen((api, document) => api.post('/documents', document, JOIN_TIMEOUT)),
    'document.replace': uploadThen((api, { id, ...changes }) => api.patch(`/documents/${id}`, changes, JOIN_TIMEOUT)),
  },
  frames: { 'document.updated': (_document, workspace) => keepDocumentsOffline(workspace) },
  afterSync: [keepDocumentsOffline, (workspace) => dropOldFiles(workspace).catch(() => {})],
  forget: [(user) => dropFiles(user, () => true), localFiles.removeTemporary, cancelAllReminders],
};
