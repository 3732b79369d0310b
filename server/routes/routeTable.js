import { chatRoutes } from './chatRoutes.js';
import { companyRoutes } from './companyRoutes.js';
import { documentRoutes } from './documentRoutes.js';
import { equipmentRoutes } from './equipmentRoutes.js';
import { importRoutes } from './importRoutes.js';
import { passkeyRoutes } from './passkeyRoutes.js';
import { planningRoutes } from './planningRoutes.js';
import { settlementRoutes } from './settlementRoutes.js';
import { signInRoutes } from './signInRoutes.js';
import { statementRoutes } from './statementRoutes.js';
import { trackingRoutes } from './trackingRoutes.js';

const SECTIONS = {
  'Sign-in': [...signInRoutes, ...passkeyRoutes],
  Company: [...companyRoutes, ...equipmentRoutes],
  Trips: [...planningRoutes, ...trackingRoutes],
  Settlements: [...statementRoutes, ...settlementRoutes, ...importRoutes],
  Documents: documentRoutes,
  Chat: chatRoutes,
};

/**
 * Everything the server does. An entry has:
 *   route            method and path; `:id` must be a UUID
 *   event            the socket frame that also runs it, with the frame's data as the body
 *   access           public, user (signed in), member, office or admin
 *   body, query      schemas; `params` is one for a path with other parts than `:id`
 *   status           of a successful reply; 200 by default, and 204 when `run` returns nothing
 *   run              the controller, handed { db, user, member, params, query, body, now, ip, services }
 *   ownTransactions  hands it `transaction(work)` in place of `db`, for slow work that must not hold a connection
 *   receive          with ownTransactions: middleware that reads an upload into `file`, once access is checked
 */
export const ROUTE_TABLE = Object.entries(SECTIONS).flatMap(([section, entries]) =>
  entries.map((entry) => {
    const [method, path] = entry.route.split(' ');
    return { ...entry, section, method: method.toLowerCase(), path };
  }),
);
