import { randomUUID } from 'node:crypto';
import { freshEmail, tripBody } from './fleet.js';
import { WEEK } from './payroll.js';

// For every route: who may send its sample request, and a function that makes one from a `recordMaker`.
// A request is `{ id, query, body, file }`, where `id` fills the path. Its records are the driver's.

const ADMIN = ['admin'];
const OFFICE = [...ADMIN, 'dispatcher'];
const OWNER = [...OFFICE, 'driver'];
// Those from here on may use the route, in their own company, and must learn nothing about the driver from it.
const ANY_ADMIN = [...ADMIN, 'stranger'];
const ANY_OFFICE = [...OFFICE, 'stranger'];
const ANY_MEMBER = [...OWNER, 'colleague', 'stranger'];
const ANY_USER = [...ANY_MEMBER, 'removed'];
export const PUBLIC = [...ANY_USER, 'nobody'];

const bare = () => ({});
const sending = (body) => () => ({ body });
const on =
  (kind, body, ...options) =>
  async (make) => ({ id: (await make[kind](...options)).id, body });
const onDriver = (request) => (make) => ({ id: make.driver_id, ...request });
const ofDriver = (query) => (make) => ({ query: { driver_id: make.driver_id, ...query } });
const selecting =
  (...actions) =>
  async (make) => ({ body: { settlements: [{ id: (await make.settlement(...actions)).id }] } });
const withTokens = async (make) => ({ body: { refresh_token: (await make.tokens()).refresh_token } });

const CREDENTIAL = { id: 'AAAA', type: 'public-key', response: { clientDataJSON: 'e30' } };
const MONEY = { kind: 'other', amount: '-10.00', memo: '=1+1' };

async function wholeTrip(make) {
  const equipment = { truck_id: (await make.truck()).id, trailer_id: (await make.trailer()).id };
  return tripBody({ driver_id: make.driver_id, ...equipment, loads: [{ commodity: 'Paper', weight_lb: 42_000 }] });
}

async function wholeItem(make) {
  return { ...(await make.claimBody()), ...MONEY };
}

async function settlementLines(make) {
  const [trip, item] = [await make.deliveredTrip(), await make.item()];
  return { trip_ids: [trip.id], item_ids: [item.id], items: [await wholeItem(make)] };
}

const equipmentSamples = (kind) => ({
  [`GET /${kind}s`]: [ANY_MEMBER, bare],
  [`POST /${kind}s`]: [ANY_ADMIN, () => ({ body: { unit: randomUUID().slice(0, 8) } })],
  [`PATCH /${kind}s/:id`]: [ADMIN, on(kind, { plate: 'TX 4471' })],
});

const ACCOUNTS = {
  'POST /auth/code/request': [PUBLIC, () => ({ body: { email: freshEmail() } })],
  'POST /auth/code/verify': [PUBLIC, () => ({ body: { email: freshEmail(), code: '123456' } })],
  'POST /auth/refresh': [PUBLIC, withTokens],
  'POST /auth/signout': [PUBLIC, withTokens],
  'POST /auth/passkey/options': [PUBLIC, bare],
  'POST /auth/passkey/verify': [PUBLIC, sending({ credential: CREDENTIAL })],
  'GET /passkeys': [ANY_USER, bare],
  'POST /passkeys/options': [ANY_USER, bare],
  'POST /passkeys': [ANY_USER, sending({ credential: CREDENTIAL })],
  'DELETE /passkeys/:id': [['driver'], on('passkey')],
  'GET /.well-known/apple-app-site-association': [PUBLIC, bare],
  'GET /.well-known/assetlinks.json': [PUBLIC, bare],
  'GET /app-settings': [PUBLIC, bare],
  'GET /me': [ANY_USER, bare],
  'POST /companies': [ANY_USER, sending({ full_name: 'Lee' })],
  'PATCH /company': [ANY_ADMIN, sending({ average_mph: 60 })],
  'POST /invites': [ANY_OFFICE, sending({ role: 'driver' })],
  'POST /invites/redeem': [ANY_USER, sending({ code: '000000', full_name: 'Lee' })],
  'GET /members': [ANY_MEMBER, bare],
  'PATCH /members/:id': [[...ADMIN, 'driver'], (make) => ({ id: make.driver_id, body: { cdl_number: make.text } })],
  'DELETE /members/:id': [ADMIN, on('member')],
  'PUT /members/:id/pay-terms': [ADMIN, onDriver({ body: { rate_type: 'per_mile', rate: '0.575' } })],
  ...equipmentSamples('truck'),
  ...equipmentSamples('trailer'),
};

const TRIPS = {
  'POST /trips': [OFFICE, async (make) => ({ body: await wholeTrip(make) })],
  'PATCH /trips/:id': [OFFICE, async (make) => on('trip', await wholeTrip(make))(make)],
  'POST /trips/:id/cancel': [OFFICE, on('trip')],
  'GET /trips/:id/plan': [OWNER, on('trip')],
  'GET /places': [ANY_MEMBER, () => ({ query: { q: 'St Louis' } })],
  'GET /trips': [ANY_MEMBER, ofDriver()],
  'GET /trips/:id': [OWNER, on('trip')],
  'GET /trips/:id/history': [OWNER, on('trip')],
  'POST /stops/:id/arrive': [OWNER, on('stop')],
  'POST /stops/:id/depart': [OWNER, on('visitedStop')],
  'POST /stops/:id/undo': [OWNER, on('visitedStop', { action: 'arrive' })],
  'PATCH /stops/:id': [OWNER, on('visitedStop', { arrived_at: '2026-11-02T13:00:00Z' })],
};

