import { companySeenBy, memberSeenBy, tripSeenBy } from '#rules/visibility';
import { findCompany } from '../../models/companyModel.js';
import { findRows } from '../../models/rowModel.js';
import { findTrips } from '../../models/tripModel.js';
import { chatTopics } from './chatTopics.js';
import { documentTopics } from './documentTopics.js';
import { settlementTopics } from './settlementTopics.js';

const rowsOf = (table) => (db, ids) => findRows(db, table, ids);
const seenByAll = (_member, record) => record;

/**
 * What `db.publish(topic, id)` can announce. `load` fetches records by id, and `seenBy` gives one as a member may see
 * it, or null. Sockets get `<topic>.updated` (or the topic's `event`) with the record, or `<topic>.removed` with its id.
 */
export const TOPICS = {
  company: { load: async (db) => [await findCompany(db)], seenBy: companySeenBy },
  member: { load: rowsOf('members'), seenBy: memberSeenBy },
  truck: { load: rowsOf('trucks'), seenBy: seenByAll },
  trailer: { load: rowsOf('trailers'), seenBy: seenByAll },
  trip: { load: findTrips, seenBy: tripSeenBy },
  ...settlementTopics,
  ...documentTopics,
  ...chatTopics,
};
