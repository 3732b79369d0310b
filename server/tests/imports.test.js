import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';
import { chargeStamp } from '#rules/imports/importChoices';
import { sumMoney } from '#rules/money';
import { abandonBatch, insertBatchItems, openBatch } from '../models/importBatchModel.js';
import { readCharges } from '../services/imports/readCharges.js';
import { deliveredTrip, hire, ownerOperator } from './support/fleet.js';
import { WEEK } from './support/payroll.js';
import { cellsOf, COMDATA, EFS, EZPASS, importForm, longFuelFile } from './support/providerFiles.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(server.stop);

async function newOffice() {
  const admin = await ownerOperator(server.url);
  const [marta, jose] = [await hire(admin, 'driver', 'Marta Okoye'), await hire(admin, 'driver', 'José Duarte')];
  const preview = (content, fields) => admin.post('/imports', importForm(content, fields));
  return {
    admin,
    marta,
    jose,
    ids: { marta: marta.member.id, jose: jose.member.id },
    preview,
    save: (content, fields) => preview(content, { commit: true, ...fields }),
    waiting: async () => (await admin.get('/items?unsettled=true&limit=200')).items,
  };
}

const states = ({ rows }) => rows.map(({ state }) => state);
const fates = ({ rows }) =>
  rows.map(({ date, kind, amount, driver_id, state }) => [date, kind, amount, driver_id, state]);
const csv = (...lines) => lines.join('\n');

// For the tests that save nothing.
const { admin, marta, ids, preview } = await newOffice();

test('an EFS file bills the amount plus fees, and leaves an unknown card unmatched', async () => {
  const result = await preview(EFS);
  assert.deepEqual(fates(result), [
    ['2026-11-02', 'fuel', '-342.54', ids.marta, 'new'],
    ['2026-11-02', 'fuel', '-13.17', ids.marta, 'new'],
    ['2026-11-04', 'fuel', '-377.21', ids.marta, 'new'],
    ['2026-11-03', 'fuel', '-1054.02', ids.jose, 'new'],
    ['2026-11-13', 'other', '-14.75', ids.jose, 'new'],
    ['2026-11-05', 'fuel', '-179.95', null, 'unmatched'],
  ]);
  assert.deepEqual(
    [result.total, result.to_charge.amount, result.unmatched.amount],
    ['-1981.64', '-1801.69', '-179.95'],
  );
  assert.deepEqual(
    result.drivers.map(({ amount }) => amount),
    ['-732.92', '-1068.77'],
  );
  assert.deepEqual((await admin.get('/items')).items, []);
});

test('a Comdata row splits into fuel and an advance, and its rebate is passed on only when asked', async () => {
  const result = await preview(COMDATA);
  assert.equal(result.total, '-1687.92');
  assert.deepEqual(fates(result).slice(1, 3), [
    ['2026-11-03', 'fuel', '-741.91', ids.jose, 'new'],
    ['2026-11-03', 'advance', '-50.25', ids.jose, 'new'],
  ]);
  assert.equal((await preview(COMDATA, { pass_on_rebates: true })).total, '-1510.32');
});

test('an E-ZPass file skips its top-up, keeps equal tolls, and remembers a tag once assigned', async () => {
  const office = await newOffice();
  const result = await office.preview(EZPASS);
  assert.equal(result.total, '-164.15');
  assert.deepEqual(states(result), ['skipped', 'unmatched', 'unmatched', 'unmatched', 'unmatched']);
  await office.save(EZPASS, { choices: { assignments: { [result.rows[1].holder]: office.ids.jose } } });
  assert.equal(sumMoney((await office.waiting()).map(({ amount }) => amount)), '-142.35');

  const rest = await office.save(EZPASS, { driver_id: office.ids.marta });
  assert.deepEqual(states(rest), ['skipped', 'duplicate', 'duplicate', 'duplicate', 'new']);
  const nextYear = await office.preview(EZPASS.replaceAll('2026', '2027'));
  assert.deepEqual(nextYear.rows.map(({ driver_id }) => driver_id).slice(3), [office.ids.jose, office.ids.marta]);
});

