import sql from 'sql-template-tag';

/** PostgreSQL plans a query with a short list of ids afresh each time, but keeps the plan of one with a single id. */
export const idAmong = (ids) => (ids.length === 1 ? sql`id = ${ids[0]}` : sql`id = ANY (${ids})`);
