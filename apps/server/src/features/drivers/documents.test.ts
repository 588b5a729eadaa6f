import { utimes } from 'node:fs/promises';
import { join } from 'node:path';
import {
  DOCUMENT_RETENTION_DAYS,
  MAX_DOCUMENT_BYTES,
  type DocumentReview,
} from '@carpool/contract/drivers/schemas';
import { DAY_MS, MINUTE_MS } from '@carpool/rules/time';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { refusal, type TestUser } from '../../../test/clients';
import { photo, uploadDocument } from '../../../test/drivers';
import { START_MS, useTestServer } from '../../../test/server';
import { addSamples } from '../../cli/demo';
import { IMAGE_FOLDER } from './document-images';

const server = useTestServer();
let owner: TestUser;
let admin: TestUser;

beforeEach(async () => {
  owner = await server.user();
  admin = await server.admin();
});

const review = ({ id }: { id: string }, body: DocumentReview) =>
  admin.api.reviewDocument({ params: { id }, body });
const storedImages = () => server.platform.files.list(IMAGE_FOLDER);
const statuses = async () => (await owner.api.listDocuments()).items.map((d) => d.status).sort();
const isDriver = async () => (await owner.api.getMe()).roles.includes('driver');
const notices = async () => (await owner.api.listNotifications()).items.map((n) => n.kind).sort();

describe('a document’s image', () => {
  it('is reduced, stripped, and served uncached to its owner and administrators only', async () => {
    const original = await sharp(await photo(3200, 2000))
      .withExif({ IFD0: { Artist: 'secret' } })
      .toBuffer();
    const { id } = await uploadDocument(owner, 'licence', original);
    const open = (user?: TestUser) =>
      fetch(`${server.url}/documents/${id}/file`, {
        headers: user ? { authorization: `Bearer ${user.token}` } : {},
      });

    const reply = await open(owner);
    expect(reply.headers.get('cache-control')).toBe('no-store');
    expect(reply.headers.get('content-type')).toBe('image/jpeg');
    const served = await sharp(await reply.arrayBuffer()).metadata();
    expect([served.width, served.height, served.exif]).toEqual([1600, 1000, undefined]);

    expect((await open(admin)).status).toBe(200);
    expect((await open(await server.user())).status).toBe(404);
    expect((await open()).status).toBe(401);
  });

  it('may weigh 5 MB; a heavier or false one is refused and replaces nothing', async () => {
    const weighing = async (bytes: number) => Buffer.concat([await photo()], bytes);
    const send = (bytes: Buffer) => uploadDocument(owner, 'licence', bytes);
    const kept = await send(await weighing(MAX_DOCUMENT_BYTES));

    expect(await refusal(send(await weighing(MAX_DOCUMENT_BYTES + 1)))).toBe('too_large');
    expect(await refusal(send(Buffer.from('<html>')))).toBe('invalid_image');
    expect((await owner.api.listDocuments()).items).toEqual([kept]);
    expect(await storedImages()).toHaveLength(1);
  });

  it('is the only one left after many uploads at once', async () => {
    await Promise.all(Array.from({ length: 6 }, () => uploadDocument(owner)));
    const { items } = await owner.api.listDocuments();
    expect(items).toHaveLength(1);
    expect(await storedImages()).toHaveLength(1);
    expect(await refusal(owner.api.documentFile({ params: { id: items[0]!.id } }))).toBe(
      'accepted',
    );
  });
});

