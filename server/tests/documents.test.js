import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { LIMITS } from '#rules/limits';
import { sweepFiles } from '../services/files/fileStorage.js';
import { deliveredTrip, hire, ownerOperator, smallFleet, tripBody } from './support/fleet.js';
import { downloadFile, pagePicture, postDocument, postFile, samplePdf, samplePhoto } from './support/sampleFiles.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(server.stop);
const { admin, dispatcher, driver, colleague } = await smallFleet(server.url);
const stranger = await ownerOperator(server.url);

const NOT_FOUND = { status: 404 };
const assign = () => dispatcher.post('/trips', tripBody({ driver_id: driver.member.id }));
const idsListed = async (person, query = '') => (await person.get(`/documents?${query}`)).items.map(({ id }) => id);

async function filesOnDisk() {
  const entries = await readdir(path.join(server.env.DATA_DIR, 'files'), { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}

async function sweepAfter({ member }, interval) {
  const transaction = (work) => server.services.database.inCompany(member.company_id, work);
  await transaction((db) => db.many(sql`UPDATE files SET review_at = review_at - ${interval}::interval`));
  await sweepFiles({ transaction, services: server.services });
}

async function assertUpright(bytes, size) {
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  assert.deepEqual([info.width, info.height], size);
  assert.ok(data[0] > 200 && data[1] < 60, 'the red mark is at the top left');
}

describe('files', () => {
  test('a sideways photo is stored upright, at 2,000 px, without its metadata', async () => {
    const page = await pagePicture({ width: 3000, height: 4000 }).jpeg().toBuffer();
    const sideways = await sharp(page).rotate(-90).withMetadata({ orientation: 6 }).toBuffer();
    const { storage_key } = await postFile(driver, sideways);
    const stored = await downloadFile(driver, storage_key);
    await assertUpright(stored, [1500, 2000]);
    await assertUpright(await downloadFile(driver, storage_key, 'thumbnail_url'), [300, 400]);
    assert.equal((await sharp(stored).metadata()).exif, undefined);
  });

  test('a HEIC photo becomes an upright JPEG', async () => {
    const file = await postFile(driver, await readFile(new URL('fixtures/sideways.heic', import.meta.url)));
    assert.equal(file.mime, 'image/jpeg');
    await assertUpright(await downloadFile(driver, file.storage_key), [300, 400]);
  });

  test('a file is judged by its content, not its name, and a PDF is kept byte for byte', async () => {
    const pdf = await samplePdf(3);
    const file = await postFile(driver, pdf, { name: 'Nguyễn <b>.jpg' });
    assert.deepEqual([file.mime, file.pages], ['application/pdf', 3]);
    assert.deepEqual(await downloadFile(driver, file.storage_key), pdf);
  });

  test('each kind of bad file is refused by name, and nothing of it is kept', async () => {
    const photo = await samplePhoto();
    const giant = Buffer.from(photo);
    giant.writeUInt32BE((10_001 << 16) + 10_000, giant.indexOf('ffc0', 'hex') + 5);
    const refusals = [
      ['file_type_refused', Buffer.from('<script>alert(1)</script>')],
      ['file_type_refused', Buffer.alloc(0)],
      ['file_type_refused', await pagePicture().gif().toBuffer()],
      ['file_damaged', photo.subarray(0, photo.length - 300)],
      ['file_damaged', Buffer.from('%PDF-1.7 and no more')],
      ['file_locked', await samplePdf(1, { userPassword: 'secret', ownerPassword: 'secret' })],
      ['too_many_pages', await samplePdf(51)],
      ['too_many_pixels', giant],
      ['file_too_large', Buffer.alloc(LIMITS.fileBytes + 1)],
    ];
    const before = await filesOnDisk();
    for (const [code, bytes] of refusals) await assert.rejects(postFile(driver, bytes), { code });
    await assert.rejects(driver.post('/files', {}), { code: 'file_missing' });
    assert.equal(await filesOnDisk(), before);
  });

  test('a file of exactly 20 MB is accepted', async () => {
    const photo = await samplePhoto();
    assert.equal((await postFile(driver, Buffer.concat([photo], LIMITS.fileBytes))).mime, 'image/jpeg');
  });

  test("repeating an upload stores it once, and nobody else's upload can take its key", async () => {
    const [id, photo, before] = [randomUUID(), await samplePhoto(), await filesOnDisk()];
    const [first, second] = await Promise.all([postFile(driver, photo, { id }), postFile(driver, photo, { id })]);
    assert.deepEqual([first.storage_key, second], [id, first]);
    await assert.rejects(postFile(colleague, await samplePdf(), { id }), { status: 409 });
    assert.equal(await filesOnDisk(), before + 2);
    assert.deepEqual(await downloadFile(driver, id), photo);
  });

  test('a link works for five minutes, and only as it was signed', async (context) => {
    const { url } = await driver.get(`/files/${(await postFile(driver)).storage_key}`);
    const statusOf = async (link) => (await fetch(link)).status;
    assert.equal(await statusOf(url), 200);
    assert.equal(await statusOf(url.replace(/.{4}$/, 'AAAA')), 403);
    assert.equal(await statusOf(url.replace(/token=.*/, `token=${driver.tokens.access_token}`)), 403);
    context.mock.timers.enable({ apis: ['Date'], now: Date.now() + 301_000 });
    assert.equal(await statusOf(url), 403);
  });

  test('a file that someone cannot see can be neither opened nor attached by them', async () => {
    const { storage_key } = await postFile(driver);
    for (const person of [colleague, stranger]) {
      await assert.rejects(person.get(`/files/${storage_key}`), NOT_FOUND);
      const document = { doc_type: 'cdl', owner_type: 'driver', storage_keys: [storage_key] };
      await assert.rejects(person.post('/documents', document), { status: 400, message: /not available/ });
    }
  });

  test("a receipt opens to the item's driver, and an attachment to the conversation, even once its document is deleted", async () => {
    const [receipt, attachment] = [await postDocument(admin), await postDocument(admin)];
    const item = { driver_id: driver.member.id, kind: 'fuel', amount: '-10', date: '2026-11-02' };
    await admin.post('/items', { ...item, receipt_key: receipt.storage_key });
    const chat = await admin.post('/conversations', { kind: 'direct', member_ids: [driver.member.id] });
    await admin.post('/messages', {
      conversation_id: chat.id,
      client_id: randomUUID(),
      attachment_key: attachment.storage_key,
    });
    for (const { id, storage_key } of [receipt, attachment]) {
      await admin.delete(`/documents/${id}`);
      await assertUpright(await downloadFile(driver, storage_key), [300, 400]);
      await assert.rejects(colleague.get(`/files/${storage_key}`), NOT_FOUND);
    }
  });

  test('a receipt is let go when its item is deleted or given another', async () => {
    const owner = await ownerOperator(server.url);
    const [first, second] = [await postFile(owner), await postFile(owner)].map(({ storage_key }) => storage_key);
    const fuel = { driver_id: owner.member.id, kind: 'fuel', amount: '-10', date: '2026-11-02' };
    const { id } = await owner.post('/items', { ...fuel, receipt_key: first });
    await owner.patch(`/items/${id}`, { receipt_key: second });
    await sweepAfter(owner, '0');
    await assert.rejects(owner.get(`/files/${first}`), NOT_FOUND);

    await sweepAfter(owner, '31 days');
    await owner.get(`/files/${second}`);
    await owner.delete(`/items/${id}`);
    await sweepAfter(owner, '0');
    await assert.rejects(owner.get(`/files/${second}`), NOT_FOUND);
  });

  test('an upload that was never attached is dropped after 30 days, and an attached one is kept', async () => {
    const owner = await ownerOperator(server.url);
    const [loose, document] = [await postFile(owner), await postDocument(owner)];
    await sweepAfter(owner, '30 days 2 hours');
    await assert.rejects(owner.get(`/files/${loose.storage_key}`), NOT_FOUND);
    await assertUpright(await downloadFile(owner, document.storage_key), [300, 400]);
  });
});

describe('documents', () => {
  test('photos and PDFs are joined in order into one PDF, once however often it is asked', async () => {
    const pages = [
      await samplePhoto(),
      await samplePdf(2, { ownerPassword: 'no edits' }),
      await pagePicture({ width: 400, height: 200 }).png().toBuffer(),
    ];
    const request = { id: randomUUID(), doc_type: 'pod', trip_id: (await assign()).id, pages };
    const document = await postDocument(driver, request);
    assert.deepEqual(await postDocument(driver, request), document);
    assert.deepEqual([document.mime, document.pages], ['application/pdf', 4]);
    assert.deepEqual(await idsListed(dispatcher, `trip_id=${request.trip_id}`), [document.id]);

    const pdf = await (await PDFiumLibrary.init()).loadDocument(await downloadFile(dispatcher, document.storage_key));
    const seen = [...pdf.pages()].map((page) => [page.getOriginalSize().originalHeight, page.getText()]);
    assert.deepEqual(seen, [
      [792, ''],
      [792, 'Page 1'],
      [792, 'Page 2'],
      [396, ''],
    ]);
    await assertUpright(await downloadFile(driver, document.storage_key, 'thumbnail_url'), [300, 400]);
  });

  test('pages that add up to more than 50 are refused', async () => {
    await assert.rejects(postDocument(driver, { pages: [await samplePdf(50), undefined] }), { code: 'too_many_pages' });
  });

  test('a driver sees what they own, uploaded or haul, and the office sees everything', async () => {
    const newcomer = await hire(admin, 'driver', 'Sam');
    const trip = await dispatcher.post('/trips', tripBody({ driver_id: newcomer.member.id }));
    const own = [
      await postDocument(admin, { owner_id: newcomer.member.id }),
      await postDocument(newcomer, { owner_type: 'company' }),
      await postDocument(dispatcher, { owner_type: 'company', trip_id: trip.id }),
    ];
    const hidden = await postDocument(admin, { owner_type: 'company' });
    for (const query of ['', 'working_set=true']) {
      assert.deepEqual((await idsListed(newcomer, query)).sort(), own.map(({ id }) => id).sort());
      assert.ok((await idsListed(dispatcher, query)).includes(hidden.id));
    }
    for (const { id, storage_key } of own) {
      assert.ok((await newcomer.get(`/files/${storage_key}`)).url);
      for (const person of [colleague, stranger]) {
        await assert.rejects(person.get(`/documents/${id}`), NOT_FOUND);
        await assert.rejects(person.get(`/files/${storage_key}`), NOT_FOUND);
        await assert.rejects(person.delete(`/documents/${id}`), NOT_FOUND);
      }
    }
    await assert.rejects(postDocument(colleague, { id: own[0].id }), NOT_FOUND);
    await assert.rejects(newcomer.delete(`/documents/${own[2].id}`), { status: 403 });
  });

  test("a driver cannot file a document under another driver, another's trip or a truck that does not exist", async () => {
    await assert.rejects(postDocument(colleague, { owner_id: driver.member.id }), { status: 403 });
    await assert.rejects(postDocument(colleague, { trip_id: (await assign()).id }), { code: 'trip_not_yours' });
    await assert.rejects(postDocument(colleague, { owner_type: 'truck', owner_id: randomUUID() }), { status: 400 });
    await assert.rejects(postDocument(colleague, { owner_type: 'company', owner_id: stranger.company.id }), {
      status: 400,
    });
  });

  test("a trip's documents follow it to its new driver, on open screens too", async () => {
    const trip = await assign();
    const { id } = await postDocument(dispatcher, { owner_type: 'company', trip_id: trip.id });
    const [former, next] = [await driver.connect(), await colleague.connect()];
    await dispatcher.patch(`/trips/${trip.id}`, { driver_id: colleague.member.id });
    await former.frame('document.removed', (data) => data.id === id);
    await next.frame('document.updated', (data) => data.id === id);
    await assert.rejects(driver.get(`/documents/${id}`), NOT_FOUND);
  });

  test("a late POD clears its settlement's flag on open screens", async () => {
    const trip = await deliveredTrip(admin, colleague);
    const period = { period_start: '2026-11-02', period_end: '2026-11-08' };
    const draft = await admin.post('/settlements', { driver_id: colleague.member.id, ...period });
    const isFlagged = ({ flags }) => /pod/i.test(JSON.stringify(flags));
    assert.ok(isFlagged(draft));
    const office = await admin.connect();
    await postDocument(colleague, { doc_type: 'pod', trip_id: trip.id });
    await office.frame('settlement.updated', (settlement) => !isFlagged(settlement));
  });

  test('replacing can be repeated, a stale edit is refused, and replaced and deleted files are erased an hour later', async () => {
    const document = await postDocument(driver, { doc_type: 'cdl', expiry: '2027-01-31' });
    const storage_keys = [(await postFile(driver)).storage_key, (await postFile(driver)).storage_key];
    const before = await filesOnDisk();
    const renewal = { storage_keys, expiry: '2031-01-31', version: 1 };
    const renewed = await driver.patch(`/documents/${document.id}`, renewal);
    assert.deepEqual([renewed.pages, renewed.expiry, renewed.version], [2, '2031-01-31', 2]);
    assert.deepEqual(await driver.patch(`/documents/${document.id}`, renewal), renewed);
    await assert.rejects(driver.patch(`/documents/${document.id}`, { expiry: null, version: 1 }), { status: 409 });
    await assert.rejects(admin.get(`/files/${document.storage_key}`), NOT_FOUND);

    await driver.delete(`/documents/${document.id}`);
    await assert.rejects(admin.get(`/files/${renewed.storage_key}`), NOT_FOUND);
    assert.equal(await filesOnDisk(), before + 2);
    await sweepAfter(driver, '1 hour');
    assert.equal(await filesOnDisk(), before - 2);
  });
});

test("expirations come from every source, soonest first and paged, and a driver's are their own", async () => {
  const owner = await ownerOperator(server.url, { cdl_expiry: '2027-06-01' });
  const hand = await hire(owner, 'driver', 'Minh Nguyễn');
  await hand.patch(`/members/${hand.member.id}`, { medical_expiry: '2027-05-01' });
  const truck = await owner.post('/trucks', {
    unit: '12',
    registration_expiry: '2027-04-01',
    inspection_expiry: '2020-01-01',
  });
  await owner.post('/trailers', { unit: '53', registration_expiry: '2027-03-01' });
  await postDocument(owner, { doc_type: 'insurance', owner_type: 'truck', owner_id: truck.id, expiry: '2027-02-01' });
  const summary = ({ items }) => items.map(({ due, source_table, label }) => `${due} ${source_table} ${label}`);

  const first = await owner.get('/expirations?limit=4');
  assert.deepEqual(
    [...summary(first), ...summary(await owner.get(`/expirations?after=${first.next}`))],
    [
      '2020-01-01 trucks Inspection, Truck 12',
      '2027-02-01 documents Insurance, Truck 12',
      '2027-03-01 trailers Registration, Trailer 53',
      '2027-04-01 trucks Registration, Truck 12',
      '2027-05-01 members Medical card, Minh Nguyễn',
      "2027-06-01 members CDL, Pat O'Brien",
    ],
  );
  assert.deepEqual(summary(await hand.get('/expirations')), ['2027-05-01 members Medical card, Minh Nguyễn']);

  await owner.patch(`/trucks/${truck.id}`, { active: false });
  assert.equal((await owner.get('/expirations')).items.length, 3);
});
