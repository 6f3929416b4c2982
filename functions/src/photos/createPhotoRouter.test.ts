import { firestore } from '../../../dev/fixtures/emulatorFirestore';
import { getSamplePhotoBytes } from '../../../dev/fixtures/photos/addSamplePhoto';
import { createTestBusiness } from '../../../dev/fixtures/TestBusiness';
import { httpApi } from '../../../tests/support/httpApi';
import { getPrivateCollection } from '../database/collections';

const JPEG = getSamplePhotoBytes('hall');

function sendRequest(apiKey, { method = 'put', path = 'new', headers = {}, body = JPEG }) {
  const request = httpApi[method](`/api/v1/photos/${path}`).set({
    Authorization: `Bearer ${apiKey}`,
    'Content-Type': 'image/jpeg',
    ...headers,
  });
  return method === 'get' ? request : request.send(body);
}

/** A write changes a document's `updateTime`. */
async function listDocumentVersions(businessId) {
  const snapshots = await Promise.all(
    ['photos', 'photoChunks'].map((name) => getPrivateCollection(firestore, businessId, name).select().get()),
  );
  return snapshots.flatMap(({ docs }) => docs.map(({ id, updateTime }) => ({ id, updateTime })));
}

test.each([
  ['a photo above 2 MB', { body: Buffer.alloc(2_000_001, JPEG) }, 'input_too_large'],
  ['a thumbnail above 200 kB', { path: 'stored/thumbnail', body: Buffer.alloc(200_001, JPEG) }, 'input_too_large'],
  ['an empty body', { body: Buffer.alloc(0) }, 'photo_not_jpeg'],
  ['a GIF over a stored photo', { path: 'stored', body: Buffer.from('GIF89a') }, 'photo_not_jpeg'],
  ['a GIF as a thumbnail', { path: 'stored/thumbnail', body: Buffer.from('GIF89a') }, 'photo_not_jpeg'],
  ['a JPEG in base64', { body: Buffer.from(JPEG.toString('base64')) }, 'photo_not_jpeg'],
  ['a JPEG labelled as a PNG', { headers: { 'Content-Type': 'image/png' } }, 'photo_not_jpeg'],
  ['a JSON body', { headers: { 'Content-Type': 'application/json' }, body: '{"length":9}' }, 'photo_not_jpeg'],
  ['truncated JSON', { headers: { 'Content-Type': 'application/json' }, body: '{"a":' }, 'invalid_input'],
  ['a body wrongly labelled as gzip', { headers: { 'Content-Encoding': 'gzip' } }, 'invalid_input'],
  ['an id with a dot', { path: 'stored.0' }, 'invalid_input'],
  ['an id with a slash', { path: 'a%2Fb' }, 'invalid_input'],
  ['an id that Firestore reserves', { path: '__id__' }, 'invalid_input'],
  ['an id of 129 characters', { path: 'a'.repeat(129) }, 'invalid_input'],
  ['an id with broken percent-encoding', { method: 'get', path: '%E0%A4' }, 'invalid_input'],
  ['a download whose id has a slash', { method: 'get', path: 'a%2Fb/thumbnail' }, 'invalid_input'],
  ['a download of an unknown id', { method: 'get' }, 'not_found'],
  ['a thumbnail with no photo', { path: 'new/thumbnail' }, 'photo_not_uploaded'],
  ['a malformed ID token', { headers: { Authorization: 'Bearer a.b.c' } }, 'unauthenticated'],
  ['an empty Authorization header', { headers: { Authorization: '' } }, 'unauthenticated'],
])('rejects %s and writes nothing', async (_description, request, code) => {
  const business = await createTestBusiness();
  const apiKey = await business.createApiKey();
  await sendRequest(apiKey, { path: 'stored' }).expect(200);
  const initialVersions = await listDocumentVersions(business.id);

  const response = await sendRequest(apiKey, request);

  expect(response.body).toMatchObject({ error: { code } });
  expect(await listDocumentVersions(business.id)).toEqual(initialVersions);
});
