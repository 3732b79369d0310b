import { migrate } from './migrate.js';
import { openEngine } from './openEngine.js';
import { CHANGES_CHANNEL, runTransaction } from './transaction.js';

export async function openDatabase(settings, logger) {
  const engine = await openEngine(settings, logger);
  const role = await runTransaction(engine, 'BEGIN', migrate).catch(async (error) => {
    await engine.close();
    throw error;
  });
  const begin = role ? `BEGIN; SET LOCAL ROLE ${role}` : 'BEGIN';
  const transaction = (work) => runTransaction(engine, begin, work);

  return {
    transaction,
    giveWay: engine.giveWay,
    inCompany: (companyId, work) =>
      transaction(async (db) => {
        await db.enterCompany(companyId);
        return work(db);
      }),
    /** Runs one statement as the database's owner and outside any transaction, as VACUUM needs. */
    administer: async (text) => (await engine.withClient((client) => client.query(text))).rows,
    watchChanges: ({ onChanges, onGap }) =>
      engine.listen(CHANGES_CHANNEL, { onMessage: (payload) => onChanges(JSON.parse(payload)), onGap }),
    close: engine.close,
  };
}
