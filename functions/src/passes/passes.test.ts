import { getInstant, HOUR_MS } from '@kezek/domain';
import { addSamplePhoto } from '../../../dev/fixtures/photos/addSamplePhoto';
import { createPassFixture } from '../../../tests/support/createPassFixture';
import { createPlatformClient } from '../../../tests/support/httpApi';

const toInstant = (timeOfDay) => getInstant('2026-01-05', timeOfDay, 'Asia/Almaty');

/** A pass with the code K7M294QX, valid from 10:00 to 17:00. */
async function createDayPassFixture(overrides = {}) {
  const { business, guard, pass } = await createPassFixture({
    validFrom: toInstant('10:00'),
    validTo: toInstant('17:00'),
    ...overrides,
  });

  return {
    pass,
    getStoredPass: () => business.getDocument('visitPasses', pass.id),
    checkCode: (code, timeOfDay) => guard.executeCommand('checkPass', { code }, { nowMs: toInstant(timeOfDay) }),
    executeAt: (timeOfDay, name, input = {}) =>
      guard.executeCommand(name, { passId: pass.id, ...input }, { nowMs: toInstant(timeOfDay) }),
  };
}

describe('checkPass', () => {
  test.each([
    ['approved', '09:59', 'not_yet_valid'],
    ['approved', '10:00', 'valid'],
    ['approved', '17:00', 'valid'],
    ['approved', '17:01', 'expired'],
    ['pending', '12:00', 'awaiting_approval'],
    ['pending', '17:01', 'expired'],
    ['refused', '12:00', 'refused'],
  ])('gives a pass with status %s at %s the verdict %s', async (status, timeOfDay, expectedVerdict) => {
    const { checkCode } = await createDayPassFixture({ status });

    expect(await checkCode('K7M294QX', timeOfDay)).toEqual({ verdict: expectedVerdict });
  });

  test.each(['k7m2-94qx', ' k7m2 94qx ', 'К7М2–94QХ'])('finds a code typed as "%s"', async (code) => {
    const { checkCode } = await createDayPassFixture();

    expect(await checkCode(code, '12:00')).toEqual({ verdict: 'valid' });
  });

  test("does not know another business's code", async () => {
    const { checkCode } = await createDayPassFixture();
    await createDayPassFixture({ code: 'A4TR82WN' });

    expect(await checkCode('A4TR82WN', '12:00')).toEqual({ verdict: 'unknown_code' });
  });

  test.each([
    ['only dashes', '--'],
    ['the payload of an unrelated QR code', 'BEGIN:VCARD/'.repeat(300)],
  ])('does not know a code that is %s', async (_description, code) => {
    const { checkCode } = await createDayPassFixture();

    expect(await checkCode(code, '12:00')).toEqual({ verdict: 'unknown_code' });
  });

  test('records nothing', async () => {
    const { pass, checkCode, getStoredPass } = await createDayPassFixture();

    await checkCode('K7M294QX', '12:00');

    expect(await getStoredPass()).toEqual(pass);
  });
});

