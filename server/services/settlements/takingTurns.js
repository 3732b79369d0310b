import { lockCompany } from '../../models/companyModel.js';

/**
 * Wraps a controller that moves money. Within a company these run one at a time, which is what keeps anything from
 * being settled, numbered or refunded twice. The controller is also handed the `company`.
 */
export const takingTurns = (controller) => async (request) =>
  controller({ ...request, company: await lockCompany(request.db) });
