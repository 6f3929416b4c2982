import { RESTAURANT_SITE } from '../../../../dev/fixtures/positions';
import { createAdminFixture, createOneDishFixture } from '../../../../tests/support/adminFixture';
import { httpApi } from '../../../../tests/support/httpApi';

async function getGuestPath(admin, tableId) {
  const codes = await admin.executeCommand('ensureGuestCodes', {});
  return `/api/v1/guest/${admin.businessId}/${codes.find((code) => code.tableId === tableId).guestToken}`;
}

async function createCheckPointFixture() {
  const { business, admin } = await createAdminFixture();
  await business.setDocuments('sites', [RESTAURANT_SITE]);
  const { id: pointId } = await admin.executeCommand('saveCheckPoint', {
    name: 'Entrance',
    siteId: RESTAURANT_SITE.id,
  });
  const [{ qrSecret }] = await admin.executeCommand('getCheckPointCodes', {});
  return { business, admin, pointId, qrSecret };
}

function markArrival(employee, code) {
  return employee.executeCommand('markTimeByCode', { kind: 'arrival', code });
}

describe('guest codes', () => {
  test('stay the same when the sheet is printed again', async () => {
    const { admin } = await createOneDishFixture();
    const codes = await admin.executeCommand('ensureGuestCodes', {});

    expect(await admin.executeCommand('ensureGuestCodes', {})).toEqual(codes);
  });

  test("replacing a table's code revokes that code only", async () => {
    const { admin, tableId, guestPath } = await createOneDishFixture();
    const businessPath = await getGuestPath(admin, null);

    await admin.executeCommand('replaceGuestCode', { tableId });

    const paths = [guestPath, await getGuestPath(admin, tableId), businessPath];
    const responses = await Promise.all(paths.map((path) => httpApi.get(`${path}/page`)));
    expect(responses.map(({ status }) => status)).toEqual([401, 200, 200]);
  });
});

describe('check-in codes', () => {
  test.each(['replaceCheckPointCode', 'deleteCheckPoint'])('the old code is refused after %s', async (commandName) => {
    const { admin, pointId, qrSecret } = await createCheckPointFixture();

    await admin.executeCommand(commandName, { pointId });

    await expect(markArrival(admin, qrSecret)).rejects.toMatchObject({ code: 'unknown_check_point' });
  });

  test('the code still works after its point is renamed', async () => {
    const { business, admin, pointId, qrSecret } = await createCheckPointFixture();
    await admin.executeCommand('saveCheckPoint', { id: pointId, name: 'Back door', siteId: RESTAURANT_SITE.id });

    await markArrival(admin, qrSecret);

    expect(await business.listDocuments('timeMarks')).toMatchObject([{ pointId }]);
  });
});

test('replacing the API key revokes the old key', async () => {
  const { admin } = await createAdminFixture();
  const keys = [await admin.executeCommand('replaceApiKey', {}), await admin.executeCommand('replaceApiKey', {})];

  const responses = await Promise.all(
    keys.map(({ apiKey }) => httpApi.get('/api/v1/requests/missing').auth(apiKey, { type: 'bearer' })),
  );

  expect(responses.map(({ body }) => body.error.code)).toEqual(['unauthenticated', 'not_found']);
});
