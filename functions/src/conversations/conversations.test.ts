import { countUnreadMessages, HOUR_MS } from '@kezek/domain';
import { addBooking } from '../../../dev/fixtures/addBooking';
import { addRequest } from '../../../dev/fixtures/addRequest';
import { addSamplePhoto } from '../../../dev/fixtures/photos/addSamplePhoto';
import { createFrontDeskFixture } from '../../../tests/support/frontDeskFixture';
import { createPlatformClient } from '../../../tests/support/httpApi';

const CHAT = { threadType: 'client', threadId: 'asel' };
const CHAT_PATH = '/conversations/client/asel/messages';

async function createChatFixture() {
  const fixture = await createFrontDeskFixture();
  const platform = await createPlatformClient(fixture.business);
  await platform.post(CHAT_PATH, { clientName: 'Asel', text: 'Are you open?' });
  return { ...fixture, platform };
}

async function createVisitFixture() {
  const fixture = await createFrontDeskFixture();
  await fixture.business.update({ enabledModules: ['requests', 'passes'] });
  await fixture.business.setDocuments('visitPasses', [{ id: 'pass', visitorName: 'Timur', visitorPhone: null }]);
  return { ...fixture, guard: await fixture.business.addEmployee({ roles: ['security'] }) };
}

async function listRecipientIds(business, type) {
  const notifications = await business.listDocuments('notifications');
  return notifications.filter((notification) => notification.type === type).map(({ employeeId }) => employeeId);
}

describe('message routes', () => {
  test("lists the staff's replies after a sequence number", async () => {
    const { employee, platform } = await createChatFixture();
    await employee.executeCommand('sendMessage', { ...CHAT, localId: 'reply', text: 'Until midnight' });

    const { body } = await platform.get(`${CHAT_PATH}?after=1`);

    expect(body.messages).toMatchObject([{ sequenceNumber: 2, sender: 'staff', text: 'Until midnight' }]);
  });

  test('numbers simultaneous messages consecutively', async () => {
    const { platform } = await createChatFixture();

    const responses = await Promise.all(['One', 'Two'].map((text) => platform.post(CHAT_PATH, { text })));

    expect(responses.map(({ body }) => body.sequenceNumber).sort()).toEqual([2, 3]);
  });

  test.each([
    ['a blank message', 'client/asel', ' ', 'invalid_input'],
    ['a first chat message with no clientName', 'client/pavel', 'Hello', 'invalid_input'],
    ['a message about an unknown request', 'request/missing', 'Hello', 'not_found'],
    ['a message for a disabled module', 'visit/pass', 'Hello', 'module_disabled'],
  ])('rejects %s', async (_description, threadPath, text, expectedCode) => {
    const { platform } = await createChatFixture();

    const { body } = await platform.post(`/conversations/${threadPath}/messages`, { text });

    expect(body.error.code).toBe(expectedCode);
  });

  test("lets the platform download a reply's photo", async () => {
    const { business, employee, platform } = await createChatFixture();
    const photoId = await addSamplePhoto(business, 'hall', { uploaderId: employee.id });

    await employee.executeCommand('sendMessage', { ...CHAT, localId: 'reply', photoIds: [photoId] });

    expect((await platform.get(`/photos/${photoId}`)).status).toBe(200);
  });
});

describe('the conversation list', () => {
  test('lists a conversation again after an employee replies', async () => {
    const { business, employee, addClientMessage } = await createFrontDeskFixture();
    const platform = await createPlatformClient(business);
    for (const threadId of ['asel', 'pavel']) {
      await addClientMessage({ ...CHAT, threadId, clientName: threadId, text: 'Hello' }, Date.now() - HOUR_MS);
    }
    const { nextSince } = (await platform.get('/conversations')).body;

    await employee.executeCommand('sendMessage', { ...CHAT, localId: 'reply', text: 'Until midnight' });

    const { body } = await platform.get(`/conversations?since=${nextSince}`);
    expect(body.conversations).toEqual([{ threadType: 'client', threadId: 'asel', messageCount: 2 }]);
  });

  test('continues after a full page', async () => {
    const { business, platform } = await createChatFixture();
    await business.setDocuments(
      'threads',
      Array.from({ length: 100 }, (_, index) => ({
        id: `earlier-${index}`,
        threadType: 'client',
        lastMessageAt: index,
      })),
    );
    const firstPage = (await platform.get('/conversations')).body;

    const { body } = await platform.get(`/conversations?since=${firstPage.nextSince}`);

    expect(firstPage.hasMore).toBe(true);
    expect(body).toMatchObject({ conversations: [{ threadId: 'asel' }], hasMore: false });
  });

  test('omits the conversations of a disabled module', async () => {
    const { business, platform } = await createChatFixture();

    await business.update({ enabledModules: ['requests'] });

    expect((await platform.get('/conversations')).body.conversations).toEqual([]);
  });
});

describe('message notifications', () => {
  test("a client's message about a taken booking notifies only its assignee", async () => {
    const { business, employee, addClientMessage } = await createFrontDeskFixture();
    const { bookingId } = await addBooking(business);
    await employee.executeCommand('takeBooking', { bookingId });

    await addClientMessage({ threadType: 'booking', threadId: bookingId, text: 'We are late' });

    expect(await listRecipientIds(business, 'bookings.messageReceived')).toEqual([employee.id]);
  });

  test("a colleague's message about a request notifies its assignee", async () => {
    const { business, employee, colleague } = await createFrontDeskFixture();
    const { requestId } = await addRequest(business);
    await employee.executeCommand('takeRequest', { requestId });

    await colleague.executeCommand('sendMessage', {
      threadType: 'request',
      threadId: requestId,
      localId: 'note',
      text: 'On the way',
    });

    expect(await listRecipientIds(business, 'requests.messageReceived')).toEqual([employee.id]);
  });

  test("a visitor's message notifies only security", async () => {
    const { business, guard, addClientMessage } = await createVisitFixture();

    await addClientMessage({ threadType: 'visit', threadId: 'pass', text: 'I am at the gate' });

    expect(await listRecipientIds(business, 'passes.messageReceived')).toEqual([guard.id]);
  });
});

describe('conversation commands', () => {
  test.each(['sendMessage', 'markThreadRead'])('rejects %s on a visit without the security role', async (name) => {
    const { employee } = await createVisitFixture();

    const result = employee.executeCommand(name, {
      threadType: 'visit',
      threadId: 'pass',
      localId: 'reply',
      text: 'Hello',
      sequenceNumber: 1,
    });

    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test('rejects a message to a client who has not written', async () => {
    const { employee } = await createFrontDeskFixture();

    const result = employee.executeCommand('sendMessage', { ...CHAT, localId: 'reply', text: 'Hello' });

    await expect(result).rejects.toMatchObject({ code: 'not_found' });
  });

  test.each([1, 99])('a message stays unread after an earlier markThreadRead up to %i', async (sequenceNumber) => {
    const { business, employee, platform } = await createChatFixture();
    await employee.executeCommand('markThreadRead', { ...CHAT, sequenceNumber });

    await platform.post(CHAT_PATH, { text: 'Hello?' });

    expect(countUnreadMessages(await business.getDocument('threads', 'client_asel'), employee.id)).toBe(1);
  });
});
