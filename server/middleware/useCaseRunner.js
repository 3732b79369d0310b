import * as z from 'zod';
import { parseOrRefuse } from '#rules/Refusal';
import { isAdmin, isOffice } from '#rules/roles';
import { uuid } from '#rules/schemas/fields';
import { enterSession } from '../models/signInModel.js';
import { ensure, found } from '../utils/guards.js';

const ROLE_CHECKS = { member: () => true, office: isOffice, admin: isAdmin };
const ID_PARAMS = z.object({ id: uuid().optional() });

/** Roles come from the database on every call, never from the token. An unknown `access` lets nobody in. */
export async function admitCaller(db, access, claims) {
  if (access === 'public') return {};
  const caller = await enterSession(db, claims.sid);
  ensure(caller, 'signed_out');
  if (access === 'user') return caller;
  ensure(caller.member, 'no_company');
  ensure(ROLE_CHECKS[access]?.(caller.member), 'forbidden');
  return caller;
}

const validate = (entry, { params = {}, query = {}, body = {}, file, ip, origin }) => ({
  params: found((entry.params ?? ID_PARAMS).safeParse(params).data),
  query: entry.query && parseOrRefuse(entry.query, query),
  body: entry.body && parseOrRefuse(entry.body, body),
  file,
  ip,
  origin,
});

/**
 * The one way into a controller, from HTTP or the socket: it opens the transaction, admits the caller to their
 * company, and validates the input. `readInput` is called only once the caller is admitted.
 */
export async function runUseCase(services, entry, claims, readInput) {
  const transaction = (work) =>
    services.database.transaction(async (db) => work(db, await admitCaller(db, entry.access, claims)));
  const run = async (context) =>
    entry.run({ ...context, ...validate(entry, await readInput()), services, now: new Date().toISOString() });

  if (!entry.ownTransactions) return transaction((db, caller) => run({ ...caller, db }));
  const caller = await transaction((_db, admitted) => admitted);
  return run({ ...caller, transaction: (work) => services.database.giveWay().then(() => transaction(work)) });
}
