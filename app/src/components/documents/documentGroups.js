import { OWNER_LABELS, ownerName, ownerOf } from '#rules/documents';
import { groupBy } from '#rules/objects';
import { compareNames } from '#rules/sorting';
import { standingThenNewest } from '../../store/offlineDocuments';

// Every trip adds paperwork, which would bury the licenses and insurance if it stood among them.
export const GROUP_LABELS = { ...OWNER_LABELS, trip: 'Trip paperwork' };

/** Each group's `{ id, heading }`, then its documents: papers by owner, and trips' paperwork newest first. */
export function groupedRows(documents, fleet, onlyGroup) {
  const nameOf = (document) => (document.trip_id ? '' : ownerName(document.owner_type, ownerOf(document, fleet)));
  const inOrder = (left, right) => compareNames(nameOf(left), nameOf(right)) || standingThenNewest(left, right);
  const groups = groupBy(documents, ({ trip_id, owner_type }) => (trip_id ? 'trip' : owner_type));
  return Object.entries(GROUP_LABELS)
    .filter(([group]) => groups.has(group) && (onlyGroup ?? group) === group)
    .flatMap(([group, heading]) => [{ id: group, heading }, ...groups.get(group).sort(inOrder)]);
}