const SETTLEMENTS = {
  'GET /settlements': [ANY_MEMBER, ofDriver()],
  'GET /settlements/candidates': [OFFICE, ofDriver(WEEK)],
  'GET /settlements/weekly-net': [ANY_MEMBER, ofDriver()],
  'GET /settlements/:id': [OWNER, on('settlement', undefined, 'issue')],
  'GET /settlements/:id/statement.pdf': [OWNER, on('settlement', undefined, 'issue')],
  'GET /settlements/:id/statement.csv': [OWNER, on('settlement', undefined, 'issue')],
  'GET /statements.csv': [
    [...OWNER, 'stranger'],
    ofDriver({ by: 'line', from: WEEK.period_start, to: WEEK.period_end }),
  ],
  'POST /settlements': [
    OFFICE,
    async (make) => ({ body: { driver_id: make.driver_id, ...WEEK, ...(await settlementLines(make)) } }),
  ],
  'PATCH /settlements/:id': [ADMIN, async (make) => on('settlement', await settlementLines(make))(make)],
  'DELETE /settlements/:id': [ADMIN, on('settlement')],
  'POST /settlements/:id/reply': [ADMIN, on('disputed', { note: 'Checked.' })],
  'POST /settlements/:id/issue': [ADMIN, on('settlement')],
  'POST /settlements/:id/dispute': [['driver'], on('settlement', { note: 'Short.' }, 'issue')],
  'POST /settlements/:id/approve': [ADMIN, on('settlement', undefined, 'issue')],
  'POST /settlements/:id/pay': [ADMIN, on('settlement', undefined, 'issue', 'approve')],
  'POST /settlements/:id/pay-self': [[], on('settlement', undefined, 'issue')],
  'POST /settlements/issue': [ADMIN, selecting()],
  'POST /settlements/approve': [ADMIN, selecting('issue')],
  'POST /settlements/pay': [ADMIN, selecting('issue', 'approve')],
  'POST /pay-runs': [ANY_OFFICE, sending(WEEK)],
  'GET /items': [ANY_MEMBER, ofDriver()],
  'GET /items/:id': [OWNER, on('item')],
  'POST /items': [OFFICE, async (make) => ({ body: { driver_id: make.driver_id, ...(await wholeItem(make)) } })],
  'PATCH /items/:id': [OFFICE, async (make) => on('item', await wholeItem(make))(make)],
  'DELETE /items/:id': [OFFICE, on('item')],
  'POST /claims': [['driver'], async (make) => ({ body: await make.claimBody() })],
  'POST /items/:id/accept': [OFFICE, on('claim')],
  'POST /items/:id/reject': [OFFICE, on('claim')],
  'GET /recurring-items': [ANY_MEMBER, ofDriver()],
  'POST /recurring-items': [
    ADMIN,
    ({ driver_id }) => ({ body: { driver_id, ...MONEY, every: 'week', starts_on: WEEK.period_start } }),
  ],
  'PATCH /recurring-items/:id': [ADMIN, on('recurring', { cap: '500' })],
  'DELETE /recurring-items/:id': [ADMIN, on('recurring')],
  'GET /balances': [ANY_OFFICE, bare],
  'GET /members/:id/balances': [OWNER, onDriver()],
  'GET /members/:id/movements': [OWNER, onDriver({ query: { balance: 'escrow' } })],
  'GET /members/:id/year-summary': [OWNER, onDriver()],
  'POST /imports': [OFFICE, (make) => ({ file: make.fuelFile(), body: { driver_id: make.driver_id, commit: 'true' } })],
  'GET /imports': [ANY_OFFICE, bare],
  'GET /imports/:id/progress': [OFFICE, on('import')],
  'DELETE /imports/:id': [OFFICE, on('import')],
  'GET /members/:id/charged-kinds': [OFFICE, onDriver()],
  'PUT /members/:id/charged-kinds': [ADMIN, onDriver({ body: { kinds: ['fuel'] } })],
};

const PAPERS_AND_CHAT = {
  'POST /files': [ANY_MEMBER, (make) => ({ file: make.pdf })],
  'GET /files/:key': [OWNER, on('file')],
  'GET /downloads': [PUBLIC, () => ({ query: { token: 'unsigned' } })],
  'GET /documents': [ANY_MEMBER, (make) => ({ query: { owner_id: make.driver_id } })],
  'POST /documents': [
    OWNER,
    async (make) => ({ body: { ...(await make.documentBody()), trip_id: (await make.trip()).id } }),
  ],
  'GET /documents/:id': [OWNER, on('document')],
  'PATCH /documents/:id': [OWNER, async (make) => on('document', await make.documentBody())(make)],
  'DELETE /documents/:id': [OWNER, on('document')],
  'GET /expirations': [ANY_MEMBER, bare],
  'GET /conversations': [ANY_MEMBER, bare],
  'POST /conversations': [OWNER, async (make) => ({ body: { kind: 'trip', trip_id: (await make.trip()).id } })],
  'GET /conversations/:id': [OWNER, on('conversation')],
  'GET /conversations/:id/messages': [OWNER, on('conversation')],
  'POST /messages': [
    OWNER,
    async (make) => ({
      body: {
        client_id: randomUUID(),
        conversation_id: (await make.conversation()).id,
        attachment_key: (await make.file()).id,
      },
    }),
  ],
  'POST /messages/read': [OWNER, async (make) => ({ body: { conversation_id: (await make.conversation()).id } })],
};

export const ROUTE_SAMPLES = { ...ACCOUNTS, ...TRIPS, ...SETTLEMENTS, ...PAPERS_AND_CHAT };
