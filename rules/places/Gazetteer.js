import { pick } from '../objects.js';
import { placeKey, wordsOf } from './placeKey.js';
import { TownIndex } from './TownIndex.js';

const COUNTRY = /[\s,]+(usa?|u\.s\.(a\.?)?|united states( of america)?)$/i;
const ENDING_ZIP = /(?:^|[\s,])(\d{5})(?:-?\d{4})?$/;
const UNIT_NUMBER_FOLLOWS = /(\b(box|suite|ste|unit|apt|dock|door|bldg)\.?|#)\s*$/i;
const NEW_YORK_CITY = ['new york', 'new york city', 'nyc'];
const LONGEST_STATE_WORDS = 3;
const LONGEST_TOWN_WORDS = 6;

// A name without a state means its largest bearer only when that has this many times the ZIP codes of the next.
const CLEAR_LEAD = 10;

const asPlace = (town) => pick(town, ['label', 'lat', 'lng', 'time_zone']);
const partsOf = (text) => text.split(/[,\n]/).filter((part) => wordsOf(part).length > 0);
const withoutLastWords = (text, count) => text.slice(0, [...text.matchAll(/[a-z0-9]+/gi)].at(-count)?.index);

/** Finds US places from what people type. A place is `{ label, lat, lng, time_zone }`. */
export class Gazetteer {
  #towns;
  #states = new Map();

  constructor(table) {
    this.#towns = new TownIndex(table);
    for (const [code, name] of Object.entries(table.STATES)) {
      for (const spelling of [code, [...code].join(' '), name]) this.#states.set(wordsOf(spelling).join(' '), code);
    }
  }

  /** The one place that a town, ZIP code or street address names. Null if it is unknown or could be several. */
  resolve(typed) {
    const text = typed.trim().replace(COUNTRY, '');
    const zip = ENDING_ZIP.exec(text);
    const town = zip ? this.#byZip(zip[1], text.slice(0, zip.index)) : this.#byName(text);
    return town ? asPlace(town) : null;
  }

  /** Places that half-typed text may mean: the one that it names already, then the largest. */
  search(typed, limit = 8) {
    const digits = /^\s*(\d{1,5})\s*$/.exec(typed)?.[1];
    const towns = digits ? this.#towns.withZip(digits, limit) : this.#completions(wordsOf(typed), limit);
    const places = [this.resolve(typed), ...towns.map(asPlace)].filter(Boolean);
    return [...new Map(places.map((place) => [place.label, place])).values()].slice(0, limit);
  }

  #completions(words, limit) {
    if (words.length === 0) return [];
    const towns = this.#towns.startingWith(placeKey(words), null, limit);
    for (let count = 1; count <= LONGEST_STATE_WORDS && count < words.length; count += 1) {
      const begun = words.slice(-count).join(' ');
      const states = [...this.#states].filter(([spelling]) => spelling.startsWith(begun)).map(([, code]) => code);
      const key = placeKey(words.slice(0, -count));
      towns.unshift(...this.#towns.named(key).filter(({ state }) => states.includes(state)));
      if (this.#states.has(begun)) towns.push(...this.#towns.startingWith(key, [this.#states.get(begun)], limit));
    }
    return towns;
  }

  /** Five digits may also be a suite, a mistyped code or a Mexican one, so the words before them must agree. */
  #byZip(digits, before) {
    const [town] = this.#towns.withZip(digits, 1);
    const words = wordsOf(before);
    if (!town) return this.#byName(before);
    if (words.length === 0 || this.#stateEndings(before).some(({ state }) => state === town.state)) return town;
    if (words.join('').endsWith(wordsOf(town.town).join(''))) return town;
    const named = this.#byName(before);
    if (named) return named.town === town.town && named.state === town.state ? town : named;
    const isOnlyStreet = /^\d[^,]*,?\s*$/.test(before) && !UNIT_NUMBER_FOLLOWS.test(before);
    return isOnlyStreet ? town : null;
  }

  #byName(text) {
    for (const { state, before } of this.#stateEndings(text)) {
      const town = this.#townEnding(before, state);
      if (town) return town;
    }
    return this.#withoutState(text);
  }

  #withoutState(text) {
    const [name = '', before] = partsOf(text).reverse();
    // The last part is a town if it stands alone or follows a street, and not in "Toronto, Ontario".
    if (before && !/\d/.test(before)) return null;
    const words = wordsOf(name);
    if (NEW_YORK_CITY.includes(words.join(' '))) return this.#towns.named('newyork', 'NY')[0];
    if (this.#states.has(words.join(' '))) return null;
    const [largest, next] = this.#towns.named(placeKey(words));
    return next && largest.size < next.size * CLEAR_LEAD ? null : largest;
  }

  /** Each way in which text ends with a state: "West Virginia" may also be "West", Virginia. */
  #stateEndings(text) {
    const words = wordsOf(text);
    const endings = [];
    for (let count = Math.min(LONGEST_STATE_WORDS, words.length); count > 0; count -= 1) {
      const state = this.#states.get(words.slice(-count).join(' '));
      if (state) endings.push({ state, before: withoutLastWords(text, count) });
    }
    return endings;
  }

  /** After a street with no comma, the town is the longest run of last words that names one. */
  #townEnding(text, state) {
    const words = wordsOf(partsOf(text).at(-1) ?? '');
    const fewest = words.some((word) => /\d/.test(word)) ? 1 : Math.max(1, words.length);
    for (let count = Math.min(LONGEST_TOWN_WORDS, words.length); count >= fewest; count -= 1) {
      const [town] = this.#towns.named(placeKey(words.slice(-count)), state);
      if (town) return town;
    }
    return null;
  }
}
