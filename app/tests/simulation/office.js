import { randomUUID } from 'node:crypto';
import { createHttp } from '../../src/services/http';

// The rest of the company, on a network that works.

const send = createHttp();

function callsAs(token) {
  const headers = { authorization: `Bearer ${token}` };
  return async (method, url, data) =>
    (await send({ baseURL: process.env.TEST_SERVER_URL, method, url, data, headers })).data;
}

export const newSession = (email) => callsAs()('post', '/auth/code/verify', { email, code: '123456' });

async function enrol(url, fields) {
  const email = `${randomUUID()}@example.com`;
  const { access_token, user } = await newSession(email);
  const call = callsAs(access_token);
  return { email, user, call, ...(await call('post', url, { full_name: 'Minh Nguyễn', ...fields })) };
}

export const foundCompany = () => enrol('/companies');
export const hireDriver = async (admin) =>
  enrol('/invites/redeem', await admin.call('post', '/invites', { role: 'driver' }));

export function bookTrip(admin, driver_id, notes) {
  const window = {
    appt_from: new Date().toISOString(),
    appt_to: new Date().toISOString(),
    time_zone: 'America/Chicago',
  };
  const stops = ['pickup', 'fuel', 'delivery'].map((type) => ({ type, address: 'Joliet, IL', notes, ...window }));
  return admin.call('post', '/trips', {
    reference: 'L-1',
    driver_id,
    rate_type: 'flat',
    rate: 900,
    line_haul: 2400,
    stops,
  });
}
