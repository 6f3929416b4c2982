import { addRequest } from '../../../dev/fixtures/addRequest';
import { addSamplePhoto } from '../../../dev/fixtures/photos/addSamplePhoto';
import { createFrontDeskFixture } from '../../../tests/support/frontDeskFixture';
import { createPlatformClient } from '../../../tests/support/httpApi';

const TRANSFER = { typeId: 'transfer', description: 'Two suitcases', fields: { to: 'Airport', date: '2027-03-01' } };

async function createPlatformFixture() {
  const fixture = await createFrontDeskFixture();
  return { ...fixture, platform: await createPlatformClient(fixture.business) };
}

async function createTakenRequestFixture() {
  const fixture = await createPlatformFixture();
  const { requestId } = await addRequest(fixture.business);
  await fixture.employee.executeCommand('takeRequest', { requestId });
  return { ...fixture, requestId };
}

describe('creating a request', () => {
  test('stores each answer with its label', async () => {
    const { business, platform } = await createPlatformFixture();

    const { body } = await platform.post('/requests', TRANSFER);

    expect((await business.getDocument('requests', body.requestId)).details).toEqual([
      { key: 'to', label: 'Destination', kind: 'choice', value: 'Airport' },
      { key: 'date', label: 'Date', kind: 'date', value: '2027-03-01' },
    ]);
  });

  test("derives the due time from the type's limit", async () => {
    const { business } = await createFrontDeskFixture();

    const { requestId } = await addRequest(business, { typeId: 'housekeeping' }, 1_800_000_000_000);

    expect(await business.getDocument('requests', requestId)).toMatchObject({ dueAt: 1_800_001_800_000 });
  });

  test('notifies the colleagues of the employee who enters it', async () => {
    const { business, employee, colleague } = await createFrontDeskFixture();

    await employee.executeCommand('createRequest', TRANSFER);

    expect(await business.listDocuments('notifications')).toMatchObject([
      { employeeId: colleague.id, type: 'requests.created' },
    ]);
  });

  test("lets the platform download an employee's attached photo", async () => {
    const { business, employee, platform } = await createPlatformFixture();
    const photoId = await addSamplePhoto(business, 'sink', { uploaderId: employee.id });

    await employee.executeCommand('createRequest', { ...TRANSFER, photoIds: [photoId] });

    expect((await platform.get(`/photos/${photoId}`)).status).toBe(200);
  });

  test.each([
    ['an unknown type', { typeId: 'spa' }, { code: 'not_found' }],
    ['a missing answer', { fields: { to: 'Airport' } }, { code: 'invalid_input', params: { field: 'fields.date' } }],
    ['an unknown field', { fields: { ...TRANSFER.fields, pets: 1 } }, { code: 'invalid_input' }],
    ['an incomplete phone number', { contactPhone: '555' }, { code: 'invalid_phone' }],
    ['a malformed e-mail address', { contactEmail: 'guest@' }, { code: 'invalid_input' }],
    ['dueAt in seconds', { dueAt: 1_900_000_000 }, { code: 'due_time_passed' }],
    ['a photo that was not uploaded', { photoIds: ['missing'] }, { code: 'photo_not_uploaded' }],
  ])('rejects %s', async (_description, overrides, expectedError) => {
    const { platform } = await createPlatformFixture();

    const { body } = await platform.post('/requests', { ...TRANSFER, ...overrides });

    expect(body.error).toMatchObject(expectedError);
  });

  test('rejects an archived type', async () => {
    const { business, platform } = await createPlatformFixture();
    await business.collections.requestTypes.doc('transfer').update({ isArchived: true });

    const { body } = await platform.post('/requests', TRANSFER);

    expect(body.error.code).toBe('request_type_archived');
  });
});

describe('request commands', () => {
  test('accepts one of two simultaneous takeRequest commands', async () => {
    const { business, employee, colleague } = await createFrontDeskFixture();
    const reference = await addRequest(business);

    const results = await Promise.allSettled(
      [employee, colleague].map((actor) => actor.executeCommand('takeRequest', reference)),
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'already_taken' } },
    ]);
  });

  test('shows the resolution to the platform', async () => {
    const { employee, platform, requestId } = await createTakenRequestFixture();

    await employee.executeCommand('finishRequest', { requestId, resolution: 'Delivered' });

    expect((await platform.get(`/requests/${requestId}`)).body).toMatchObject({
      status: 'done',
      resolution: 'Delivered',
    });
  });

  test('rejects a blank resolution', async () => {
    const { employee, requestId } = await createTakenRequestFixture();

    const result = employee.executeCommand('finishRequest', { requestId, resolution: '  ' });

    await expect(result).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('rejects a second resolution', async () => {
    const { employee, requestId } = await createTakenRequestFixture();
    await employee.executeCommand('finishRequest', { requestId, resolution: 'Delivered' });

    const result = employee.executeCommand('finishRequest', { requestId, resolution: 'Not needed' });

    await expect(result).rejects.toMatchObject({ code: 'status_changed' });
  });

  test.each(['finishRequest', 'handOverRequest'])("rejects %s on a colleague's request", async (name) => {
    const { colleague, requestId } = await createTakenRequestFixture();

    const result = colleague.executeCommand(name, { requestId, resolution: 'Delivered', colleagueId: colleague.id });

    await expect(result).rejects.toMatchObject({ code: 'not_assignee' });
  });

  test('notifies the colleague who receives a handover', async () => {
    const { employee, colleague, requestId } = await createTakenRequestFixture();

    await employee.executeCommand('handOverRequest', { requestId, colleagueId: colleague.id });

    expect((await colleague.listNotifications()).at(-1)).toMatchObject({
      type: 'requests.handedOver',
      refId: requestId,
    });
  });
});