/** A cell as a spreadsheet types it on opening the file. */
function typedCell(text) {
  const [, month, day, year] = /^(\d\d)\/(\d\d)\/(\d{4})$/.exec(text) ?? [];
  const iso = year ? `${year}-${month}-${day}` : text;
  if (/^\d{4}-\d\d-\d\d$/.test(iso)) return { value: new Date(iso), format: 'mm/dd/yy' };
  if (/^\d\d:\d\d/.test(text)) return { value: new Date(`1899-12-30T${text}Z`), format: 'h:mm:ss' };
  const number = text.replace(/[$, )]/g, '').replace('(', '-');
  return /^-?[\d.]+$/.test(number) ? Number(number) : text || null;
}

const asWorkbook = (text) =>
  writeExcelFile([['Weekly report'], [], ...cellsOf(text).map((row) => row.map(typedCell))]).toBuffer();

/** A workbook whose sheet has been rewritten, for what the writer cannot produce. */
async function editedWorkbook(text, edit) {
  const parts = unzipSync(await asWorkbook(text));
  const sheet = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [sheet]: strToU8(edit(strFromU8(parts[sheet]))) });
}

const withDelimiter = (delimiter) => (text) => Papa.unparse(cellsOf(text), { delimiter });

const RESAVINGS = {
  'as it is': (text) => text,
  'Windows-1252': (text) => iconv.encode(text.replaceAll('\n', '\r\n'), 'windows-1252'),
  'UTF-16 with tabs': (text) => iconv.encode(withDelimiter('\t')(text), 'utf16le', { addBOM: true }),
  'cells kept as text': (text) => Papa.unparse(cellsOf(text).map((row) => row.map((cell) => `="${cell}"`))),
  'ISO dates with short years': (text) => text.replace(/11\/(\d\d)\/2026|2026-11-(\d\d)/g, '26-11-$1$2'),
  'UTF-8 with a mark and a title': (text) => `\uFEFFReport, week 45\n\n${text.replaceAll('\n', '\n,,\n')}`,
  'decimal commas': (text) =>
    withDelimiter(';')(text)
      .replace('1,054', '1054')
      .replace(/(\d)\.(\d)/g, '$1,$2'),
  'lower case, with spaces': (text) => Papa.unparse(cellsOf(text.toLowerCase()), { delimiter: ', ', quotes: true }),
  'short dates, no leading zeros': (text) =>
    text.replace(/(\d\d)\/0?(\d+)\/2026/g, '$1/$2/26').replace(/,00(\d)/g, ',$1'),
  'month names': (text) => text.replace(/11\/(\d\d)\/2026|2026-11-(\d\d)/g, '$1$2-Nov-26'),
  'columns and rows in another order': (text) => {
    const [header, ...rows] = cellsOf(text).map((row) => row.reverse());
    return Papa.unparse([header, ...rows.reverse()]);
  },
  workbook: asWorkbook,
};

for (const [name, text] of Object.entries({ EFS, COMDATA, EZPASS })) {
  test(`${name} reads the same however it was re-saved, and is never charged twice`, async () => {
    const office = await newOffice();
    const fields = { driver_id: office.ids.marta };
    const original = await office.preview(text, fields);
    for (const [how, resave] of Object.entries(RESAVINGS))
      assert.deepEqual(fates(await office.preview(await resave(text), fields)).sort(), fates(original).sort(), how);

    await office.save(text, fields);
    for (const resave of Object.values(RESAVINGS)) await office.save(await resave(text), fields);
    assert.equal(sumMoney((await office.waiting()).map(({ amount }) => amount)), original.total);
  });
}

