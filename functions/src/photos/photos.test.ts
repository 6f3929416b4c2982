import { randomBytes, randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { connectToEmulators } from '../../../dev/connectToEmulators';
import { LOCAL_EMULATORS } from '../../../dev/emulatorConfig';
import { firestore } from '../../../dev/fixtures/emulatorFirestore';
import { addSamplePhoto, getSamplePhotoBytes } from '../../../dev/fixtures/photos/addSamplePhoto';
import { createTestBusiness } from '../../../dev/fixtures/TestBusiness';
import { httpApi } from '../../../tests/support/httpApi';
import { getPrivateCollection } from '../database/collections';

const HALL_JPEG = getSamplePhotoBytes('hall');
const SINK_JPEG = getSamplePhotoBytes('sink');

function createJpeg(byteCount) {
  return Buffer.concat([HALL_JPEG, randomBytes(byteCount - HALL_JPEG.length)]);
}

async function addSignedInEmployee(business, roles = []) {
  const employee = await business.addEmployee({ roles });
  const { uid, ...claims } = employee.claims;
  const { auth } = connectToEmulators(LOCAL_EMULATORS, inMemoryPersistence, randomUUID());
  const { user } = await signInWithCustomToken(auth, await getAuth().createCustomToken(uid, claims));
  const token = await user.getIdToken();

  await deleteApp(auth.app);
  return { employee, token };
}

async function createPhotoFixture(businessOverrides = {}) {
  const business = await createTestBusiness(businessOverrides);
  return { business, ...(await addSignedInEmployee(business)) };
}

function putPhoto(token, path, bytes = HALL_JPEG) {
  return httpApi.put(`/api/v1/photos/${path}`).auth(token, { type: 'bearer' }).type('image/jpeg').send(bytes);
}

function getPhoto(token, path) {
  return httpApi.get(`/api/v1/photos/${path}`).auth(token, { type: 'bearer' });
}

describe('upload', () => {
  test('returns a 2 MB photo unchanged', async () => {
    const { token } = await createPhotoFixture();
    const bytes = createJpeg(2_000_000);

    await putPhoto(token, 'photo', bytes);

    expect((await getPhoto(token, 'photo')).body.equals(bytes)).toBe(true);
  });

  test('serves the uploaded thumbnail', async () => {
    const { token } = await createPhotoFixture();
    await putPhoto(token, 'photo');

    await putPhoto(token, 'photo/thumbnail', SINK_JPEG);

    expect((await getPhoto(token, 'photo/thumbnail')).body.equals(SINK_JPEG)).toBe(true);
  });

  test("serves the platform's photo in full when it has no thumbnail", async () => {
    const apiKey = await (await createTestBusiness()).createApiKey();

    await putPhoto(apiKey, 'photo');

    expect((await getPhoto(apiKey, 'photo/thumbnail')).body.equals(HALL_JPEG)).toBe(true);
  });

  test("rejects an upload to the id of a colleague's photo", async () => {
    const { business, token } = await createPhotoFixture();
    const photoId = await addSamplePhoto(business, 'hall', { uploaderId: 'colleague' });

    expect((await putPhoto(token, photoId)).status).toBe(403);
  });

  test('keeps an attached photo when its uploader sends other bytes', async () => {
    const { business, employee, token } = await createPhotoFixture();
    const photoId = await addSamplePhoto(business, 'hall', {
      uploaderId: employee.id,
      reader: { permission: 'checklists.fill' },
    });

    await putPhoto(token, photoId, SINK_JPEG);

    expect((await getPhoto(token, photoId)).body.equals(HALL_JPEG)).toBe(true);
  });

  test("deletes an expired photo's chunks and keeps an attached photo's", async () => {
    const { business, token } = await createPhotoFixture();
    const attachedId = await addSamplePhoto(business, 'hall', { reader: { permission: 'checklists.fill' } });
    await putPhoto(token, 'old');
    await putPhoto(token, 'old/thumbnail');
    await getPrivateCollection(firestore, business.id, 'photos').doc('old').update({ expiresAtMs: 1 });

    await putPhoto(token, 'recent');

    const chunks = await getPrivateCollection(firestore, business.id, 'photoChunks').get();
    expect(chunks.docs.map(({ id }) => id)).toEqual([`${attachedId}.0`, 'recent.0']);
  });
});

describe('download', () => {
  const CHECKLIST_PHOTO = { reader: { permission: 'checklists.fill' } };

  test.each([
    ['attached to a checklist', CHECKLIST_PHOTO, 200],
    ['attached to a record that their role cannot read', { reader: { permission: 'passes.check' } }, 403],
    ["attached to a colleague's task", { reader: { employeeId: 'colleague' } }, 403],
    ['that a colleague has not attached yet', { uploaderId: 'colleague' }, 403],
  ])('answers an employee for a photo %s', async (_description, options, expectedStatus) => {
    const { business, token } = await createPhotoFixture();
    const photoId = await addSamplePhoto(business, 'hall', options);

    expect((await getPhoto(token, photoId)).status).toBe(expectedStatus);
  });

  test.each([
    ['requests.handle', 200],
    ['checklists.fill', 403],
  ])('answers the platform for a photo readable with %s by status %i', async (permission, expectedStatus) => {
    const business = await createTestBusiness();
    const photoId = await addSamplePhoto(business, 'hall', { reader: { permission } });

    expect((await getPhoto(await business.createApiKey(), photoId)).status).toBe(expectedStatus);
  });

  test('rejects an administrator of another business', async () => {
    const photoId = await addSamplePhoto(await createTestBusiness(), 'hall', CHECKLIST_PHOTO);
    const { token } = await addSignedInEmployee(await createTestBusiness(), ['admin']);

    expect((await getPhoto(token, photoId)).status).toBe(404);
  });

  test('rejects a request that is signed out', async () => {
    const photoId = await addSamplePhoto(await createTestBusiness(), 'hall', CHECKLIST_PHOTO);

    expect((await httpApi.get(`/api/v1/photos/${photoId}`)).status).toBe(401);
  });

  test('rejects a session that has ended', async () => {
    const { business, employee, token } = await createPhotoFixture();
    const photoId = await addSamplePhoto(business, 'hall', CHECKLIST_PHOTO);

    await business.collections.employees.doc(employee.id).update({ sessionVersion: 99 });

    expect((await getPhoto(token, photoId)).status).toBe(401);
  });

  test("rejects a photo whose record's module is disabled", async () => {
    const { business, token } = await createPhotoFixture({ enabledModules: ['calls'] });
    const photoId = await addSamplePhoto(business, 'hall', CHECKLIST_PHOTO);

    expect((await getPhoto(token, photoId)).status).toBe(403);
  });
});
