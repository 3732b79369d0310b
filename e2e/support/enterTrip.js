import { STOP_LABELS } from '#rules/stops';
import { button, field } from './fixtures.js';

export const stopCard = (page, number) => page.getByRole('group', { name: `Stop ${number}`, exact: true });

export async function choose(page, label, option) {
  await button(page, new RegExp(`^${label}:`)).click();
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function addStop(page, type) {
  await button(page, 'Add stop').click();
  await page.getByRole('dialog').getByRole('radio', { name: STOP_LABELS[type] }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Without a `day` (YYYY-MM-DD), the stop keeps the one that it shows. */
export async function fillStop(page, number, { place, day, opens, closes = '' }) {
  const card = stopCard(page, number);
  await field(card, 'Place').fill(place);
  if (day) {
    if (await button(card, 'Another day').isVisible()) await button(card, 'Another day').click();
    await field(card, 'Day').fill(day);
  }
  await field(card, 'Opens').fill(opens);
  await field(card, 'Closes').fill(closes);
}

/**
 * Fills in an open Trip Editor with a pickup and a delivery, and saves it unless `isSaved` is false.
 * `driver` and `truck` are names, `rateType` is a chip's label, and `extras` are values by field label.
 */
export async function enterTrip(page, trip = {}) {
  const { reference = 'L-1001', driver, truck, rateType, rate, lineHaul, loadedMiles, emptyMiles, extras } = trip;
  await field(page, 'Reference').fill(reference);
  if (driver) await choose(page, 'Driver', driver);
  if (truck) await choose(page, 'Truck', truck);
  await fillStop(page, 1, { place: 'Chicago, IL', opens: '0800', closes: '0900', ...trip.pickup });
  await fillStop(page, 2, { place: 'St. Louis, MO', opens: '1800', closes: '2300', ...trip.delivery });
  if (rateType) await page.getByRole('radio', { name: rateType }).click();
  if (extras) await button(page, 'Extra pay and detention').click();
  const typed = {
    Rate: rate,
    'Line haul': lineHaul,
    'Loaded miles': loadedMiles,
    'Empty miles': emptyMiles,
    ...extras,
  };
  for (const [label, value] of Object.entries(typed)) {
    if (value !== undefined) await field(page, label).fill(String(value));
  }
  if (trip.isSaved !== false) await button(page, 'Save trip').click();
}
