import { isDeepStrictEqual } from 'node:util';
import { canWait } from '#rules/items';
import { indexById, omit, pick } from '#rules/objects';
import { BLANK_ITEM } from '#rules/settlementDraft';
import { deleteItems } from '../../models/itemModel.js';
import { insertRows, updateRow } from '../../models/rowModel.js';
import { moveItems, moveTrips } from '../../models/settlementLineModel.js';
import { deleteSettlement } from '../../models/settlementModel.js';

const NO_LINES = { trips: [], items: [] };
const ITEM_FIELDS = ['id', 'kind', 'amount', 'date', 'source', ...Object.keys(BLANK_ITEM)];

const ownColumns = (settlement) => omit(settlement, ['items', 'counted_on', 'version']);

function missingFrom(others, lines) {
  const byId = indexById(others);
  return lines.filter((line) => !isDeepStrictEqual(line, byId[line.id]));
}

/** Moves lines in and out of any number of settlements, in a fixed number of statements. */
async function storeLines(db, changes) {
  const [tripMoves, itemMoves, deletedIds, inserted] = [[], [], [], []];
  for (const { id, driver_id, before, after } of changes) {
    for (const trip of missingFrom(after.trips, before.trips)) tripMoves.push({ id: trip.id, settlement_id: null });
    for (const trip of missingFrom(before.trips, after.trips)) tripMoves.push({ id: trip.id, settlement_id: id });
    for (const item of missingFrom(after.items, before.items)) {
      if (canWait(item)) itemMoves.push({ id: item.id, settlement_id: null });
      else deletedIds.push(item.id);
    }
    for (const item of missingFrom(before.items, after.items)) {
      if (canWait(item)) itemMoves.push({ id: item.id, settlement_id: id });
      else inserted.push({ ...pick(item, ITEM_FIELDS), driver_id, settlement_id: id });
    }
    db.publish('settlement', id);
    db.publish('ledger', driver_id);
  }
  await moveTrips(db, tripMoves);
  await moveItems(db, itemMoves);
  if (deletedIds.length > 0) await deleteItems(db, deletedIds);
  await insertRows(db, 'items', inserted);
  for (const { id } of tripMoves) db.publish('trip', id);
}

export async function storeDrafts(db, drafts) {
  await insertRows(db, 'settlements', drafts.map(ownColumns));
  await storeLines(
    db,
    drafts.map((after) => ({ ...after, before: NO_LINES, after })),
  );
}

export async function storeChange(db, before, after) {
  await updateRow(db, 'settlements', after.id, ownColumns(after));
  await storeLines(db, [{ ...after, before, after }]);
  return after;
}

export async function discardDraft(db, draft) {
  await storeLines(db, [{ ...draft, before: draft, after: NO_LINES }]);
  await deleteSettlement(db, draft.id);
}
