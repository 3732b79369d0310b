import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import Papa from 'papaparse';
import { formatMoney, sumMoney } from '#rules/money';
import { ownerOperator } from './support/fleet.js';
import { sampleStatements } from './support/sampleStatements.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(server.stop);
const { admin, driver, empty, usual, long } = await sampleStatements(server.url);
const pdfium = await PDFiumLibrary.init();

const printed = (amount) => formatMoney(amount).replace('−', '-');
const NOVEMBER = '/statements.csv?from=2026-11-01&to=2026-11-30';

async function pdfPages(person, { id }) {
  const response = await person.request('GET', `/settlements/${id}/statement.pdf`);
  assert.equal(response.headers.get('content-type'), 'application/pdf');
  const pdf = await pdfium.loadDocument(new Uint8Array(await response.arrayBuffer()));
  return [...pdf.pages()].map((page) => page.getText().replace(/\s+/g, ' '));
}

async function csvRows(person, path) {
  const response = await person.request('GET', path);
  assert.equal(response.headers.get('content-type'), 'text/csv; charset=utf-8');
  return Papa.parse(await response.text(), { header: true, skipEmptyLines: true }).data;
}

const statementRows = (person, { id }) => csvRows(person, `/settlements/${id}/statement.csv`);

for (const [name, settlement] of Object.entries({ 'an empty': empty, 'a usual': usual, 'a 200-line': long })) {
  test(`the API, the PDF and the CSV agree on ${name} settlement`, async () => {
    const { trips, items, gross, deductions, net, amount_due } = await admin.get(`/settlements/${settlement.id}`);
    const amounts = [...trips.map(({ earnings }) => earnings), ...items.map(({ amount }) => amount)];

    const rows = await statementRows(admin, settlement);
    const csvAmounts = rows.map(({ Amount }) => Amount).filter(Boolean);
    assert.deepEqual(csvAmounts.sort(), amounts.sort());
    assert.equal(sumMoney(csvAmounts), net);
    assert.deepEqual(rows.map(({ Total }) => Total).filter(Boolean), [gross, deductions, net, amount_due]);

    const text = (await pdfPages(admin, settlement)).join(' ');
    for (const amount of amounts) assert.ok(text.includes(` ${printed(amount)} `), amount);
    for (const [label, amount] of Object.entries({ Gross: gross, Deductions: deductions, Net: net }))
      assert.ok(text.includes(`${label} ${printed(amount)}`), label);
  });
}

test("a driver's statement names the carrier, spells every name, and hides the line haul of a flat trip", async () => {
  const [text] = await pdfPages(driver, usual);
  const expected = [
    "O'Brien & Łukasz Hauling",
    'USDOT 1234567 · MC 765432',
    'Minh Nguyễn',
    'Сдача',
    '473 mi × $0.76',
    '25% of $2,400.00',
  ];
  for (const phrase of expected) assert.ok(text.includes(phrase), phrase);
  assert.doesNotMatch(text + JSON.stringify(await statementRows(driver, usual)), /7,?777/);
});

test('a long statement numbers its pages, repeats its heading, and says what carries over', async () => {
  const pages = await pdfPages(admin, long);
  pages.forEach((text, index) => assert.match(text, new RegExp(`Иван Петров Page ${index + 1} of ${pages.length}`)));
  assert.match(pages[1], /^Deductions, continued/);
  assert.ok(pages.at(-1).includes('$20,114.00 carries to the next settlement'));
});

test('a statement reads the same after the company and the driver are renamed', async () => {
  const before = await pdfPages(admin, usual);
  await admin.patch('/company', { name: 'Renamed', dot_number: '1' });
  await admin.patch(`/members/${driver.member.id}`, { full_name: 'Someone Else' });
  assert.deepEqual(await pdfPages(admin, usual), before);
});

test('no text in a CSV can run as a formula, and amounts stay numbers', async () => {
  const rows = [...(await statementRows(admin, usual)), ...(await statementRows(admin, empty))];
  const cells = rows.flatMap(Object.values);
  assert.deepEqual(cells.filter((cell) => /^[=+\-@]/.test(cell)).sort(), ['-23.10', '-342.54', '-377.21', '-50.00']);
  assert.ok(cells.includes('\'-2+3, "quoted" <b>\nsecond line'));
});

test("a period's CSV holds each issued settlement, and its lines add up to their nets", async () => {
  const settlements = await csvRows(admin, NOVEMBER);
  assert.deepEqual(
    settlements.map(({ Net }) => Net),
    [long.net, usual.net],
  );
  const lines = await csvRows(admin, `${NOVEMBER}&by=line`);
  assert.equal(sumMoney(lines.map(({ Amount }) => Amount)), sumMoney([long.net, usual.net]));
  assert.deepEqual(await csvRows(admin, '/statements.csv?from=2026-11-09&to=2026-11-30'), []);
  await assert.rejects(admin.get('/statements.csv?from=2020-01-01&to=2026-01-01'), {
    status: 400,
    message: /366 days/,
  });
});

test('paper shows a person only the settlements that they may see', async () => {
  assert.deepEqual(
    (await csvRows(driver, NOVEMBER)).map(({ Net }) => Net),
    [usual.net],
  );
  await assert.rejects(driver.get(`${NOVEMBER}&driver_id=${long.driver_id}`), { status: 404 });
  const stranger = await ownerOperator(server.url);
  assert.deepEqual(await csvRows(stranger, NOVEMBER), []);
  for (const person of [driver, stranger])
    for (const format of ['pdf', 'csv'])
      await assert.rejects(person.get(`/settlements/${long.id}/statement.${format}`), { status: 404 });
});
