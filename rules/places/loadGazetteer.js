import { Gazetteer } from './Gazetteer.js';

let gazetteer;

/** The place table is a megabyte, so it is loaded on first use. In a browser that is a download, which may fail. */
export async function loadGazetteer() {
  const table = await import('./placeTable.js');
  gazetteer ??= new Gazetteer(table);
  return gazetteer;
}
