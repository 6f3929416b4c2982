import { act, fireEvent, waitFor } from '@testing-library/react-native';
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

  await waitFor(() => expect(phone.screen.queryByText('Show earlier messages')).not.toBeOnTheScreen());
});
