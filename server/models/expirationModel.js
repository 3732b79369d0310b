import sql from 'sql-template-tag';
import { TRIP_DRIVER } from './documentModel.js';

const byId = (rows) => sql`(SELECT coalesce(json_object_agg(id, record), '{}') FROM (${rows}) AS record)`;

/** The records that `listExpirations` reads, each kind by id. */
export const findDatedRecords = (db) =>
  db.one(sql`SELECT
    ${byId(sql`SELECT id, full_name, active, cdl_expiry, medical_expiry FROM members WHERE company_id = current_company()`)} AS members,
    ${byId(sql`SELECT * FROM trucks WHERE company_id = current_company()`)} AS trucks,
    ${byId(sql`SELECT * FROM trailers WHERE company_id = current_company()`)} AS trailers,
    ${byId(sql`
      SELECT id, owner_type, owner_id, doc_type, expiry, uploaded_by, ${TRIP_DRIVER} AS trip_driver_id
      FROM documents WHERE company_id = current_company() AND expiry IS NOT NULL`)} AS documents`);
