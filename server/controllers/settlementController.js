import { isEscrowRefund } from '#rules/items';
import { indexById, pick } from '#rules/objects';
import { invalidFields } from '#rules/Refusal';
import { PERIOD_ORDER_MESSAGE } from '#rules/schemas/settlementSchemas';
import { revisionChanges } from '#rules/settlementChanges';
import { BLANK_ITEM, chooseLines } from '#rules/settlementDraft';
import { actionFault, isOwnBusiness, withEvent } from '#rules/settlementStatus';
import { findRow } from '../models/rowModel.js';
import { carryIntoNext, createDrafts, ID_MAKERS, saveOpenSettlement } from '../services/settlements/drafting.js';
import { checkTripAndReceipt, ensureEscrowCovers, payeeOf } from '../services/settlements/itemChecks.js';
import { readSettlement, settlementToChange } from '../services/settlements/settlementReader.js';
import { discardDraft } from '../services/settlements/settlementStore.js';
import { takingTurns } from '../services/settlements/takingTurns.js';
import { collectWaiting } from '../services/settlements/waitingLines.js';
import { changedFields, ensure, ensureVersion } from '../utils/guards.js';

async function checkTypedLinks(db, member, lines = []) {
  for (const [index, line] of lines.entries()) await checkTripAndReceipt(db, member, line, `items.${index}.`);
}

async function savedSettlement(db, member, id, typedLines = []) {
  const settlement = await readSettlement(db, member, id);
  if (typedLines.some(isEscrowRefund)) await ensureEscrowCovers(db, settlement.driver_id);
  return settlement;
}

function ensureAllowed(member, settlement, action) {
  const fault = actionFault(member, settlement, action);
  ensure(!fault, fault);
}

export const createSettlement = takingTurns(async (request) => {
  const { db, member, body } = request;
  if (body.id && (await findRow(db, 'settlements', body.id))) return readSettlement(db, member, body.id);
  const driver = await payeeOf(db, body.driver_id);
  await checkTypedLinks(db, member, body.items);
  const waitingFor = await collectWaiting(db, [driver], { until: body.period_end, tripIds: body.trip_ids });
  const [id] = await createDrafts(request, [{ driver, waiting: waitingFor(driver.id), choice: body }]);
  return savedSettlement(db, member, id, body.items);
});

async function applyEdit(db, before, edit) {
  if (edit.driver_id && edit.driver_id !== before.driver_id) {
    throw invalidFields({ driver_id: 'A settlement cannot move to another driver. Start a new one.' });
  }
  const edited = { ...before, ...pick(edit, ['period_start', 'period_end']) };
  if (edited.period_end < edited.period_start) throw invalidFields({ period_end: PERIOD_ORDER_MESSAGE });
  const driver = { id: before.driver_id, full_name: before.driver_name };
  const waitingFor = await collectWaiting(db, [driver], { until: edited.period_end, tripIds: edit.trip_ids ?? [] });
  return chooseLines(edited, waitingFor(driver.id), edit, ID_MAKERS);
}

/** A revision lists what a driver reads. A typed line can also differ in what it links to. */
function hasRelinkedLine(before, after) {
  const stored = indexById(before.items);
  const linksOf = (item) => pick(item, ['date', ...Object.keys(BLANK_ITEM)]);
  return after.items.some((item) => stored[item.id] && changedFields(stored[item.id], linksOf(item)).length > 0);
}

function isRepeatedNote(member, { history }, note) {
  const latest = history.at(-1);
  return latest.member_id === member.id && latest.note === note;
}

function nextRevision(member, settlement) {
  if (settlement.status === 'draft') return settlement;
  const self_issued = isOwnBusiness(member, settlement);
  return { ...settlement, status: 'issued', revision: settlement.revision + 1, self_issued, disputed_line_ids: [] };
}

export const changeSettlement = takingTurns(async (request) => {
  const { db, member, now, params, body } = request;
  const before = await settlementToChange(db, member, params.id);
  ensureAllowed(member, before, 'edit');
  await checkTypedLinks(db, member, body.items);
  const after = await applyEdit(db, before, body);
  const changes = revisionChanges(before, after);
  const isEdited = changes.length > 0 || hasRelinkedLine(before, after);
  const hasNote = body.note && (before.status === 'disputed' || !isRepeatedNote(member, before, body.note));
  if (isEdited || hasNote) {
    ensureVersion(before, body.version);
    const details = { note: body.note, changes: before.status === 'draft' ? undefined : changes };
    const revised = withEvent(nextRevision(member, after), member, now, isEdited ? 'edit' : 'reply', details);
    await saveOpenSettlement(request, before, revised);
  }
  return savedSettlement(db, member, before.id, body.items);
});

export const removeSettlement = takingTurns(async (request) => {
  const { db, member, params } = request;
  const draft = await settlementToChange(db, member, params.id);
  ensureAllowed(member, draft, 'delete');
  await discardDraft(db, draft);
  await carryIntoNext(request, draft.driver_id);
});