test('look-alike charges are counted, told apart by their time, and known again with digits lost', async () => {
  const { save, ids: own } = await newOffice();
  const charge = async (...lines) => states(await save(csv(...lines), { driver_id: own.marta }));
  const toll = '77,2026-11-03,45.00';
  assert.deepEqual(await charge('Tag,Date,Amount', toll), ['new']);
  assert.deepEqual(await charge('Tag,Date,Amount', toll, toll), ['duplicate', 'new']);
  assert.deepEqual(await charge('Tag,Date,Amount', '78,2026-11-03 13:20,45'), ['new']);
  assert.deepEqual(await charge('Tag,Date,Amount', '78,2026-11-03 19:02,45'), ['new']);
  assert.deepEqual(await charge('Tag,Date,Amount', '78,2026-11-03 7:02 PM,45', '78,2026-11-03,45'), [
    'duplicate',
    'duplicate',
  ]);

  const header = 'Card,Date,Reference,Amount';
  assert.deepEqual(await charge(header, '7083050030880013861,2026-11-04,123456789012,9'), ['new']);
  assert.deepEqual(await charge(header, '7.08305E+18,2026-11-04,1.23457E+11,9'), ['duplicate']);
});

test('credits stay credits, and every row that is not charged says why', async () => {
  const { rows, total } = await preview(
    csv(
      'Date,Driver,Description,Amount,Currency,Status',
      '2026-11-02,Marta Okoye,Diesel,"$1,054.02",USD,',
      '2026-11-02,Marta Okoye,Cash advance,100,,',
      '2026-11-03,Marta Okoye,Diesel,(6.00),USD,',
      '2026-11-03,,Wire 4471,-900,USD,',
      '2026-11-03,Marta Okoye,Diesel,50,USD,Voided',
      '2026-11-03,Marta Okoye,Declined,50,USD,',
      '2026-11-03,Marta Okoye,Refund,50,USD,',
      '2026-11-03,Marta Okoye,Diesel,50,CAD/Liters,',
      '2026-11-03,Marta Okoye,Diesel,C$50,,',
      '2026-02-30,Marta Okoye,Diesel,50,USD,',
      '2026-11-03,Marta Okoye,Diesel,#REF!,USD,',
      '2026-11-03,Marta Okoye,Diesel,1,054.02,USD,',
      'Total,,,1148.02,,',
    ),
  );
  assert.equal(total, '-1148.02');
  assert.deepEqual(
    rows.map(({ state, kind, amount, reason }) => `${state}: ${reason ?? `${kind} ${amount}`}`),
    [
      'new: fuel -1054.02',
      'new: advance -100.00',
      'new: fuel 6.00',
      'skipped: A payment or top-up.',
      'skipped: Cancelled.',
      'skipped: Cancelled.',
      'invalid: Called a refund, but signed like the charges. Enter it by hand.',
      'invalid: In CAD/Liters, not US dollars. Enter it by hand at the dollars billed.',
      'invalid: In C$, not US dollars. Enter it by hand at the dollars billed.',
      'invalid: "2026-02-30" under Date is not a date.',
      'invalid: "#REF!" under Amount is not an amount.',
      'invalid: This row has more cells than there are columns.',
      'skipped: A total row.',
    ],
  );
});

const read = (...lines) => readCharges({ bytes: Buffer.from(csv(...lines)), answers: {}, remembered: {} });

/** What each of some rows comes to, under these columns and a date and card. */
async function outcomes(header, ...rows) {
  const { charges } = await read(`Date,Card,${header}`, ...rows.map((row) => `2026-11-13,7,${row}`));
  return charges.map(({ state, kind, amount }) => state ?? `${kind} ${amount}`);
}

test('a row marked as a credit is never charged, whatever sign the charges have', async () => {
  const expected = ['fuel -100.00', 'fuel 6.00', 'fuel 7.00'];
  assert.deepEqual(await outcomes('Amount', '-100', '6.00 CR', '7CR'), expected);
  assert.deepEqual(await outcomes('Amount', '100 DR', '6.00 CR', '-7 CR'), expected);
  assert.deepEqual(await outcomes('Amount,DR/CR', '100,DR', '6,CR', '7,Credit'), expected);
  assert.deepEqual(
    await outcomes('Amount,Type,Status', '100,Debit,', '6,Credit,', '7,Debit,Reversed', '8,Debit,Failed'),
    ['fuel -100.00', 'invalid', 'invalid', 'skipped'],
  );
});

