import { plainLetters } from '../plainLetters.js';

const ABBREVIATIONS = new Map(
  Object.entries({
    st: 'saint',
    ste: 'sainte',
    ft: 'fort',
    mt: 'mount',
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
  }),
);

/** Lower-case words without accents or punctuation. */
export const wordsOf = (text) => plainLetters(text).match(/[a-z0-9]+/g) ?? [];

/**
 * What all spellings of a name share: "St. Louis" and "Saint Louis", "De Kalb" and "DeKalb".
 * The last word is never expanded, since "st" may be the start of "Stockton".
 */
export const placeKey = (words) =>
  words.map((word, index) => (index < words.length - 1 && ABBREVIATIONS.get(word)) || word).join('');
