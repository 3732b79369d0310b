import { randomUUID } from 'node:crypto';
import { dayOf, shiftDay } from '#rules/days';
import { lastCompletePayWeek } from '#rules/payWeek';
import { addMinutes, fromWallTime } from '#rules/zones';
import { hire, ownerOperator } from '../../server/tests/support/fleet.js';
import { postDocument } from '../../server/tests/support/sampleFiles.js';
import { bookLeg, deliverLeg, paperScan, workStop } from './demoTrips.js';
import { DRIVERS } from './roster.js';

const WEEKS = 6;
const VINS = ['1FUJGLDR3CLBP8834', '3AKJHHDR6KSKA1027', '1XKYD49X6LJ301552', '4V4NC9EH8MN271904'];

const today = dayOf(new Date());
const morningOf = (day) => fromWallTime(`${day}T07:00`, 'America/Chicago');

async function enrolDriver(admin, { name, email, terms, dues, medicalDays, loop, ...profile }, index, firstDay) {
  const driver = await hire(admin, 'driver', name, email);
  const { id } = driver.member;
  await admin.patch(`/members/${id}`, {
    cdl_expiry: shiftDay(today, 300 + index * 95),
    medical_expiry: shiftDay(today, medicalDays),
  });
  await admin.put(`/members/${id}/pay-terms`, terms);
  for (const due of dues)
    await admin.post('/recurring-items', { ...due, driver_id: id, every: 'week', starts_on: firstDay });
  const registration_expiry = shiftDay(today, 45 + index * 70);
  const inspection_expiry = shiftDay(today, 12 + index * 80);
  const truck = await admin.post('/trucks', {
    unit: `${101 + index}`,
    vin: VINS[index],
    plate: `P${770_412 + index * 31}`,
    plate_state: 'IL',
    registration_expiry,
    inspection_expiry,
  });
  const trailer = await admin.post('/trailers', {
    unit: `T${5301 + index}`,
    plate: `ST${40_118 + index}`,
    plate_state: 'IL',
  });
  return { ...driver, ...profile, loop: [...loop], truck, trailer };
}

async function workWeek({ admin, dispatcher, drivers }, period, isLatest) {
  for (const [index, driver] of drivers.entries()) {
    for (const offset of index % 2 === 0 ? [0, 1, 3, 4] : [0, 2, 4]) {
      const day = shiftDay(period.period_start, offset);
      const trip = await deliverLeg(dispatcher, driver, morningOf(day), {
        hasPod: !(isLatest && offset === 4 && index === 3),
      });
      if (!driver.paysOwnFuel) continue;
      const amount = (-trip.loaded_miles * 0.53 - offset * 7.19).toFixed(2);
      await dispatcher.post('/items', { driver_id: driver.member.id, kind: 'fuel', amount, date: day, memo: 'Diesel' });
    }
  }
  const { items } = await admin.post('/pay-runs', period);
  return drivers.map(({ member }) => items.find(({ driver_id }) => driver_id === member.id));
}

/** Old weeks are paid. The latest has one settlement in each of the other statuses. */
async function settleWeek({ admin, drivers }, settlements, period, isLatest) {
  const step = (action, chosen, fields) =>
    admin.post(`/settlements/${action}`, { settlements: chosen.map(({ id }) => ({ id })), ...fields });
  await step('issue', isLatest ? settlements.slice(0, 3) : settlements);
  await step('approve', isLatest ? [settlements[1]] : settlements);
  if (!isLatest) return step('pay', settlements, { paid_on: shiftDay(period.period_end, 3), reference: 'ACH' });
  const [trip] = settlements[2].trips;
  await drivers[2].post(`/settlements/${settlements[2].id}/dispute`, {
    note: 'The detour added 38 miles to this one.',
    line_ids: [trip.id],
  });
}

async function putTrucksOnTheRoad({ dispatcher, drivers }) {
  const hoursFromNow = (hours) => addMinutes(`${new Date().toISOString().slice(0, 13)}:00:00.000Z`, hours * 60);
  for (const driver of drivers.slice(0, 2)) await deliverLeg(dispatcher, driver, morningOf(shiftDay(today, -2)));
  const rolling = await bookLeg(dispatcher, drivers[0], hoursFromNow(-4));
  await workStop(drivers[0], rolling.stops[0], 50);
  const detained = await bookLeg(dispatcher, drivers[1], hoursFromNow(-3));
  await workStop(drivers[1], detained.stops[0]);
  for (const [index, driver] of drivers.entries())
    await bookLeg(dispatcher, driver, morningOf(shiftDay(today, index < 2 ? 2 : 1)));
  await bookLeg(dispatcher, drivers[3], morningOf(shiftDay(today, 3)), {
    driver_id: null,
    truck_id: null,
    trailer_id: null,
  });
  const cancelled = await bookLeg(dispatcher, drivers[2], morningOf(shiftDay(today, 4)));
  await dispatcher.post(`/trips/${cancelled.id}/cancel`);

  const { id: conversation_id } = await dispatcher.post('/conversations', { kind: 'trip', trip_id: rolling.id });
  const say = (person, body) => person.post('/messages', { client_id: randomUUID(), conversation_id, body });
  await say(drivers[0], 'Loaded and rolling. Seal 448201.');
  await say(dispatcher, 'Thanks. Use door 14 at the receiver.');
}

export async function fillDemoFleet(url) {
  const admin = await ownerOperator(url, {
    email: 'owner@example.com',
    name: 'Prairie Line Freight',
    cdl_expiry: shiftDay(today, 500),
  });
  const company = await admin.patch('/company', {
    dot_number: '9999001',
    mc_number: '999001',
    mpg: '6.8',
    fuel_price: '3.65',
    other_cost_per_mile: '0.58',
  });
  const latest = lastCompletePayWeek(today, company.pay_week_starts_on);
  const periods = Array.from({ length: WEEKS }, (_, week) => {
    const days = (week + 1 - WEEKS) * 7;
    return { period_start: shiftDay(latest.period_start, days), period_end: shiftDay(latest.period_end, days) };
  });

  const fleet = {
    admin,
    dispatcher: await hire(admin, 'dispatcher', 'Dana Whitfield', 'dispatch@example.com'),
    drivers: [],
  };
  for (const [index, driver] of DRIVERS.entries())
    fleet.drivers.push(await enrolDriver(admin, driver, index, periods[0].period_start));
  for (const period of periods) {
    const isLatest = period === periods.at(-1);
    await settleWeek(fleet, await workWeek(fleet, period, isLatest), period, isLatest);
  }
  await putTrucksOnTheRoad(fleet);
  await postDocument(admin, {
    doc_type: 'insurance',
    owner_type: 'company',
    expiry: shiftDay(today, 7),
    pages: [await paperScan('Certificate of insurance')],
  });
  return fleet;
}
