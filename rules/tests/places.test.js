import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { estimateMiles } from '#rules/miles';
import { loadGazetteer } from '#rules/places/loadGazetteer';
import { TOWNS } from '#rules/places/placeTable';

const gazetteer = await loadGazetteer();
const labels = (typed) => gazetteer.search(typed).map(({ label }) => label);

test('a place is found however people write it', () => {
  const spellings = {
    'Saint Louis, MO': ['St. Louis', 'st louis mo', 'SAINT LOUIS, Missouri', '1 Arch Dr, St Louis'],
    'Fort Worth, TX': ['Ft Worth, Texas', 'fort worth tx', ' Ft. Worth,TX, USA '],
    'Mount Vernon, IL': ['Mt Vernon IL', "O'Brien Foods, 12 Oak St Mt. Vernon Illinois"],
    'Chicago, IL 60606': ['60606', '233 S Wacker Dr, Chicago, IL 60606-1234', '233 S Wacker Dr 60606'],
    'Charleston, WV': ['Charleston West Virginia', 'Charleston, WV 99999'],
    'Washington, DC': ['Washington, D.C.'],
    'New York, NY': ['New York', 'NYC'],
    'Canon City, CO': ['Cañon City, CO'],
    'Dekalb, IL': ['De Kalb, IL'],
  };
  for (const [label, ways] of Object.entries(spellings)) {
    for (const typed of ways) assert.equal(gazetteer.resolve(typed)?.label, label, typed);
  }
});

test('every town in the table is found by its own label', () => {
  for (const row of TOWNS.split('\n')) {
    const label = row.split('|', 2).join(', ');
    assert.equal(gazetteer.resolve(label)?.label, label);
  }
});

test('nothing is guessed for an unknown, foreign or ambiguous place', () => {
  const unsure = [
    'Springfield',
    'Portland',
    'Indiana',
    'Nowhere Springs, TX',
    'Toronto, Ontario',
    'Monterrey, NL 64010',
  ];
  for (const typed of [...unsure, '1 Main St Suite 10001', '00000', '=1+1', '', ',']) {
    assert.equal(gazetteer.resolve(typed), null, typed);
  }
});

test('towns near a zone border keep their own time', () => {
  const zones = {
    New_York: `Chattanooga TN, Graysville TN, Indianapolis IN, Louisville KY, Magnolia KY, Mount Sherman KY,
      Phenix City AL, Lanett AL, Valley AL, Smiths Station AL, Port St Joe FL`,
    Chicago: `Gary IN, Pensacola FL, Wewahitchka FL, Williston ND, Cartwright ND, Flasher ND, Columbia KY, Laredo TX,
      Fort Pierre SD, Valentine NE, Salem AL`,
    Denver: `El Paso TX, Ontario OR, Goodland KS, Window Rock AZ, Indian Wells AZ, Warren ID, Jackpot NV, Kenton OK`,
    Phoenix: `Yuma AZ, Flagstaff AZ, Keams Canyon AZ, Fredonia AZ, Marble Canyon AZ, Gray Mountain AZ, Sanders AZ,
      Chambers AZ`,
    Los_Angeles: `Needles CA, Blaine WA, Coeur d'Alene ID, Lucile ID`,
  };
  for (const [zone, towns] of Object.entries(zones)) {
    for (const town of towns.split(',')) assert.equal(gazetteer.resolve(town).time_zone, `America/${zone}`, town);
  }
});

test('half-typed text suggests the largest places first', () => {
  assert.equal(labels('chi')[0], 'Chicago, IL');
  assert.equal(labels('st lo')[0], 'Saint Louis, MO');
  assert.equal(labels('dallas t')[0], 'Dallas, TX');
  assert.deepEqual(labels('portland').slice(0, 2), ['Portland, OR', 'Portland, ME']);
  assert.equal(labels('6060')[0], 'Chicago, IL 60601');
});

test('any text gets an answer within the limit', () => {
  const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-zé0-9#|, .]{0,30}$/));
  fc.assert(
    fc.property(anyText, (typed) => gazetteer.search(typed, 5).length <= 5),
    { seed: 1, numRuns: 500 },
  );
});

test('miles are the straight line times 1.17', () => {
  const oneDegreeOfLatitude = 69.094;
  assert.equal(
    estimateMiles([
      { lat: 30, lng: -97 },
      { lat: 40, lng: -97 },
    ]),
    Math.round(10 * oneDegreeOfLatitude * 1.17),
  );
});
