import { compareMoney } from '#rules/money';
import { invalidFields } from '#rules/Refusal';
import { findEscrow, findPayees } from '../../models/balanceModel.js';
import { findRow } from '../../models/rowModel.js';
import { ensure } from '../../utils/guards.js';
import { attachableFile } from '../files/fileAccess.js';

export async function payeeOf(db, driverId) {
  const [payee] = await findPayees(db, driverId);
  if (!payee) throw invalidFields({ driver_id: 'Choose one of your drivers.' });
  return payee;
}

/** `path` goes before the name of a faulty field. */
export async function checkTripAndReceipt(db, member, { trip_id, receipt_key }, path = '') {
  if (trip_id && !(await findRow(db, 'trips', trip_id))) {
    throw invalidFields({ [`${path}trip_id`]: 'Choose one of your trips.' });
  }
  if (receipt_key) await attachableFile(db, member, receipt_key, `${path}receipt_key`);
}

/**
 * Call this after storing an escrow refund. It counts every refund that awaits approval, so approving them in any
 * order can never overdraw the balance.
 */
export async function ensureEscrowCovers(db, driverId) {
  const { balance, promised } = await findEscrow(db, driverId);
  ensure(compareMoney(promised, balance) <= 0, 'escrow_exceeded', { balance });
}
