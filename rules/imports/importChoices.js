import { groupBy } from '../objects.js';
import { sumMoney } from '../money.js';

// The office's say over a preview. The app applies it as they tap, and the server again as it saves.

export const NO_CHOICES = {
  assignments: {},
  charged_kinds: {},
  left_out_lines: [],
  left_out_kinds: [],
  left_out_drivers: [],
};

export const lineHolder = (line) => `line:${line}`;

/** Whether the office can still decide a row's fate. */
export const isOpen = (row) => row.state === 'new' || row.state === 'unmatched' || row.left_out !== undefined;

/** A truck changes hands, so an answer about a unit fills its gaps and never overrules the trips. */
function chosenDriver(row, { assignments, driver_id }) {
  const ofHolder = row.driver_id && row.holder.startsWith('unit:') ? undefined : assignments[row.holder];
  const assigned = assignments[lineHolder(row.line)] ?? ofHolder;
  if (assigned) return { driver_id: assigned, matched_by: 'choice', warning: undefined };
  return driver_id && !row.driver_id ? { driver_id, matched_by: 'default' } : null;
}

/** `charged_kinds` holds, by driver id, the kinds that they pay for. A driver who is not in it pays for all. */
export function applyChoices(rows, choices) {
  const leftOutLines = new Set(choices.left_out_lines);

  function fateOf({ line, kind, driver_id, reason }) {
    if (leftOutLines.has(line) || choices.left_out_kinds.includes(kind) || choices.left_out_drivers.includes(driver_id))
      return { state: 'skipped', left_out: 'by_office', reason: 'Left out.' };
    if (!driver_id) return { state: 'unmatched', left_out: undefined, reason };
    if (choices.charged_kinds[driver_id]?.includes(kind) === false)
      return { state: 'skipped', left_out: 'company_pays', reason: 'The company pays this.' };
    return { state: 'new', left_out: undefined, reason: undefined };
  }

  return rows.map((row) => {
    if (!isOpen(row)) return row;
    const assigned = Object.assign({}, row, chosenDriver(row, choices));
    return Object.assign(assigned, fateOf(assigned));
  });
}

const sumOf = (rows) => sumMoney(rows.map((row) => row.amount));
export const tally = (rows) => ({ count: rows.length, amount: sumOf(rows) });

/** `total` is the file's charges; `to_charge`, `duplicate`, `unmatched` and `left_out` add up to it. */
export function importTotals(rows) {
  const fates = groupBy(rows, (row) => (row.left_out ? 'left_out' : row.state));
  const fresh = fates.get('new') ?? [];
  const parts = {
    to_charge: tally(fresh),
    duplicate: tally(fates.get('duplicate') ?? []),
    unmatched: tally(fates.get('unmatched') ?? []),
    left_out: tally(fates.get('left_out') ?? []),
  };
  const drivers = [...groupBy(fresh, (row) => row.driver_id)].map(([driver_id, own]) => {
    const kinds = [...groupBy(own, (row) => row.kind)].map(([kind, ofKind]) => ({ kind, ...tally(ofKind) }));
    return { driver_id, count: own.length, amount: sumOf(kinds), kinds };
  });
  return { total: sumOf(Object.values(parts)), ...parts, drivers };
}

/** Names what a save would charge to whom, so that the server can tell whether it is what the office saw. */
export function chargeStamp({ to_charge, drivers }) {
  const shares = drivers.map(({ driver_id, amount }) => driver_id + amount).sort();
  const checksum = [...shares.join()].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 1_000_000_007, 0);
  return `${to_charge.count}:${to_charge.amount}:${checksum}`;
}
