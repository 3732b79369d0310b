import { isOffice } from './roles.js';

export const OWNER_LABELS = { driver: 'Driver', truck: 'Truck', trailer: 'Trailer', company: 'Company safety' };

export const DOCUMENT_LABELS = {
  cdl: 'CDL',
  medical: 'Medical card',
  registration: 'Registration',
  insurance: 'Insurance',
  inspection: 'Inspection',
  ifta: 'IFTA',
  bol: 'Bill of lading',
  pod: 'Proof of delivery',
  other: 'Other document',
};

/** Where the owners of each type are kept. The company, which is one record, has no table here. */
export const OWNER_TABLES = { driver: 'members', truck: 'trucks', trailer: 'trailers' };

/** `fleet` holds `members`, `trucks` and `trailers`, each by id. */
export const ownerOf = ({ owner_type, owner_id }, fleet) => fleet[OWNER_TABLES[owner_type]]?.[owner_id];

export function ownerName(ownerType, owner) {
  if (ownerType === 'company') return 'Company';
  if (!owner) return OWNER_LABELS[ownerType];
  return ownerType === 'driver' ? owner.full_name : `${OWNER_LABELS[ownerType]} ${owner.unit}`;
}

const owns = (member, document) => document.owner_type === 'driver' && document.owner_id === member.id;

/** A member's own documents: those that they own or uploaded, and those attached to their trips. */
export const isOwnDocument = (member, document) =>
  owns(member, document) || document.uploaded_by === member.id || document.trip_driver_id === member.id;

export const documentSeenBy = (member, document) =>
  isOffice(member) || isOwnDocument(member, document) ? document : null;

/** A driver renews their own papers, but cannot change what the office attached to a trip. */
export const mayChangeDocument = (member, document) =>
  isOffice(member) || document.uploaded_by === member.id || (owns(member, document) && !document.trip_id);
