import { plainLetters } from './plainLetters.js';
import { pickupDay } from './stops.js';

const LONGEST_WORD = 24;
const MOST_QUERY_WORDS = 12;
const SPOKEN_DIGITS = 4;

/** Plain letters, apart from digits: "L-1001" and "l1001" are alike. */
const wordsOf = (text) =>
  (plainLetters(text).match(/\p{L}+|\p{N}+/gu) ?? []).map((word) => [...word].slice(0, LONGEST_WORD).join(''));

/** A trip matches a search when each of these begins one of its terms. */
export const queryWords = (query) => [...new Set(wordsOf(query ?? ''))].slice(0, MOST_QUERY_WORDS);

/** The words that find a trip. People quote a long load number by its last four digits, so those count too. */
export function searchTerms({ reference, stops, loads }) {
  const numbering = wordsOf([reference, ...loads.map((load) => load.broker_ref)].join(' '));
  const endings = numbering.filter((word) => /^\d+$/.test(word)).map((digits) => digits.slice(-SPOKEN_DIGITS));
  return [...new Set([...numbering, ...endings, ...stops.flatMap((stop) => wordsOf(stop.address))])];
}

/** The terms, each after a space, so that "contains a space and then the word" means "begins a term". */
export const searchText = (trip) => ['', ...searchTerms(trip)].join(' ');

export const isUnassigned = (trip) => trip.status === 'planned' && !trip.driver_id;

/** What `GET /trips` does with these filters, as a test of one trip, for trips that the device holds. */
export function tripFilter({ q, status, driver_id, unassigned, from, to }) {
  const beginnings = queryWords(q).map((word) => ` ${word}`);
  const hasAll = (text) => beginnings.every((beginning) => text.includes(beginning));
  return (trip) =>
    (!status || trip.status === status) &&
    (!driver_id || trip.driver_id === driver_id) &&
    (!unassigned || isUnassigned(trip)) &&
    (!from || pickupDay(trip) >= from) &&
    (!to || pickupDay(trip) <= to) &&
    (!q?.trim() || (beginnings.length > 0 && hasAll(searchText(trip))));
}
