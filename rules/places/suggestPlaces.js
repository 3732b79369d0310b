import { compareCodes } from '../sorting.js';
import { knownPlace } from '../tripForm/stopValues.js';
import { placeKey, wordsOf } from './placeKey.js';

const SUGGESTIONS = 6;

/** The distinct places of some trips, latest first. */
export function recentPlaces(trips) {
  const stops = trips.flatMap((trip) => trip.stops).filter((stop) => stop.time_zone);
  stops.sort((left, right) => compareCodes(right.appt_from, left.appt_from));
  const byAddress = new Map();
  for (const stop of stops) if (!byAddress.has(stop.address)) byAddress.set(stop.address, stop);
  return [...byAddress.values()].map((stop) => ({ place: knownPlace(stop), words: wordsOf(stop.address) }));
}

/** Places to offer for typed text, as `{ address, lat, lng, time_zone }`: recent ones first. None once one is chosen. */
export function suggestPlaces(typed, recents, gazetteer) {
  const key = placeKey(wordsOf(typed));
  const startsAWord = ({ words }) => words.some((_, index) => placeKey(words.slice(index)).startsWith(key));
  const recent = [];
  for (const candidate of recents) {
    if (recent.length < SUGGESTIONS && startsAWord(candidate)) recent.push(candidate.place);
  }
  // Offering the town for a street address would replace the street.
  const hasStreet = /\d.*[a-z]/i.test(typed);
  const towns = hasStreet ? [] : (gazetteer?.search(typed, SUGGESTIONS) ?? []);
  const places = [...recent, ...towns.map((town) => knownPlace({ ...town, address: town.label }))];
  if (places.some(({ address }) => address === typed.trim())) return [];
  return places
    .filter((place, index) => places.findIndex(({ address }) => address === place.address) === index)
    .slice(0, SUGGESTIONS);
}
