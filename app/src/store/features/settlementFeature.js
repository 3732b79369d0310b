import { latestFirst } from '#rules/settlementList';
import { sendFile, UPLOAD_LANE } from '../../services/files/fileTransfer';

const isPaid = ({ status }) => status === 'paid';

export const settlementFeature = {
  collections: {
    settlements: {
      topic: 'settlement',
      path: '/settlements',
      maxBytes: 800_000,
      keepFirst: (left, right) => isPaid(left) - isPaid(right) || latestFirst(left, right),
    },
  },
  outboxKinds: {
    'claim.add': {
      lane: UPLOAD_LANE,
      async send({ payload }, workspace) {
        await sendFile(workspace, payload.receipt_key);
        await workspace.api.post('/claims', payload);
        workspace.refetch('ledger');
      },
    },
  },
};