describe('review', () => {
  it('rejects with a reason, then approves the new photo, telling the owner once each', async () => {
    const live = await server.live({ token: owner.token });
    const first = await uploadDocument(owner);
    await live.next('documents_changed');
    await review(first, { status: 'rejected', reason: 'Photo floue' });
    await live.next('documents_changed');
    expect((await owner.api.listDocuments()).items).toMatchObject([{ reason: 'Photo floue' }]);

    await review(await uploadDocument(owner, 'id_card'), { status: 'approved' });
    expect(await isDriver()).toBe(false);

    const second = await uploadDocument(owner);
    await Promise.all([
      review(second, { status: 'approved' }),
      review(second, { status: 'approved' }),
    ]);
    await live.next('account_changed');
    expect(await isDriver()).toBe(true);
    expect(await statuses()).toEqual(['approved', 'approved']);
    expect(await notices()).toEqual([
      'document_approved',
      'document_approved',
      'document_rejected',
    ]);
  });

  it('lets an approved licence stand until its replacement is approved', async () => {
    await review(await uploadDocument(owner), { status: 'approved' });
    const blurred = await uploadDocument(owner);
    expect([await statuses(), await isDriver()]).toEqual([['approved', 'pending'], true]);

    await review(blurred, { status: 'rejected' });
    expect([await statuses(), await isDriver()]).toEqual([['approved', 'rejected'], true]);

    const renewed = await review(await uploadDocument(owner), { status: 'approved' });
    expect((await owner.api.listDocuments()).items).toEqual([renewed]);
    expect(await storedImages()).toHaveLength(1);
  });

  it('revokes, but not from a screen that still shows the document as pending', async () => {
    const licence = await review(await uploadDocument(owner), { status: 'approved' });
    const stale = review(licence, { status: 'rejected', expectedStatus: 'pending' });
    expect(await refusal(stale)).toBe('document_changed');
    expect(await isDriver()).toBe(true);

    await review(licence, { status: 'rejected', reason: 'Expiré', expectedStatus: 'approved' });
    expect(await isDriver()).toBe(false);
    expect(await notices()).toEqual(['document_approved', 'document_revoked']);
  });

  it('queues pending documents oldest first, page by page', async () => {
    const sent = [];
    for (const kind of ['registration', 'licence', 'id_card'] as const) {
      sent.push(await uploadDocument(owner, kind));
      server.clock.advance(MINUTE_MS);
    }
    const approved = await review(await uploadDocument(admin), { status: 'approved' });
    const list = (query: object) => admin.api.listDocumentsToReview({ query });

    const first = await list({ limit: 2 });
    const second = await list({ limit: 2, cursor: first.nextCursor });
    expect([...first.items, ...second.items]).toMatchObject(sent);
    expect(first.items[0]!.owner.phone).toBe(owner.phone);
    expect(second.nextCursor).toBeUndefined();
    expect((await list({ status: 'approved' })).items).toMatchObject([approved]);
    expect((await list({ ownerId: admin.id })).items).toMatchObject([approved]);
  });
});

describe('retention', () => {
  /** Files carry the machine's time, which is not the test's. */
  async function dateImages(atMs: number) {
    for (const { path } of await storedImages()) {
      await utimes(join(server.platform.files.root, path), new Date(atMs), new Date(atMs));
    }
  }

  it('erases each image when its period ends, and keeps the decision', async () => {
    await review(await uploadDocument(owner), { status: 'approved' });
    await uploadDocument(owner, 'id_card');
    const rejected = await review(await uploadDocument(owner, 'registration'), {
      status: 'rejected',
    });
    await dateImages(START_MS);

    const left = [];
    for (const status of ['rejected', 'pending', 'approved'] as const) {
      for (const extraMs of [0, 1]) {
        server.clock.set(START_MS + DOCUMENT_RETENTION_DAYS[status] * DAY_MS + extraMs);
        await server.runJobs();
        left.push((await storedImages()).length);
      }
    }
    expect(left).toEqual([3, 2, 2, 1, 1, 0]);

    owner = await server.user({ phone: owner.phone });
    admin = await server.admin();
    expect([await statuses(), await isDriver()]).toEqual([['approved', 'rejected'], true]);
    expect(await refusal(owner.api.documentFile({ params: { id: rejected.id } }))).toBe(
      'not_found',
    );
    expect(await refusal(review(rejected, { status: 'approved' }))).toBe('document_changed');
  });

  it('sweeps up an image that a crash left, once no upload can still claim it', async () => {
    await uploadDocument(owner);
    await server.platform.files.put(IMAGE_FOLDER, 'jpg', await photo());
    await dateImages(START_MS);
    await server.runJobs();
    expect(await storedImages()).toHaveLength(2);

    server.clock.advance(DAY_MS);
    await server.runJobs();
    expect(await storedImages()).toHaveLength(1);
  });
});

it('equips the demo’s driver once, however often the demo starts', async () => {
  await addSamples(server.platform, server.app);
  await addSamples(server.platform, server.app);
  const { items } = await admin.api.listDocumentsToReview();
  expect(items).toMatchObject([{ kind: 'id_card' }]);

  owner = await server.user({ phone: items[0]!.owner.phone });
  expect([await statuses(), await isDriver()]).toEqual([['approved', 'pending'], true]);
  expect((await owner.api.listVehicles()).items).toHaveLength(1);
});