describe('entry and exit', () => {
  test('rejects a second entry with the time of the first', async () => {
    const { executeAt } = await createDayPassFixture();
    await executeAt('10:02', 'recordPassEntry');

    const result = executeAt('10:30', 'recordPassEntry');

    await expect(result).rejects.toMatchObject({ code: 'visitor_inside', params: { time: '10:02' } });
  });

  test('stores one of two simultaneous entries', async () => {
    const { executeAt, getStoredPass } = await createDayPassFixture();

    await Promise.allSettled([executeAt('10:02', 'recordPassEntry'), executeAt('10:02', 'recordPassEntry')]);

    expect((await getStoredPass()).entries).toHaveLength(1);
  });

  test('allows another entry after an exit', async () => {
    const { executeAt, getStoredPass } = await createDayPassFixture();
    await executeAt('10:02', 'recordPassEntry');
    await executeAt('11:40', 'recordPassExit');

    await executeAt('14:00', 'recordPassEntry');

    expect((await getStoredPass()).entries).toEqual([
      { in: toInstant('10:02'), out: toInstant('11:40') },
      { in: toInstant('14:00'), out: null },
    ]);
  });

  test.each([
    ['approved', '17:01', 'visit_pass_expired'],
    ['approved', '09:00', 'visit_pass_invalid'],
    ['pending', '12:00', 'visit_pass_invalid'],
    ['refused', '12:00', 'visit_pass_invalid'],
  ])('rejects an entry with status %s at %s', async (status, timeOfDay, expectedCode) => {
    const { executeAt } = await createDayPassFixture({ status });

    await expect(executeAt(timeOfDay, 'recordPassEntry')).rejects.toMatchObject({ code: expectedCode });
  });

  test('records an exit after the pass has expired', async () => {
    const { executeAt, getStoredPass } = await createDayPassFixture();
    await executeAt('16:00', 'recordPassEntry');

    await executeAt('18:00', 'recordPassExit');

    expect(await getStoredPass()).toMatchObject({ isInside: false, entries: [{ out: toInstant('18:00') }] });
  });

  test('rejects an exit with no entry', async () => {
    const { executeAt } = await createDayPassFixture();

    await expect(executeAt('12:00', 'recordPassExit')).rejects.toMatchObject({ code: 'visitor_not_inside' });
  });
});

describe('approval', () => {
  test('records who approved a visit', async () => {
    const { executeAt, getStoredPass } = await createDayPassFixture({ status: 'pending' });

    await executeAt('09:00', 'approvePass');

    expect(await getStoredPass()).toMatchObject({ status: 'approved', decidedByName: 'Bolat Iskakov' });
  });

  test('rejects the approval of a refused visit', async () => {
    const { executeAt } = await createDayPassFixture({ status: 'pending' });
    await executeAt('09:00', 'refusePass', { reason: 'No ID' });

    await expect(executeAt('09:01', 'approvePass')).rejects.toMatchObject({ code: 'status_changed' });
  });

  test('rejects the approval of an expired pass', async () => {
    const { executeAt } = await createDayPassFixture({ status: 'pending' });

    await expect(executeAt('18:00', 'approvePass')).rejects.toMatchObject({ code: 'visit_pass_expired' });
  });
});

describe('POST /passes', () => {
  async function createPlatformFixture() {
    const fixture = await createPassFixture();
    const visit = { visitorName: 'Nurlan Abenov', validFrom: Date.now(), validTo: Date.now() + HOUR_MS };
    return { ...fixture, visit, platform: await createPlatformClient(fixture.business) };
  }

  test('asks security for approval once when the request is repeated', async () => {
    const { guard, platform, visit } = await createPlatformFixture();

    await platform.post('/passes', visit, 'visit-1');
    const { body } = await platform.post('/passes', visit, 'visit-1');

    expect(await guard.listNotifications()).toMatchObject([{ type: 'passes.approvalRequested', refId: body.passId }]);
  });

  test("stores the visitor's photo and normalized phone number", async () => {
    const { business, platform, visit } = await createPlatformFixture();
    const photoId = await addSamplePhoto(business, 'portrait');

    const { body } = await platform.post('/passes', { ...visit, photoId, visitorPhone: '8 (705) 555-01-78' });

    expect(await business.getDocument('visitPasses', body.passId)).toMatchObject({
      photoId,
      visitorPhone: '+77055550178',
    });
  });

  test.each([
    ['validTo before validFrom', { validTo: 1 }, 'invalid_input'],
    ['instants in seconds', { validFrom: 1_800_000_000, validTo: 1_800_003_600 }, 'visit_pass_expired'],
    ['an incomplete phone number', { visitorPhone: '555' }, 'invalid_phone'],
    ['a photo that was not uploaded', { photoId: 'missing' }, 'photo_not_uploaded'],
  ])('rejects %s', async (_description, overrides, expectedCode) => {
    const { platform, visit } = await createPlatformFixture();

    const { body } = await platform.post('/passes', { ...visit, ...overrides });

    expect(body.error.code).toBe(expectedCode);
  });
});
