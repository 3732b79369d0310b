import { groupBy } from '../objects.js';
import { divideMoney, sumMoney } from '../money.js';

// The office's say over a preview. The app applies it as they tap, and the server again as it saves.

export const NO_CHOICES = {
  assignments: {},
  charged_kinds: {},
  left_out_lines: [],
  left_out_kinds: [],
  left_out_drivers: [],
};

const LINE = 'line:';

export const lineHolder = (line) => `${LINE}${line}`;

/** Whether the office can still decide a row's fate. */
export const isOpen = (row) => row.state === 'new' || row.state === 'unmatched' || row.left_out !== undefined;

const FATES = {
  by_office: { state: 'skipped', left_out: 'by_office', reason: 'Left out.' },
  company_pays: { state: 'skipped', left_out: 'company_pays', reason: 'The company pays this.' },
  unmatched: { state: 'unmatched', left_out: undefined },
  new: { state: 'new', left_out: undefined, reason: undefined },
};

const fateName = (row) => row.left_out ?? row.state;

/**
 * `charged_kinds` holds, by driver id, the kinds that they pay for. A driver who is not in it pays for all.
 * This runs over every row at every tap, so a row that the choices leave as it is comes back itself, not a copy.
 */
export function applyChoices(rows, choices) {
  const [leftOutLines, leftOutDrivers] = [new Set(choices.left_out_lines), new Set(choices.left_out_drivers)];
  const byHolder = new Map(Object.entries(choices.assignments));
  const ofLines = [...byHolder].filter(([holder]) => holder.startsWith(LINE));
  const byLine = new Map(ofLines.map(([holder, driverId]) => [Number(holder.slice(LINE.length)), driverId]));

  /** A truck changes hands, so an answer about a unit fills its gaps and never overrules the trips. */
  function withDriver(row) {
    const ofHolder = row.driver_id && row.holder.startsWith('unit:') ? undefined : byHolder.get(row.holder);
    const assigned = byLine.get(row.line) ?? ofHolder;
    if (assigned) return { ...row, driver_id: assigned, matched_by: 'choice', warning: undefined };
    return choices.driver_id && !row.driver_id ? { ...row, driver_id: choices.driver_id, matched_by: 'default' } : row;
  }

  function fateOf({ line, kind, driver_id }) {
    if (leftOutLines.has(line) || choices.left_out_kinds.includes(kind) || leftOutDrivers.has(driver_id))
      return 'by_office';
    if (!driver_id) return 'unmatched';
    return choices.charged_kinds[driver_id]?.includes(kind) === false ? 'company_pays' : 'new';
  }

  return rows.map((row) => {
    if (!isOpen(row)) return row;
    const assigned = withDriver(row);
    const fate = fateOf(assigned);
    return assigned === row && fate === fateName(row) ? row : { ...assigned, ...FATES[fate] };
  });
}

const sumOf = (rows) => sumMoney(rows.map((row) => row.amount));

/** Whole cents add up exactly, and many times faster than decimals: the largest file stays far below 2 ** 53. */
export function tally(rows) {
  const cents = rows.reduce((sum, { amount }) => sum + Math.round(amount * 100), 0);
  return { count: rows.length, amount: divideMoney(cents, 100) };
}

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
