import { DAY_MS } from '@kezek/domain';
import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { addBooking } from '../../dev/fixtures/addBooking';
import { addRequest } from '../../dev/fixtures/addRequest';
import { createEveningClock } from '../support/createEveningClock';
import { createFrontDeskFixture } from '../support/frontDeskFixture';
import { launchApp } from '../support/TestPhone';

const CHAT = { threadType: 'client', threadId: 'asel', clientName: 'Asel' };

async function openClientList() {
  const fixture = await createFrontDeskFixture();
  await fixture.addClientMessage({ ...CHAT, text: 'Are you open?' });
  const phone = await launchApp(fixture.employee);
  await phone.pressControl(/^Bookings/);
  await phone.pressControl(/^Clients/);

  async function listReplies() {
    const messages = await fixture.business.listDocuments('messages');
    return messages
      .filter(({ authorId }) => authorId)
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  }
  return { ...fixture, phone, listReplies };
}

async function openChat() {
  const fixture = await openClientList();
  await fixture.phone.pressControl(/^Asel, /);
  await fixture.phone.screen.findByText('Are you open?');
  return fixture;
}

async function sendText(phone, text) {
  await phone.fillField('Message', text);
  await phone.pressControl('Send');
}

async function restartIntoChat(phone) {
  await phone.waitUntilCached('"lastSection":"Bookings"');
  await phone.restart();
  await phone.pressControl(/^Clients/);
  await phone.pressControl(/^Asel, /);
}

test("clears a chat's unread count when it is opened", async () => {
  const { phone, business, employee } = await openClientList();

  await phone.pressControl('Asel, 1 unread, Are you open?');
  await waitFor(async () =>
    expect((await business.getDocument('threads', 'client_asel')).readCounts[employee.id]).toBe(1),
  );
  await phone.pressControl('Back');

  expect(await phone.findControl('Asel, Are you open?')).toBeOnTheScreen();
});

test("shows a request's unread count however many conversations are newer", async () => {
  const { business, employee, addClientMessage } = await createFrontDeskFixture();
  const { requestId } = await addRequest(business);
  await addClientMessage({ threadType: 'request', threadId: requestId, text: 'Any news?' }, Date.now() - DAY_MS);
  const [thread] = await business.listDocuments('threads');
  const laterIds = Array.from({ length: 40 }, (_, index) => `later-${index}`);
  await business.setDocuments(
    'threads',
    laterIds.map((id) => ({ ...thread, id, threadId: id, lastMessageAt: Date.now() })),
  );
  const phone = await launchApp(employee);

  await phone.pressControl(/^Requests/);

  expect(await phone.screen.findByRole('img', { name: '1 unread' })).toBeOnTheScreen();
});

test('groups messages by day and names their authors', async () => {
  const { business, employee, colleague, addClientMessage } = await createFrontDeskFixture();
  await business.update({ timezone: createEveningClock().timezone });
  const thread = { threadType: 'request', threadId: (await addRequest(business, { contactName: 'Irina' })).requestId };
  await addClientMessage({ ...thread, text: 'Any news?' }, Date.now() - DAY_MS);
  await colleague.executeCommand('sendMessage', { ...thread, localId: 'reply', text: 'On the way' });
  const phone = await launchApp(employee);

  await phone.pressControl(/^Open: Room 204/);
  await phone.pressControl(/^Conversation/);

  const titles = await phone.screen.findAllByText(/^(Today|Yesterday|Irina|Marat Ospanov)$/);
  expect(titles.map(({ props }) => props.children)).toEqual(['Today', 'Marat Ospanov', 'Yesterday', 'Irina']);
});

test('delivers consecutive messages in order', async () => {
  const { phone, listReplies } = await openChat();

  await sendText(phone, 'Yes');
  await sendText(phone, 'Until midnight');

  await waitFor(async () => expect(await listReplies()).toMatchObject([{ text: 'Yes' }, { text: 'Until midnight' }]));
});

test('shows one message after a double tap on Send', async () => {
  const { phone } = await openChat();
  await phone.fillField('Message', 'Until midnight');
  const sendButton = await phone.findControl('Send');

  act(() => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });

  expect(await phone.screen.findAllByText('Until midnight')).toHaveLength(1);
});

test('sends a photo with no text', async () => {
  const { phone, listReplies } = await openChat();

  await phone.pressControl('Attach a photo');
  await phone.pressControl('Gallery');
  await phone.pressControl('Send');

  await waitFor(async () => expect(await listReplies()).toMatchObject([{ text: '', photoIds: [expect.any(String)] }]));
});

