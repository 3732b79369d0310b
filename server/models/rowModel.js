import pg from 'pg';
import sql, { empty, join, raw } from 'sql-template-tag';
import { pageOf, readCursor } from '../utils/paging.js';
import { idAmong } from './idAmong.js';

// What the tables of company records have in common: `company_id`, `id` and `version`.

const identifier = (name) => raw(pg.escapeIdentifier(name));
const definedColumns = (values) => Object.keys(values).filter((column) => values[column] !== undefined);
const columnList = (columns) => join(columns.map(identifier));

/** Inserts rows that share their columns, in one statement. */
export async function insertRows(db, table, rows, { skipExisting = false } = {}) {
  if (rows.length === 0) return [];
  const columns = columnList(definedColumns(rows[0]));
  return db.many(sql`
    INSERT INTO ${identifier(table)} (${columns})
    SELECT ${columns} FROM jsonb_populate_recordset(NULL::${identifier(table)}, ${JSON.stringify(rows)})
    ${skipExisting ? sql`ON CONFLICT (company_id, id) DO NOTHING` : empty}
    RETURNING *`);
}

/** The new row, or null if one with its id exists already. */
export async function insertRow(db, table, values) {
  const [row] = await insertRows(db, table, [values], { skipExisting: true });
  return row ?? null;
}

/** Sets the given columns and moves the row to its next version. */
export function updateRow(db, table, id, changes) {
  const assignments = definedColumns(changes).map((column) => sql`${identifier(column)} = given.${identifier(column)}`);
  return db.one(sql`
    UPDATE ${identifier(table)} AS stored SET ${join([...assignments, sql`version = stored.version + 1`])}
    FROM jsonb_populate_record(NULL::${identifier(table)}, ${JSON.stringify(changes)}) AS given
    WHERE stored.company_id = current_company() AND stored.id = ${id}
    RETURNING stored.*`);
}

/** With `lock`, other transactions that want to change the row wait for this one. */
export const findRow = (db, table, id, { lock = false } = {}) =>
  db.one(sql`
    SELECT * FROM ${identifier(table)} WHERE company_id = current_company() AND id = ${id}
    ${lock ? sql`FOR NO KEY UPDATE` : empty}`);

export const findRows = (db, table, ids) =>
  db.many(sql`SELECT * FROM ${identifier(table)} WHERE company_id = current_company() AND ${idAmong(ids)}`);

/** `AND` before each condition that applies. */
export const andAll = (conditions) => join([empty, ...conditions.filter(Boolean)], ' AND ');

export async function listRows(db, table, { orderBy, after, limit }) {
  const cursor = readCursor(after, 2);
  const order = columnList([orderBy, 'id']);
  const rows = await db.many(sql`
    SELECT * FROM ${identifier(table)}
    WHERE company_id = current_company() ${andAll([cursor && sql`(${order}) > (${join(cursor)})`])}
    ORDER BY ${order} LIMIT ${limit + 1}`);
  return pageOf(rows, limit, (row) => [row[orderBy], row.id]);
}
