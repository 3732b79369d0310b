import { LIMITS } from '#rules/limits';
import { useServerData } from './serverHooks';

const ITEMS_IN_A_CARD = 8;
const topics = ['ledger'];

/** What a driver's balances depend on. */
export const BALANCE_TOPICS = ['ledger', 'trip', 'member'];

export const useFirstItems = (filters) =>
  useServerData('/items', { params: { ...filters, limit: ITEMS_IN_A_CARD }, topics });

export const useRecurringItems = (driver_id) =>
  useServerData('/recurring-items', { params: { driver_id, limit: LIMITS.recordsPerPage }, topics });

/** One item, as `{ item, error, refetch }`. One that has been deleted is not shown from an earlier fetch. */
export function useItem(id) {
  const { data, error, refetch } = useServerData(id ? `/items/${id}` : null, { topics, gcTime: 0 });
  return { item: error?.status === 404 ? undefined : data, error, refetch };
}
