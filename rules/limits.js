const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  jsonBytes: MEGABYTE,
  miles: 9999,
  amount: '9999999.99',
  unitRate: '1000',
  stopsPerTrip: 50,
  loadsPerTrip: 50,
  linesPerSettlement: 2000,
  messageCharacters: 4000,
  recordsPerPage: 200,
  fileBytes: 20 * MEGABYTE,
  pagesPerDocument: 50,
  imagePixels: 100_000_000,
  importRows: 50_000,
};
