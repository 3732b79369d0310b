import { latestFirst } from '#rules/settlementList';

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
};
