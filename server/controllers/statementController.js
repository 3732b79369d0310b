import { isOffice, oversees } from '#rules/roles';
import { periodFilename, statementFilename } from '#rules/statementNames';
import { listSettlements } from '../models/settlementModel.js';
import { readSettlement } from '../services/settlements/settlementReader.js';
import { periodCsv, statementCsv } from '../services/statements/statementCsv.js';
import { runInWorker } from '../services/workers/runInWorker.js';
import { FileReply } from '../utils/FileReply.js';
import { found } from '../utils/guards.js';

const PRINTER = new URL('../services/statements/statementPdf.js', import.meta.url);
const SETTLEMENTS_PER_READ = 100;

export async function downloadPdf({ transaction, member, params }) {
  const settlement = await transaction((db) => readSettlement(db, member, params.id));
  const bytes = await runInWorker(PRINTER, 'statementPdf', settlement);
  return new FileReply(statementFilename(settlement, 'pdf'), Buffer.from(bytes));
}

export async function downloadCsv({ db, member, params }) {
  const settlement = await readSettlement(db, member, params.id);
  return new FileReply(statementFilename(settlement, 'csv'), statementCsv(settlement));
}

/** A transaction for each page, so that a year's export never holds the database for long. */
async function* settlementPages(transaction, filters) {
  let after;
  do {
    const page = await transaction((db) => listSettlements(db, { ...filters, after, limit: SETTLEMENTS_PER_READ }));
    yield page.items;
    after = page.next;
  } while (after);
}

/** Drafts are not yet anyone's pay, so they are exported only when the office asks for them. */
export async function downloadPeriod({ transaction, member, query }) {
  const driver_id = query.driver_id ?? (isOffice(member) ? undefined : member.id);
  found(oversees(member, driver_id));
  const filters = { ...query, driver_id, withDrafts: isOffice(member) && query.status === 'draft' };
  return new FileReply(periodFilename(query), await periodCsv(settlementPages(transaction, filters), query.by));
}
