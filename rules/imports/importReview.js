import { groupBy } from '../objects.js';
import { applyChoices, importTotals, isOpen, tally } from './importChoices.js';
import { IMPORT_KINDS } from './importTerms.js';

/** A preview under the office's choices, arranged for reading. `views` holds the rows by state, where there are any. */
export function reviewImport(preview, choices) {
  const rows = applyChoices(preview.rows, {
    ...choices,
    charged_kinds: { ...preview.charged_kinds, ...choices.charged_kinds },
  });
  const totals = importTotals(rows);
  const views = { all: rows, ...Object.fromEntries(groupBy(rows, ({ state }) => state)) };
  const doubtful = views.new?.filter(({ warning }) => warning) ?? [];

  const open = rows.filter(isOpen);
  const shares = new Map(totals.drivers.map((share) => [share.driver_id, share]));
  const driverIds = [...new Set(open.map(({ driver_id }) => driver_id))].filter(Boolean);
  const byHolder = groupBy(views.unmatched ?? [], ({ holder }) => holder);
  return {
    totals,
    views: doubtful.length > 0 ? { ...views, doubtful } : views,
    kinds: IMPORT_KINDS.filter((kind) => open.some((row) => row.kind === kind)),
    drivers: driverIds.map((driver_id) => shares.get(driver_id) ?? { driver_id, amount: '0.00', kinds: [] }),
    unmatched: [...byHolder].map(([holder, own]) => ({ holder, reason: own[0].reason, ...tally(own) })),
  };
}

/** Saving confirms the answer on show for each driver who was asked what they pay for: all kinds, unless changed. */
export function choicesToSave(preview, review, choices) {
  const asked = review.drivers
    .filter(({ driver_id }) => !preview.charged_kinds[driver_id] && !choices.left_out_drivers.includes(driver_id))
    .map(({ driver_id }) => [driver_id, IMPORT_KINDS]);
  return { ...choices, charged_kinds: { ...Object.fromEntries(asked), ...choices.charged_kinds } };
}
