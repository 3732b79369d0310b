import { pick } from '#rules/objects';
import { oversees } from '#rules/roles';
import { applyTap, correctTimes, undoTap } from '#rules/tracking';
import { tripSeenBy } from '#rules/visibility';
import { hasTripEvent } from '../models/tripEventModel.js';
import { lockTripOfStop } from '../models/tripModel.js';
import { saveTripChange } from '../services/trips/tripRecorder.js';
import { ensure } from '../utils/guards.js';

function stopTimes(trip, stopId) {
  const stop = trip.stops.find(({ id }) => id === stopId);
  return pick(stop, ['arrived_at', 'departed_at']);
}

const stopUseCase =
  (action, change) =>
  async ({ db, member, params, now, body: { client_id, ...input } }) => {
    const before = await lockTripOfStop(db, params.id);
    // A change that was applied is confirmed whatever has happened since, with no body if the trip has been taken away.
    const isRepeat = before && client_id && (await hasTripEvent(db, before.id, client_id, member.id));
    if (isRepeat) return tripSeenBy(member, before) ?? undefined;
    ensure(before && oversees(member, before.driver_id), 'trip_not_yours');

    const after = change(before, { action, ...input, stop_id: params.id }, now);
    const details = { stop_id: params.id, from: stopTimes(before, params.id), to: stopTimes(after, params.id) };
    return saveTripChange(db, member, { before, after, event: { id: client_id, action, details } });
  };

export const arriveAtStop = stopUseCase('arrive', applyTap);
export const departFromStop = stopUseCase('depart', applyTap);
export const undoStopTap = stopUseCase('undo', undoTap);
export const correctStopTimes = stopUseCase('correct', correctTimes);
