import { lockCompany } from '../../models/companyModel.js';
import { slicesOf } from '../../utils/slicesOf.js';

const SETTLEMENTS_PER_TURN = 20;

/**
 * Wraps a controller that moves money. Within a company these run one at a time, which is what keeps anything from
 * being settled, numbered or refunded twice. The controller is also handed the `company`.
 */
export const takingTurns = (controller) => async (request) =>
  controller({ ...request, company: await lockCompany(request.db) });

/**
 * For a route with its own transactions: runs `work(request, slice)` as one turn for each few records, so that other
 * requests get the database in between, and gives the results.
 */
export async function inTurns(request, records, work) {
  const results = [];
  for (const slice of slicesOf(records, SETTLEMENTS_PER_TURN)) {
    const turn = takingTurns((context) => work(context, slice));
    results.push(await request.transaction((db, caller) => turn({ ...request, ...caller, db })));
  }
  return results;
}
