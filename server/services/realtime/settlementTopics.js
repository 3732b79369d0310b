import { oversees } from '#rules/roles';
import { settlementSeenBy } from '#rules/settlementStatus';
import { loadSettlements } from '../settlements/settlementReader.js';

export const settlementTopics = {
  settlement: { load: loadSettlements, seenBy: settlementSeenBy },
  // Says only that a driver's items, recurring items or balances changed: a pay run would otherwise send thousands.
  ledger: {
    load: (_db, driverIds) => driverIds.map((id) => ({ id })),
    seenBy: (member, ledger) => (oversees(member, ledger.id) ? ledger : null),
  },
};
