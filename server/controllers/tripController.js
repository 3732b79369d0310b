import { randomUUID } from 'node:crypto';
import { omit } from '#rules/objects';
import { loadGazetteer } from '#rules/places/loadGazetteer';
import { invalidFields } from '#rules/Refusal';
import { isDriver } from '#rules/roles';
import { cancelTrip } from '#rules/tracking';
import { BLANK_TRIP, editTrip } from '#rules/tripEditing';
import { hasOtherMemberInRole } from '../models/memberModel.js';
import { findRow } from '../models/rowModel.js';
import { findTrip, insertTrip, lockTrip } from '../models/tripModel.js';
import { recordTripEvent, saveTripChange } from '../services/trips/tripRecorder.js';
import { changedFields, ensureVersion, found } from '../utils/guards.js';

const ASSIGNMENTS = [
  { field: 'driver_id', table: 'members', isFit: isDriver, message: 'Choose one of your drivers.' },
  { field: 'truck_id', table: 'trucks', message: 'Choose one of your trucks.' },
  { field: 'trailer_id', table: 'trailers', message: 'Choose one of your trailers.' },
];

async function checkAssignments(db, trip, changes) {
  for (const { field, table, isFit = () => true, message } of ASSIGNMENTS) {
    if (!changes[field] || changes[field] === trip[field]) continue;
    const record = await findRow(db, table, changes[field]);
    if (!record?.active || !isFit(record)) throw invalidFields({ [field]: message });
  }
}

async function applyChanges(db, trip, changes) {
  await checkAssignments(db, trip, changes);
  const { driver_id } = { ...trip, ...changes };
  const driver = driver_id && (await findRow(db, 'members', driver_id));
  const gazetteer = changes.stops && (await loadGazetteer());
  return editTrip(trip, changes, { driverTerms: driver?.pay_terms, newId: randomUUID, gazetteer });
}

/** A company's only driver need not name themselves. */
async function defaultDriverId(db, member) {
  return isDriver(member) && !(await hasOtherMemberInRole(db, member.id, 'driver')) ? member.id : null;
}

export async function createTrip({ db, member, body }) {
  const driver_id = body.driver_id === undefined ? await defaultDriverId(db, member) : body.driver_id;
  const trip = await applyChanges(db, BLANK_TRIP, { id: randomUUID(), ...body, driver_id });
  if (!(await insertTrip(db, trip))) return findTrip(db, trip.id);
  return recordTripEvent(db, member, trip.id, { action: 'create' });
}

const comparable = (trip) => ({
  ...omit(trip, ['earnings', 'extras', 'total_pay', 'pickup_at', 'delivered_on']),
  loads: trip.loads.map((load) => omit(load, ['trip_id', 'seq'])),
});

export async function changeTrip({ db, member, params, body: { version, status, ...changes } }) {
  const before = found(await lockTrip(db, params.id));
  // A whole trip may be sent back with its status, but an attempt to set one must not pass for a success.
  if (status && status !== before.status) {
    ensureVersion(before, version);
    throw invalidFields({ status: "A trip's status follows its stops. To cancel it, use POST /trips/:id/cancel." });
  }
  const after = await applyChanges(db, before, changes);
  const fields = changedFields(comparable(before), comparable(after));
  if (fields.length === 0) return before;
  ensureVersion(before, version);
  // The history names fields but not their values, since a driver reads it and may not see the line haul.
  const details = { fields, driver_id: after.driver_id };
  return saveTripChange(db, member, { before, after, event: { action: 'edit', details } });
}

export async function callOffTrip({ db, member, params, body }) {
  const before = found(await lockTrip(db, params.id));
  const after = cancelTrip(before);
  if (after !== before) ensureVersion(before, body.version);
  return saveTripChange(db, member, { before, after, event: { action: 'cancel' } });
}
