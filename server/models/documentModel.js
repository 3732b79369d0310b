import sql from 'sql-template-tag';
import { pageOf, readCursor } from '../utils/paging.js';
import { idAmong } from './idAmong.js';
import { andAll } from './rowModel.js';

const RECENT_TRIP_DOCUMENTS = 200;

export const TRIP_DRIVER = sql`(SELECT driver_id FROM trips WHERE company_id = documents.company_id AND id = documents.trip_id)`;
const TRIP_REFERENCE = sql`(SELECT reference FROM trips WHERE company_id = documents.company_id AND id = documents.trip_id)`;

const SELECT_DOCUMENTS = sql`
  SELECT documents.*, ${TRIP_DRIVER} AS trip_driver_id, ${TRIP_REFERENCE} AS trip_reference
  FROM documents WHERE company_id = current_company()`;

/** `isOwnDocument` as a condition on one row. */
export const ownedBy = (memberId) =>
  sql`((owner_type = 'driver' AND owner_id = ${memberId}) OR uploaded_by = ${memberId} OR ${TRIP_DRIVER} = ${memberId})`;

/** The same, starting from the member: it reads their documents and not the whole company's. */
const amongOwn = (memberId) => sql`id = ANY (ARRAY(
  SELECT id FROM documents WHERE company_id = current_company()
    AND ((owner_type = 'driver' AND owner_id = ${memberId}) OR uploaded_by = ${memberId})
  UNION
  SELECT documents.id FROM trips JOIN documents ON documents.company_id = trips.company_id AND trip_id = trips.id
  WHERE trips.company_id = current_company() AND driver_id = ${memberId}))`;

/** What a phone keeps: every document that expires or belongs to no trip, and the latest of the trips' paperwork. */
const inWorkingSet = (memberId) => sql`id = ANY (ARRAY(
  SELECT id FROM documents WHERE company_id = current_company() AND (trip_id IS NULL OR expiry IS NOT NULL)
    ${andAll([memberId && ownedBy(memberId)])}
  UNION
  (SELECT id FROM documents WHERE company_id = current_company() AND trip_id IS NOT NULL
     ${andAll([memberId && amongOwn(memberId)])}
   ORDER BY created_at DESC, id DESC LIMIT ${RECENT_TRIP_DOCUMENTS})))`;

export const findDocuments = (db, ids) => db.many(sql`${SELECT_DOCUMENTS} AND ${idAmong(ids)}`);

export const findDocument = async (db, id) => (await findDocuments(db, [id]))[0] ?? null;

export const lockDocument = (db, id) => db.one(sql`${SELECT_DOCUMENTS} AND id = ${id} FOR NO KEY UPDATE`);

/** Newest first. With `member_id`, only that member's own. */
export async function listDocuments(db, { member_id, owner_type, owner_id, trip_id, working_set, after, limit }) {
  const cursor = readCursor(after, 2);
  const filters = andAll([
    working_set && inWorkingSet(member_id),
    member_id && !working_set && (trip_id ? ownedBy(member_id) : amongOwn(member_id)),
    owner_type && sql`owner_type = ${owner_type}`,
    owner_id && sql`owner_id = ${owner_id}`,
    trip_id && sql`trip_id = ${trip_id}`,
    cursor && sql`(created_at, id) < (${cursor[0]}, ${cursor[1]})`,
  ]);
  const rows = await db.many(sql`${SELECT_DOCUMENTS} ${filters} ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`);
  return pageOf(rows, limit, (document) => [document.created_at, document.id]);
}

export const deleteDocumentRow = (db, id) =>
  db.many(sql`DELETE FROM documents WHERE company_id = current_company() AND id = ${id}`);

/** Moves a trip's documents to their next version, since each carries the trip's driver and reference. */
export const touchTripDocuments = (db, tripId) =>
  db.many(sql`
    UPDATE documents SET version = version + 1 WHERE company_id = current_company() AND trip_id = ${tripId} RETURNING id`);