test('look-alike words and numbers are not misread, and a column of fees that is left out is named', async () => {
  assert.deepEqual(
    await outcomes('Item,Amount', 'DEF top-up,1 054.02', "Diesel cash price,1'054", 'ULSD,12 34', "ULSD,5'00"),
    ['fuel -1054.02', 'fuel -1054.00', 'invalid', 'invalid'],
  );
  const { charges, notices } = await read('Date,Amount,Fee,Service Fee', '13NOV2026,5,1,2', 'Nov 3rd 2026,5,1,2');
  assert.deepEqual(
    charges.map(({ date }) => date),
    ['2026-11-13', '2026-11-03'],
  );
  assert.deepEqual(notices, [{ message: '"Fee" was added as fees, and "Service Fee" was not.' }]);
});

test("tolls called payments are charges, and an unnamed top-up is no one's credit", async () => {
  const rows = ['7,Toll Payment,-5', '7,Toll Payment,-6', '7,Adjustment,2', '-,,300'].map((row) => `2026-11-02,${row}`);
  const result = await preview(csv('Date,Tag,Type,Amount', ...rows));
  assert.deepEqual(
    result.rows.map(({ amount }) => amount),
    ['-5.00', '-6.00', '2.00', null],
  );
});

test("a formula's error in a workbook is never read as nothing", async () => {
  const broken = (xml) => xml.replace(/<c r="C4".*?<\/c>/, '<c r="C4" t="e"><f>Z9</f><v>#REF!</v></c>');
  const { rows } = await preview(await editedWorkbook(csv('Date,Amount,Fees', '2026-11-02,5,1'), broken));
  assert.deepEqual([rows[0].state, rows[0].reason], ['invalid', '"#REF!" under Fees is not an amount.']);
});

test('an accent far down a Windows-1252 file is read', async () => {
  const file = `${longFuelFile(800, ['Marta Okoye'])}\n${EFS.split('\n')[4]}`;
  const { rows, holders } = await preview(iconv.encode(file, 'windows-1252'));
  assert.deepEqual([rows.at(-1).driver_id, holders['card:5472']], [ids.jose, '*5472 · JOSÉ DUARTE 315 · Unit 102']);
});

test('a row goes to whoever had the truck that day, and to nobody when that or the name is in doubt', async () => {
  const office = await newOffice();
  const { id: truck_id } = await office.admin.post('/trucks', { unit: '0101', plate: 'TX-99' });
  for (const [driver, day] of [
    [office.marta, '02'],
    [office.marta, '04'],
    [office.jose, '04'],
  ])
    await deliveredTrip(office.admin, driver, { truck_id, day: `2026-11-${day}` });
  const lukasz = await hire(office.admin, 'driver', "Łukasz O'Brien-Nguyễn");
  await hire(office.admin, 'driver', 'Jose Duarte');

  const { rows } = await office.preview(
    csv(
      'Date,Plate,Unit,Driver,Amount',
      '2026-11-02,,101,,1',
      '2026-11-02,TX 99,,,1',
      '2026-11-03,,101,,1',
      '2026-11-04,,101,,1',
      '2026-11-04,,101,"O BRIEN NGUYEN, LUKASZ",1',
      '2026-11-02,,101,JOSE DUARTE,1',
      '2026-11-04,,101,JOSE DUARTE,1',
    ),
  );
  const { marta: first, jose: second } = office.ids;
  assert.deepEqual(
    rows.map(({ driver_id }) => driver_id),
    [first, first, null, null, lukasz.member.id, null, second],
  );
  assert.match(rows[3].reason, /each had this truck/);
});

