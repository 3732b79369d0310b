import { randomUUID } from 'node:crypto';
import { isCarried } from '#rules/items';
import { pick } from '#rules/objects';
import { revisionChanges } from '#rules/settlementChanges';
import { chooseLines, dueBy } from '#rules/settlementDraft';
import { withEvent } from '#rules/settlementStatus';
import { findWaitingItems } from '../../models/itemModel.js';
import { findNextOpen, lastSettlementNumber } from '../../models/settlementModel.js';
import { derivedId } from '../../utils/derivedId.js';
import { officeDay } from '../../utils/officeDay.js';
import { storeChange, storeDrafts } from './settlementStore.js';
import { withStandings } from './standings.js';

export const ID_MAKERS = { idFor: derivedId, newId: randomUUID };

export const namesOf = (company, driver) => ({
  driver_name: driver.full_name,
  company: pick(company, ['name', 'dot_number', 'mc_number']),
});

/**
 * Numbers and stores a draft for each `{ driver, waiting, choice }`, and returns their ids. A choice holds the period,
 * and where it lists no ids, the draft takes all that is due.
 */
export async function createDrafts({ db, member, now, company }, orders) {
  const lastNumber = await lastSettlementNumber(db);
  const drafts = orders.map(({ driver, waiting, choice }, index) => {
    const blank = {
      ...pick(choice, ['period_start', 'period_end']),
      ...namesOf(company, driver),
      id: choice.id ?? randomUUID(),
      number: lastNumber + index + 1,
      driver_id: driver.id,
      created_by: member.id,
      status: 'draft',
      revision: 1,
      trips: [],
      items: [],
      history: [],
    };
    const due = dueBy(waiting, choice.period_end);
    const allDue = { trip_ids: due.trips.map(({ id }) => id), item_ids: due.items.map(({ id }) => id) };
    return withEvent(chooseLines(blank, waiting, { ...allDue, ...choice }, ID_MAKERS), member, now, 'create');
  });
  await storeDrafts(db, await withStandings(db, drafts, officeDay(now)));
  return drafts.map(({ id }) => id);
}

export async function saveOpenSettlement({ db, now }, before, after) {
  const [counted] = await withStandings(db, [after], officeDay(now));
  return storeChange(db, before, counted);
}

/** The next settlement must take a carried balance, even if it was made first. Once issued, it does so as a revision. */
export async function carryIntoNext(context, driverId) {
  const { db, member, now } = context;
  const items = (await findWaitingItems(db, [driverId])).filter(isCarried);
  const before = items.length > 0 && (await findNextOpen(db, driverId, items[0].date));
  if (!before) return;
  const after = chooseLines(before, { trips: [], items }, {}, ID_MAKERS);
  const changes = before.status === 'draft' ? undefined : revisionChanges(before, after);
  const revised = { ...after, revision: after.revision + (changes ? 1 : 0) };
  await saveOpenSettlement(context, before, withEvent(revised, member, now, 'carry', { changes }));
}
