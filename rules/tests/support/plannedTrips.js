import { BLANK_TRIP } from '#rules/tripEditing';
import { fromWallTime } from '#rules/zones';

export const CHICAGO = { address: 'Chicago, IL', lat: 41.85, lng: -87.68, time_zone: 'America/Chicago' };
export const OMAHA = { address: 'Omaha, NE', lat: 41.26, lng: -96.0, time_zone: 'America/Chicago' };
export const DENVER = { address: 'Denver, CO', lat: 39.74, lng: -104.98, time_zone: 'America/Denver' };
export const UNKNOWN = { address: 'The old mill', lat: null, lng: null, time_zone: 'America/Chicago' };

/** An instant from the time that a place's clocks show. */
export const at = (place, wallTime) => fromWallTime(wallTime, place.time_zone);

export const stopIn = (place, type, opens, closes = opens, fields = {}) => ({
  id: `${type} ${place.address} ${opens}`,
  type,
  ...place,
  appt_from: at(place, opens),
  appt_to: at(place, closes),
  arrived_at: null,
  departed_at: null,
  ...fields,
});

/** The worked example: 1,100 miles from Chicago to Denver, with the pickup opening on 1 March at 08:00. */
export const toDenver = ({ pickup, delivery, ...fields } = {}) => ({
  ...BLANK_TRIP,
  id: 'to-denver',
  reference: 'L-1',
  loaded_miles: 1100,
  stops: [
    stopIn(CHICAGO, 'pickup', '2027-03-01T08:00', '2027-03-01T10:00', pickup),
    stopIn(DENVER, 'delivery', '2027-03-02T08:00', '2027-03-02T17:00', delivery),
  ],
  ...fields,
});