test('a missing or ambiguous column is asked about by name, once for a layout', async () => {
  const office = await newOffice();
  const file = csv('When,Driver,Amount,Cost', '2026-11-02,Marta Okoye,10,12');
  await assert.rejects(office.save(file), { status: 400, message: /as the date.*"Amount" and "Cost"/ });
  const { questions, headers } = await office.preview(file, { ask: true });
  assert.deepEqual(
    questions.map(({ field }) => field),
    ['columns.date', 'columns.amount'],
  );
  assert.deepEqual(headers[0], { name: 'When', example: '2026-11-02' });
  await assert.rejects(office.preview(file, { columns: { date: 'Day' } }), { message: /no column named "Day"/ });

  await office.save(file, { columns: { date: 'When', amount: 'Cost' } });
  assert.equal((await office.preview(csv('COST,AMOUNT,DRIVER,WHEN', '7,5,Marta Okoye,2026-11-09'))).total, '-7.00');
  await assert.rejects(preview(file), { code: 'import_needs_answer' });
});

test('a date or an amount that could be read two ways is never read silently', async () => {
  const usDates = await preview(csv('Date,Amount', '11/02/2026,5'));
  assert.equal(usDates.rows[0].date, '2026-11-02');
  assert.match(usDates.notices[0].message, /cannot be told apart in 11\/02\/2026/);
  assert.equal((await preview(csv('Date,Amount', '11/02/2026,5', '13/02/2026,5'))).rows[0].date, '2026-02-11');

  assert.equal((await preview(csv('Date,Amount', '13-11-26,5', '20-11-26,5'))).rows[0].date, '2026-11-13');
  await assert.rejects(preview(csv('Date,Amount', '26-11-13,5')), { message: /Day and year/ });

  const foreign = csv('Date;Amount', '02.11.2026;1.054');
  await assert.rejects(preview(foreign), { message: /decimal mark.*1\.054.*Day and month/ });
  const { rows } = await preview(foreign, { date_order: 'day_first', decimal_mark: 'comma' });
  assert.deepEqual([rows[0].date, rows[0].amount], ['2026-11-02', '-1054.00']);
});

test('what the office leaves out, or the company pays, stays out of the next import too', async () => {
  const office = await newOffice();
  const choices = { left_out_lines: [3], left_out_kinds: ['other'], charged_kinds: { [office.ids.jose]: ['other'] } };
  const saved = await office.save(EFS, { choices });
  assert.deepEqual(states(saved), ['new', 'skipped', 'new', 'skipped', 'skipped', 'unmatched']);
  assert.deepEqual(states(await office.preview(EFS)), [
    'duplicate',
    'duplicate',
    'duplicate',
    'skipped',
    'duplicate',
    'unmatched',
  ]);

  const path = `/members/${office.ids.jose}/charged-kinds`;
  const dispatcher = await hire(office.admin, 'dispatcher', 'Dana');
  const chargeFuel = importForm(EFS, { commit: true, choices: { charged_kinds: { [office.ids.jose]: ['fuel'] } } });
  await assert.rejects(dispatcher.post('/imports', chargeFuel), { status: 403 });
  assert.deepEqual(await dispatcher.get(path), { kinds: ['other'] });
  await office.admin.put(path, { kinds: ['fuel'] });
  assert.equal((await office.preview(EFS)).to_charge.amount, '-1054.02');
});

test('simultaneous and repeated saves charge once, and a save that differs from its preview is refused', async () => {
  const office = await newOffice();
  const seen = chargeStamp(await office.preview(COMDATA));
  const id = randomUUID();
  const saves = await Promise.all([1, 2, 3].map(() => office.save(COMDATA, { id, seen })));
  assert.deepEqual(
    saves.map((saved) => saved.import.item_count),
    [4, 4, 4],
  );
  await assert.rejects(office.save(COMDATA, { seen }), { code: 'import_changed' });
  await Promise.all([1, 2, 3].map(() => office.save(EFS)));
  assert.equal((await office.waiting()).length, 9);
});

