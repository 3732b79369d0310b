import { invalidFields } from '#rules/Refusal';
import { findRow, insertRow, listRows, updateRow } from '../models/rowModel.js';
import { changedFields, ensureVersion, found } from '../utils/guards.js';

function explainRepeatedUnit(error) {
  throw error.code === '23505' ? invalidFields({ unit: 'That unit number is in use already.' }) : error;
}

/** Trucks and trailers are handled alike. `kind` is `truck` or `trailer`. */
export function equipmentController(kind) {
  const table = `${kind}s`;
  return {
    list: ({ db, query }) => listRows(db, table, { ...query, orderBy: 'unit' }),

    async create({ db, body }) {
      const unit = await insertRow(db, table, body).catch(explainRepeatedUnit);
      if (!unit) return findRow(db, table, body.id);
      db.publish(kind, unit.id);
      return unit;
    },

    async edit({ db, params, body: { version, ...changes } }) {
      const unit = found(await findRow(db, table, params.id, { lock: true }));
      if (changedFields(unit, changes).length === 0) return unit;
      ensureVersion(unit, version);
      db.publish(kind, unit.id);
      return updateRow(db, table, unit.id, changes).catch(explainRepeatedUnit);
    },
  };
}
