import { deserialize, serialize } from 'node:v8';
import { groupBy } from '#rules/objects';
import { slicesOf } from '../../utils/slicesOf.js';
import { daysToLookUp, previewImport } from './importPreview.js';
import { readCharges } from './readCharges.js';

// These run in a worker. Whatever grows with the file comes and goes as bytes or JSON text, which the server
// passes on unread: 50,000 rows as objects would hold it for most of a second.

const ITEMS_PER_SLICE = 500;
const ITEM_FIELDS = ['driver_id', 'kind', 'amount', 'date', 'memo'];

export async function readImport({ known, ...file }) {
  const { charges, ...read } = await readCharges(file);
  return { ...read, ...daysToLookUp(charges, known), packedEntries: serialize(charges) };
}

/** What later imports must know of the rows that were charged or left out, as `{ date, charges }` in date order. */
function decidedDays(entries, rows) {
  const decided = [...rows.keys()].filter((at) => rows[at].state === 'new' || rows[at].left_out === 'by_office');
  const byDay = groupBy(decided, (at) => rows[at].date);
  const markOf = (at) => ({ amount: rows[at].amount, traits: entries[at].traits, left_out: rows[at].left_out });
  return [...byDay.keys()].sort().map((date) => ({ date, charges: JSON.stringify(byDay.get(date).map(markOf)) }));
}

/** Giving the unmatched rows to one driver assigns their cards as surely as naming each. */
function assignedHolders(rows, assignments) {
  const byDefault = rows.filter(({ matched_by }) => matched_by === 'default').map((row) => [row.holder, row.driver_id]);
  const assigned = [...byDefault, ...Object.entries(assignments)];
  return Object.fromEntries(assigned.filter(([holder]) => /^(card|name|unit):/.test(holder)));
}

function whatToStore(entries, rows, choices) {
  const fresh = rows.filter(({ state }) => state === 'new');
  return {
    itemSlices: slicesOf(fresh, ITEMS_PER_SLICE).map((slice) => JSON.stringify(slice, ITEM_FIELDS)),
    days: decidedDays(entries, rows),
    holders: assignedHolders(rows, choices.assignments),
  };
}

export function judgeImport({ packedEntries, earlierDays, tripsJson, commit, ...facts }) {
  const entries = deserialize(packedEntries);
  const earlier = earlierDays.flatMap(({ date, charges }) => JSON.parse(charges).map((mark) => ({ date, ...mark })));
  const { rows, ...summary } = previewImport(entries, { ...facts, earlier, trips: JSON.parse(tripsJson) });
  const rowsJson = Buffer.from(JSON.stringify(rows));
  return { summary, rowsJson, toStore: commit && whatToStore(entries, rows, facts.choices) };
}
