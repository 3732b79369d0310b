import { smallFleet, stopAt, tripBody } from '../server/tests/support/fleet.js';
import { samplePhoto } from '../server/tests/support/sampleFiles.js';
import { chooseFiles } from './support/chooseFiles.js';
import { button, confirm, expect, test, text } from './support/fixtures.js';

const at = (clock) => `2025-11-03T${clock}:00.000Z`;
const minutesOf = ({ arrived_at, departed_at }) => [arrived_at.slice(0, 16), departed_at.slice(0, 16)];

const VISITS = [
  { type: 'pickup', address: 'Chicago, IL', arrived_at: at('13:45'), departed_at: at('16:20') },
  { type: 'fuel', address: 'Pontiac, IL', arrived_at: at('18:05'), departed_at: at('18:25') },
  { type: 'delivery', address: 'Springfield, IL', arrived_at: at('20:10'), departed_at: at('21:00') },
  { type: 'delivery', address: "O'Fallon, MO", arrived_at: at('22:50'), departed_at: at('23:40') },
];

test('a four-stop trip driven offline reaches the office with its own times and one POD', async ({
  server,
  openApp,
}) => {
  const { dispatcher, driver } = await smallFleet(server.url);
  const stops = VISITS.map(({ type, address }) => stopAt(type, address, 'America/Chicago', at('14:00'), at('23:00')));
  const { id } = await dispatcher.post('/trips', tripBody({ driver_id: driver.member.id, stops, detention_rate: 40 }));
  const phone = await openApp(driver, `trips/${id}`, { serviceWorkers: 'allow', timezoneId: 'America/Los_Angeles' });
  await phone.evaluate(() => navigator.serviceWorker.ready);
  await phone.clock.setSystemTime(at('13:00'));
  await phone.reload();
  await expect(button(phone, 'Arrived')).toBeVisible();
  await phone.goOffline();

  async function tapAt(time, name) {
    await phone.clock.setSystemTime(time);
    await button(phone, name).click();
  }
  async function visit({ arrived_at, departed_at }, whileThere) {
    await tapAt(arrived_at, 'Arrived');
    await expect(button(phone, 'Departed')).toBeVisible();
    await whileThere?.();
    await tapAt(departed_at, 'Departed');
  }
  const driveOn = () => expect(button(phone, 'Arrived')).toBeEnabled();

  await visit(VISITS[0], () => expect(text(phone, 'Detention starts Mon 10:00 CST')).toBeVisible()).then(driveOn);
  await visit(VISITS[1]).then(driveOn);
  await phone.reload();
  await expect(text(phone, 'Stop 3 of 4')).toBeVisible();
  await expect(text(phone, 'Detained 20 min · $20.00 earned')).toBeVisible();
  await visit(VISITS[2]).then(driveOn);
  await visit(VISITS[3], async () => {
    await button(phone, 'Scan POD/BOL').click();
    await chooseFiles(phone, 'Photos', [await samplePhoto(), await samplePhoto()]);
    await button(phone, 'Save document').click();
    await expect(text(phone, 'Waiting for connection')).toBeVisible();
  });
  await confirm(phone, 'Delivered');
  await expect(text(phone, 'Offline. 9 updates saved here')).toBeVisible();
  expect((await dispatcher.get(`/trips/${id}`)).status).toBe('planned');

  const office = await openApp(dispatcher, `trips/${id}`);
  await phone.clock.setSystemTime(new Date());
  await phone.goOnline();
  await expect(text(office, 'In Mon Nov 3, 07:45 CST')).toBeVisible();
  await expect(text(office, 'Out Mon Nov 3, 17:40 CST')).toBeVisible();
  await expect(button(office, /2 pages$/)).toHaveCount(1);
  const delivered = await dispatcher.get(`/trips/${id}`);
  expect(delivered.status).toBe('delivered');
  expect(delivered.stops.map(minutesOf)).toEqual(VISITS.map(minutesOf));
  expect((await dispatcher.get('/documents')).items).toMatchObject([
    { trip_id: id, doc_type: 'pod', mime: 'application/pdf', pages: 2 },
  ]);
});
