import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { harnessFor } from '../support/harness.js';
import { apply, picture, refused } from './people.js';

test('a bad application names its field and stores nothing', async (t) => {
  const harness = await harnessFor(t);
  const customer = await harness.register();
  const png = await picture().png().toBuffer();
  const faults = [
    [{ legalName: '  ' }, 422, /as it is on your ID/],
    [{ dob: '2009-01-09' }, 422, /18 or older/],
    [{ dob: '2030-01-01' }, 422, /year of your birth/],
    [{ dob: '1990-02-30' }, 400, /must be a date/],
    [{ country: 'ZZ' }, 422, /not a country/],
    [{ taxId: '<b>' }, 422, /tax ID/],
    [{ riskAnswers: '{' }, 400, /must be JSON/],
    [{ riskAnswers: '{"experience":"lots"}' }, 422, /How long have you/],
    [{ idImage: null }, 422, /Add a photo/],
    [{ idImage: Buffer.alloc(0) }, 422, /empty/],
    [{ idImage: Buffer.from('%PDF-1.7') }, 422, /not a picture/],
    [
      { idImage: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>') },
      422,
      /not a picture/,
    ],
    [{ idImage: png.subarray(0, png.length / 2) }, 422, /damaged/],
    [{ idImage: Buffer.alloc(21 * 1024 * 1024) }, 413, /at most 20 MB/],
  ];
  for (const [change, status, message] of faults) {
    const reply = await apply(customer, change);
    refused(reply, status, message);
    assert.equal(reply.error.field, Object.keys(change)[0]);
  }
  refused(await customer.request('POST', '/kyc', { legalName: 'Mei' }), 400, /multipart/);
  assert.deepEqual(await customer.get('/accounts'), []);
  assert.equal(await harness.context.db.models.File.count(), 0);

  // In Singapore it is already the 8th.
  assert.equal((await apply(customer, { dob: '2009-01-08' })).body.kycState, 'pending');
});

test('a picture that claims too many pixels is refused unread', async (t) => {
  const customer = await (await harnessFor(t)).register();
  const idImage = await picture().jpeg().toBuffer();
  const sizeAt = idImage.indexOf(Buffer.of(0xff, 0xc0)) + 5;
  for (const offset of [0, 2]) idImage.writeUInt16BE(30_000, sizeAt + offset);
  refused(await apply(customer, { idImage }), 422, /megapixels/);
});

test('the photo is stored upright, without its location, and encrypted like the tax ID', async (t) => {
  const harness = await harnessFor(t);
  const { db, kyc, files } = harness.context;
  const customer = await harness.register();
  const place = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '1/1 17/1 0/1' } };
  const idImage = await picture(4000, 3000)
    .withExif(place)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await apply(customer, { idImage, legalName: '陳美玲', taxId: ' a123456(7) ' });

  const submission = await kyc.latestOf(customer.user.id);
  assert.doesNotMatch(JSON.stringify([submission, await customer.get('/kyc')]), /A123456/);
  const { legalName, taxId } = await kyc.open(submission.id);
  assert.deepEqual([legalName, taxId], ['陳美玲', 'A123456(7)']);

  await assert.rejects(sharp((await db.findOne(db.models.File)).bytes).metadata());
  assert.equal(await files.read(submission.idImageKey), undefined);
  const { bytes } = await files.read(submission.idImageKey, { isPrivate: true });
  const { width, height, exif } = await sharp(bytes).metadata();
  assert.deepEqual([width, height, exif], [1800, 2400, undefined]);
});

test('one application waits at a time, and each decision reaches the app at once', async (t) => {
  const harness = await harnessFor(t);
  const customer = await harness.register();
  const decide = (verdict) =>
    harness.visitor.request('POST', '/dev/kyc', { userId: customer.user.id, ...verdict });
  refused(await decide({ decision: 'approved' }), 404, /not found/);
  const twins = await Promise.all([apply(customer), apply(customer)]);
  assert.deepEqual(twins.map(({ status }) => status).sort(), [201, 409]);

  const app = await customer.connect();
  await decide({ decision: 'rejected', reason: 'The corners are cut off' });
  assert.equal((await app.received('user.update')).kycRejectReason, 'The corners are cut off');
  assert.equal((await app.received('notification')).body, 'The corners are cut off');
  refused(await decide({ decision: 'approved' }), 409, /no longer waiting/);
  assert.equal((await customer.get('/me')).kycState, 'rejected');

  assert.equal((await apply(customer)).body.kycRejectReason, null);
  await decide({ decision: 'approved' });
  refused(await apply(customer), 409, /already open/);
  assert.equal((await customer.get('/accounts')).length, 1);
});
