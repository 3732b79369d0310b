import sql, { raw } from 'sql-template-tag';

/** A table of remembered answers, read and written as one object from its `key` column to its `value` column. */
function answerTable(...names) {
  const [table, key, value] = names.map(raw);
  return {
    async recall(db) {
      const rows = await db.many(sql`SELECT ${key}, ${value} FROM ${table} WHERE company_id = current_company()`);
      return Object.fromEntries(rows.map(Object.values));
    },
    remember(db, answers) {
      const rows = Object.entries(answers).map(([about, answer]) => ({ [names[1]]: about, [names[2]]: answer }));
      return db.many(sql`
        INSERT INTO ${table} (${key}, ${value})
        SELECT ${key}, ${value} FROM jsonb_populate_recordset(NULL::${table}, ${JSON.stringify(rows)})
        ON CONFLICT (company_id, ${key}) DO UPDATE SET ${value} = excluded.${value}`);
    },
  };
}

export const layoutAnswers = answerTable('import_layouts', 'layout', 'answers');
export const holderDrivers = answerTable('import_holders', 'holder', 'driver_id');
export const chargedKinds = answerTable('charged_kinds', 'driver_id', 'kinds');
