import { placeKey, wordsOf } from './placeKey.js';

const keyOfRow = (row) => placeKey(wordsOf(row.slice(0, row.indexOf('|'))));

/** Reads the place table where it lies. Its rows are sorted, so opening it builds no index and a phone does not stall. */
export class TownIndex {
  #text;
  #rows;
  #zones;

  constructor({ TOWNS, ZONES }) {
    this.#text = TOWNS;
    this.#rows = TOWNS.split('\n');
    this.#zones = ZONES;
  }

  /** The towns with this key, largest first. */
  named(key, state) {
    return this.#between(key, `${key} `, state ? [state] : null, Infinity);
  }

  startingWith(key, states, limit) {
    return this.#between(key, `${key}~`, states, limit);
  }

  /** The places whose ZIP code starts with some digits. */
  withZip(digits, limit) {
    const places = [];
    for (let at = -1; places.length < limit;) {
      at = this.#text.indexOf(`#${digits}`, at + 1);
      if (at < 0) break;
      const [zip, north = 0, east = 0] = /[^#\n]+/.exec(this.#text.slice(at, at + 24))[0].split(' ');
      const row = this.#text.slice(this.#text.lastIndexOf('\n', at) + 1, at);
      places.push(this.#read(row, { zip, north: Number(north), east: Number(east) }));
    }
    return places;
  }

  #between(fromKey, toKey, states, limit) {
    const marks = states?.map((state) => `|${state}|`);
    return this.#rows
      .slice(this.#position(fromKey), this.#position(toKey))
      .filter((row) => !marks || marks.some((mark) => row.includes(mark)))
      .map((row) => ({ row, size: row.split('#').length - 1 }))
      .sort((left, right) => right.size - left.size)
      .slice(0, limit)
      .map(({ row, size }) => ({ ...this.#read(row), size }));
  }

  #position(key) {
    let [low, high] = [0, this.#rows.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (keyOfRow(this.#rows[middle]) < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  #read(row, { zip, north = 0, east = 0 } = {}) {
    const [town, state, zone, lat, lng] = row.split('|', 5);
    return {
      town,
      state,
      label: zip ? `${town}, ${state} ${zip}` : `${town}, ${state}`,
      lat: (Number(lat) + north) / 100,
      lng: (Number(lng) + east) / 100,
      time_zone: this.#zones[zone],
    };
  }
}
