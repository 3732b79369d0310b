import { useCachedRecord } from '../../store/recordHooks';

/** The records to choose from, with the chosen one even if it has since been retired or removed. */
export function useWithChosen(records, collection, chosenId) {
  const chosen = useCachedRecord(collection, chosenId);
  return chosen && !records.includes(chosen) ? [...records, chosen] : records;
}
