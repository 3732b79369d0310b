import { counted } from './counted.js';
import { daysBetween } from './days.js';
import { DOCUMENT_LABELS, documentSeenBy, OWNER_TABLES, ownerName, ownerOf } from './documents.js';
import { isOffice } from './roles.js';
import { compareCodes } from './sorting.js';

const AMBER_DAYS = 30;

/** The dates kept on each kind of record, with the type of document that each belongs to. */
export const DATED_FIELDS = {
  driver: { cdl_expiry: 'cdl', medical_expiry: 'medical' },
  truck: { registration_expiry: 'registration', inspection_expiry: 'inspection' },
  trailer: { registration_expiry: 'registration' },
};

function expiration(source_table, record, field, doc_type, owner) {
  const title = DOCUMENT_LABELS[doc_type];
  return {
    id: `${source_table}:${record.id}:${field}`,
    source_table,
    source_id: record.id,
    label: `${title}, ${owner}`,
    title,
    owner,
    due: record[field],
  };
}

function ofRecords(viewer, fleet) {
  return Object.entries(DATED_FIELDS).flatMap(([ownerType, fields]) => {
    const table = OWNER_TABLES[ownerType];
    return Object.values(fleet[table])
      .filter((record) => record.active && (isOffice(viewer) || (ownerType === 'driver' && record.id === viewer.id)))
      .flatMap((record) =>
        Object.entries(fields)
          .filter(([field]) => record[field])
          .map(([field, type]) => expiration(table, record, field, type, ownerName(ownerType, record))),
      );
  });
}

function ofDocuments(viewer, fleet) {
  return Object.values(fleet.documents).flatMap((document) => {
    const owner = ownerOf(document, fleet);
    if (!document.expiry || owner?.active === false || !documentSeenBy(viewer, document)) return [];
    return expiration('documents', document, 'expiry', document.doc_type, ownerName(document.owner_type, owner));
  });
}

export const soonestFirst = (left, right) => compareCodes(left.due, right.due) || compareCodes(left.id, right.id);

/**
 * Every date that a member should watch, soonest first. `fleet` holds `members`, `trucks`, `trailers` and `documents`,
 * each by id. Removed members and retired equipment are left out, with their documents.
 */
export const listExpirations = (viewer, fleet) =>
  [...ofRecords(viewer, fleet), ...ofDocuments(viewer, fleet)].sort(soonestFirst);

/** A paper is good through the day that it expires on. */
export function expiryStatus(due, today) {
  const days = daysBetween(today, due);
  if (days < 0) return { tone: 'red', text: 'Expired' };
  if (days === 0) return { tone: 'amber', text: 'Due today' };
  if (days > AMBER_DAYS) return { tone: 'green', text: 'Valid' };
  return { tone: 'amber', text: `${counted(days, 'day')} left` };
}