test('a save that was cut off charges nobody, blocks nothing, and is cleared away', async () => {
  const office = await newOffice();
  const inCompany = (work) => server.services.database.inCompany(office.admin.company.id, work);
  const id = randomUUID();
  const batch = await inCompany((db) => openBatch(db, id));
  const stored = { driver_id: office.ids.marta, kind: 'fuel', amount: '-342.54', date: WEEK.period_start };
  await inCompany((db) => insertBatchItems(db, batch.id, JSON.stringify([stored])));
  for (const path of ['/items', '/imports']) assert.deepEqual((await office.admin.get(path)).items, []);
  assert.equal((await office.admin.get(`/members/${office.ids.marta}/balances`)).unpaid.total, '0.00');
  assert.deepEqual((await office.admin.post('/pay-runs', WEEK)).items, []);

  await inCompany((db) => abandonBatch(db, batch.id));
  const saved = await office.save(longFuelFile(1001, ['Marta Okoye']), { id });
  assert.deepEqual(await office.admin.get(`/imports/${id}/progress`), { stored_share: 1 });
  const { unpaid } = await office.admin.get(`/members/${office.ids.marta}/balances`);
  assert.equal(unpaid.total, saved.total);
  await office.admin.delete(`/imports/${id}`);
  assert.deepEqual(await inCompany((db) => db.many({ text: 'SELECT id FROM items' })), []);
});

test('an import can be undone until one of its items is in a settlement', async () => {
  const office = await newOffice();
  const first = (await office.save(EFS)).import;
  await assert.rejects(admin.delete(`/imports/${first.id}`), { status: 404 });
  await office.admin.delete(`/imports/${first.id}`);
  assert.deepEqual(await office.waiting(), []);

  const second = (await office.save(EFS)).import;
  const draft = await office.admin.post('/settlements', { driver_id: office.ids.marta, ...WEEK });
  assert.equal(draft.deductions, '732.92');
  await assert.rejects(office.admin.delete(`/imports/${second.id}`), { code: 'import_settled' });
  assert.equal((await office.waiting()).length, 2);
  const { items } = await office.admin.get('/imports');
  assert.deepEqual(
    items.map(({ filename, can_undo }) => [filename, can_undo]),
    [['week 45 – José.csv', false]],
  );
});

test('only the office imports, and only onto its own drivers', async () => {
  await assert.rejects(marta.post('/imports', importForm(EFS)), { status: 403 });
  const stranger = (await ownerOperator(server.url)).member.id;
  await assert.rejects(preview(EFS, { commit: true, driver_id: stranger }), { status: 400 });
  await assert.rejects(preview(EFS, { choices: { assignments: { 'card:8046': stranger } } }), { status: 400 });
});

test('a file that is broken or past a limit is refused by name', async () => {
  const workbook = await asWorkbook(EFS);
  const swollen = Buffer.from(zipSync({ ...unzipSync(workbook), 'xl/huge.xml': randomBytes(200_000) }));
  const farCell = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
  swollen.writeUInt32LE(151 * 2 ** 20, swollen.lastIndexOf('PK\x01\x02') + 24);
  const refusals = [
    ['', /no rows/],
    [EFS.split('\n')[0], /no rows/],
    [csv('2026-11-02,5.00', '2026-11-03,6.00'), /no row of column names/],
    [EFS.replace('PRAIRIE', '"PRAIRIE'), /Row 5 has a quotation mark/],
    ['%PDF-1.7\n', /not a CSV or XLSX/],
    [workbook.subarray(0, 900), /not a CSV or XLSX/],
    [swollen, /unpacks to over the limit of 150 MB/],
    [await editedWorkbook(EFS, (xml) => xml.replace('</sheetData>', farCell)), /limit of 10,000,000 cells/],
    [longFuelFile(50_001, ['Marta Okoye']), /50,000 rows/],
    [Buffer.alloc(20 * 2 ** 20 + 1, 'a'), /20 MB/],
  ];
  for (const [content, message] of refusals) await assert.rejects(preview(content), { message });
  await assert.rejects(preview(EFS, { columns: '{' }), { status: 400, message: /not valid JSON/ });
});
