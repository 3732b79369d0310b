import { netByWeek } from '#rules/payWeek';
import { isOffice } from '#rules/roles';
import { settlementSeenBy } from '#rules/settlementStatus';
import { findCompany } from '../models/companyModel.js';
import { listSettlements, recentNets } from '../models/settlementModel.js';
import { readSettlement, withFlags } from '../services/settlements/settlementReader.js';
import { listWithinScope } from '../utils/listWithinScope.js';

export const showSettlement = ({ db, member, params }) => readSettlement(db, member, params.id);

export const showSettlements = ({ db, member, query }) =>
  listWithinScope(member, query, async (scoped) => {
    const { items, next } = await listSettlements(db, { ...scoped, withDrafts: isOffice(member) });
    return { items: (await withFlags(db, items)).map((each) => settlementSeenBy(member, each)), next };
  });

export const showWeeklyNet = ({ db, member, query }) =>
  listWithinScope(member, query, async ({ driver_id }) => {
    const { pay_week_starts_on } = await findCompany(db);
    return { items: netByWeek(await recentNets(db, driver_id), pay_week_starts_on), next: null };
  });