test('restores typed text after a restart', async () => {
  const { phone } = await openChat();
  await phone.fillField('Message', 'Until mid');

  await restartIntoChat(phone);

  expect(await phone.screen.findByDisplayValue('Until mid')).toBeOnTheScreen();
});

test('retries a failed message after a restart', async () => {
  const { phone, listReplies } = await openChat();
  await phone.fillField('Message', 'Until midnight');
  const sendButton = await phone.findControl('Send');
  phone.proxies.functions.setMode('reset');
  fireEvent.press(sendButton);
  await phone.screen.findByText('Not sent');
  phone.reconnect();

  await restartIntoChat(phone);
  await phone.pressControl('Retry');

  await waitFor(async () => expect(await listReplies()).toMatchObject([{ text: 'Until midnight' }]));
});

describe('a message that fails after its author has left the chat', () => {
  async function sendFailingMessageAndLeave() {
    const { phone } = await openChat();
    await phone.fillField('Message', 'Until midnight');
    const [sendButton, backButton] = [await phone.findControl('Send'), await phone.findControl('Back')];
    phone.proxies.functions.setMode('reset');
    fireEvent.press(sendButton);
    fireEvent.press(backButton);
    return phone;
  }

  test('is reported in a toast', async () => {
    const phone = await sendFailingMessageAndLeave();

    expect(await phone.screen.findByText('Your message was not sent')).toBeOnTheScreen();
  });

  test("marks the chat's row", async () => {
    const phone = await sendFailingMessageAndLeave();

    expect(await phone.findControl(/^Asel, .*Not sent/)).toHaveTextContent(/Not sent/);
  });
});

test('shows a message as delivered when only its reply was lost', async () => {
  const { phone, listReplies } = await openChat();
  await phone.fillField('Message', 'Until midnight');
  const sendButton = await phone.findControl('Send');
  phone.proxies.functions.setMode('dropReplies');

  fireEvent.press(sendButton);

  await waitFor(async () => expect(await listReplies()).toHaveLength(1));
  await waitFor(() => expect(phone.screen.queryByText(/^(Not sent|Sending…)$/)).not.toBeOnTheScreen());
  expect(phone.screen.getAllByText('Until midnight')).toHaveLength(1);
});

test('loads the rest of a conversation longer than a page', async () => {
  const { phone, business } = await openChat();
  const [message] = await business.listDocuments('messages');
  await business.setDocuments(
    'messages',
    Array.from({ length: 30 }, (_, index) => ({ ...message, id: `later-${index}`, sequenceNumber: index + 2 })),
  );

  await phone.pressControl('Show earlier messages');

  // With no layout, the list renders only its first rows.
  await waitFor(() => expect(phone.screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(31));
});

describe('notifications', () => {
  async function launchWithNotifications() {
    const { business, employee, colleague, addClientMessage } = await createFrontDeskFixture();
    const { requestId } = await addRequest(business);
    const { bookingId } = await addBooking(business, { startAt: Date.now() + 7 * DAY_MS });
    await employee.executeCommand('takeBooking', { bookingId });
    await Promise.all([
      addClientMessage({ ...CHAT, text: 'Are you open?' }),
      addClientMessage({ threadType: 'request', threadId: requestId, text: 'Any news?' }),
      colleague.executeCommand('sendMessage', {
        threadType: 'booking',
        threadId: bookingId,
        localId: 'reply',
        text: 'Confirmed',
      }),
    ]);
    return { employee, phone: await launchApp(employee) };
  }

  test.each([
    [/^New request, /, 'Extra towels'],
    [/^New booking, /, '+7 701 555 0142'],
    [/Any news\?/, 'Any news?'],
    [/Marat Ospanov: Confirmed/, 'Confirmed'],
    [/Are you open\?/, 'Are you open?'],
  ])('a tap on %s opens the screen that shows "%s"', async (alertName, expectedText) => {
    const { phone } = await launchWithNotifications();
    await phone.pressControl('Alerts');

    await phone.pressControl(alertName);

    await phone.findControl('Back');
    expect(await phone.screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    [/^Requests/, 'requests', ['requests.messageReceived']],
    [/^Bookings/, 'bookings', ['bookings.clientMessageReceived', 'bookings.messageReceived']],
  ])('opening the list %s leaves only message notifications unread', async (tileName, moduleName, expectedTypes) => {
    const { phone, employee } = await launchWithNotifications();

    await phone.pressControl(tileName);

    await waitFor(async () => {
      const notifications = await employee.listNotifications();
      const unreadNotifications = notifications.filter(({ module, read }) => module === moduleName && !read);
      expect(unreadNotifications.map(({ type }) => type).sort()).toEqual(expectedTypes);
    });
  });
});
