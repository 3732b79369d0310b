import { oversees } from '#rules/roles';

export const settlementTopics = {
  // Says only that a driver's items, recurring items or balances changed: a pay run would otherwise send thousands.
  ledger: {
    load: (_db, driverIds) => driverIds.map((id) => ({ id })),
    seenBy: (member, ledger) => (oversees(member, ledger.id) ? ledger : null),
  },
};
