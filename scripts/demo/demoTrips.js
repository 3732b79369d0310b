import sharp from 'sharp';
import { multiplyMoney } from '#rules/money';
import { addMinutes } from '#rules/zones';
import { stopAt } from '../../server/tests/support/fleet.js';
import { postDocument } from '../../server/tests/support/sampleFiles.js';
import { CITIES, COMMODITIES } from './roster.js';

const LINE_HAUL_PER_MILE = '2.65';
const MINUTES_PER_MILE = 1.25;

let tripCount = 0;

/** A picture of a ruled form, to stand for a scan. */
export function paperScan(title) {
  const rules = Array.from(
    { length: 14 },
    (_, line) => `<rect x="60" y="${200 + line * 50}" width="${620 - (line % 4) * 90}" height="10" fill="#ccc"/>`,
  );
  const page = `<svg xmlns="http://www.w3.org/2000/svg" width="770" height="1000"><rect width="770" height="1000" fill="#fdfdf8"/>
    <text x="60" y="120" font-size="44" font-family="sans-serif">${title}</text>${rules.join('')}</svg>`;
  return sharp(Buffer.from(page)).jpeg().toBuffer();
}

/** Books the next leg of a driver's loop, picking up at an instant. */
export function bookLeg(dispatcher, driver, pickupAt, fields) {
  tripCount += 1;
  const [[from, miles], [to]] = [driver.loop[0], driver.loop[1]];
  driver.loop.push(driver.loop.shift());
  const deliverAt = addMinutes(pickupAt, Math.ceil((miles * MINUTES_PER_MILE) / 60 + 2) * 60);
  return dispatcher.post('/trips', {
    reference: `L-${4200 + tripCount}`,
    driver_id: driver.member.id,
    truck_id: driver.truck.id,
    trailer_id: driver.trailer.id,
    line_haul: multiplyMoney(LINE_HAUL_PER_MILE, miles),
    loaded_miles: miles,
    empty_miles: (tripCount * 17) % 60,
    stops: [
      stopAt('pickup', ...CITIES[from], pickupAt, addMinutes(pickupAt, 120)),
      stopAt('delivery', ...CITIES[to], deliverAt, addMinutes(deliverAt, 180)),
    ],
    loads: [
      {
        commodity: COMMODITIES[tripCount % COMMODITIES.length],
        weight_lb: 28_000 + ((tripCount * 1370) % 15_000),
        pieces: 22,
        broker_ref: `BR${88_100 + tripCount * 7}`,
      },
    ],
    ...fields,
  });
}

export async function workStop(driver, stop, dockMinutes) {
  await driver.post(`/stops/${stop.id}/arrive`, { at: addMinutes(stop.appt_from, -15) });
  if (dockMinutes) await driver.post(`/stops/${stop.id}/depart`, { at: addMinutes(stop.appt_from, dockMinutes) });
}

/** Every fifth trip is held at the dock long enough to earn detention. */
export async function deliverLeg(dispatcher, driver, pickupAt, { hasPod = true } = {}) {
  const trip = await bookLeg(dispatcher, driver, pickupAt);
  await workStop(driver, trip.stops[0], tripCount % 5 === 0 ? 255 : 55);
  await workStop(driver, trip.stops[1], 50);
  if (hasPod) {
    await postDocument(driver, {
      doc_type: 'pod',
      trip_id: trip.id,
      pages: [await paperScan(`Delivery receipt ${trip.reference}`)],
    });
  }
  return trip;
}
