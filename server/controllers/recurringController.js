import { randomUUID } from 'node:crypto';
import { LIMITS } from '#rules/limits';
import { dueInstallments } from '#rules/recurring';
import { invalidFields } from '#rules/Refusal';
import { recurringFaults } from '#rules/schemas/itemSchemas';
import { deleteInstallmentsAfter, deleteRecurring, listRecurring } from '../models/recurringModel.js';
import { findRow, insertRow, updateRow } from '../models/rowModel.js';
import { payeeOf } from '../services/settlements/itemChecks.js';
import { takingTurns } from '../services/settlements/takingTurns.js';
import { changedFields, ensureVersion, found } from '../utils/guards.js';
import { listWithinScope } from '../utils/listWithinScope.js';
import { officeDay } from '../utils/officeDay.js';

export const showRecurring = ({ db, member, query }) =>
  listWithinScope(member, query, (scoped) => listRecurring(db, scoped));

function checkRule(rule, now) {
  const faults = recurringFaults(rule);
  if (faults) throw invalidFields(faults);
  if (dueInstallments(rule, officeDay(now)).installments.length > LIMITS.linesPerSettlement / 2) {
    throw invalidFields({ starts_on: 'Check the year: too many installments would be due at once.' });
  }
}

export const createRecurring = takingTurns(async ({ db, body, now }) => {
  const repeated = body.id && (await findRow(db, 'recurring_items', body.id));
  if (repeated) return repeated;
  const driver = await payeeOf(db, body.driver_id);
  if (!driver.active) throw invalidFields({ driver_id: 'This driver has been removed. Add a single item instead.' });
  const rule = { id: randomUUID(), ...body, yielded_count: 0, yielded_total: '0.00' };
  checkRule(rule, now);
  db.publish('ledger', driver.id);
  return insertRow(db, 'recurring_items', rule);
});

/** Installments that the rule has yielded keep their amounts. */
export const changeRecurring = takingTurns(async ({ db, params, now, body: { version, ...changes } }) => {
  const before = found(await findRow(db, 'recurring_items', params.id));
  if (changedFields(before, changes).length === 0) return before;
  ensureVersion(before, version);
  const after = { ...before, ...changes };
  checkRule(after, now);
  const isExtended = before.ends_on && (!after.ends_on || after.ends_on > before.ends_on);
  if (isExtended && !(await findRow(db, 'members', before.driver_id)).active) {
    throw invalidFields({ ends_on: 'This driver has been removed, so this cannot run any longer.' });
  }
  const rule = await updateRow(db, 'recurring_items', before.id, changes);
  db.publish('ledger', before.driver_id);
  return rule;
});

export const removeRecurring = takingTurns(async ({ db, params, now }) => {
  const rule = found(await findRow(db, 'recurring_items', params.id));
  await deleteInstallmentsAfter(db, rule, officeDay(now));
  await deleteRecurring(db, rule.id);
  db.publish('ledger', rule.driver_id);
});
