import { HOUR_MS } from '@kezek/domain';
import { waitFor } from '@testing-library/react-native';
import { addOpenArrival, buildShift } from '../../dev/fixtures/timeRecords';
import { addGuestCall } from '../support/guestCalls';
import { createRestaurantFixture } from '../support/orderFixtures';
import { openOrderEditor } from '../support/orderNavigation';
import { launchApp } from '../support/TestPhone';

const OFFLINE_BANNER_PATTERN = /^No connection · showing data from .*\d\d:\d\d$/;

function listStorageKeys(phone, pattern) {
  return [...phone.fakes.storage.entries.keys()].filter((key) => pattern.test(key));
}

function readStoredCache(phone) {
  return JSON.parse(phone.fakes.storage.entries.get(listStorageKeys(phone, /\/cache$/)[0]));
}

/** Replaces the next read of the cache. Editing the entry would race with a throttled save from before `kill`. */
function stubNextCacheRead({ fakes: { storage } }, readCache) {
  const getItem = storage.getItem.bind(storage);
  storage.getItem = (key) => {
    if (!key.endsWith('/cache')) return getItem(key);
    storage.getItem = getItem;
    return readCache();
  };
}

/** Loads the Alerts list, stops the app, and applies `stateChanges` to that list in the stored cache. */
async function createCachedAlertsFixture(stateChanges) {
  const phone = await launchApp((await createRestaurantFixture()).waiter);
  await phone.pressControl('Alerts');
  await phone.waitUntilCached('"lastSection":"Alerts"');
  await phone.waitUntilCached('"collection":"notifications","limit":30');
  await phone.kill();

  const cache = readStoredCache(phone);
  const { state } = cache.value.clientState.queries.find(({ queryHash }) =>
    queryHash.includes('"notifications","limit":30'),
  );
  Object.assign(state, stateChanges);
  stubNextCacheRead(phone, async () => JSON.stringify(cache));
  return phone;
}

async function startOfflineWithThreeCachedOrders() {
  const fixture = await createRestaurantFixture();
  const orders = [];
  for (const tableId of ['table-2', 'table-3', 'table-4']) orders.push(await fixture.sendOrder(tableId, { soup: 1 }));
  const phone = await launchApp(fixture.cook);
  await phone.waitUntilCached('"tableSessionId"');
  await phone.kill();

  phone.disconnect();
  phone.launch();
  await phone.pressControl('Orders');
  return { ...fixture, orders, phone };
}

/** The waiter is on a planned shift, and has an unsent soup for table 4. */
async function createDraftFixture() {
  const fixture = await createRestaurantFixture();
  const { business, waiter } = fixture;
  const arrivedAt = Date.now() - HOUR_MS;
  await addOpenArrival(business, waiter, arrivedAt, [buildShift(business, waiter, arrivedAt, arrivedAt + 8 * HOUR_MS)]);
  const phone = await openOrderEditor(waiter, '4');
  await phone.pressControl(/Soup/);
  await phone.waitUntilCached('"lastSection":"Orders"');
  await waitFor(() => expect(phone.fakes.push.scheduledMessages.size).toBe(1));
  return { ...fixture, phone };
}

describe('a cold start with no network', () => {
  test('shows the three cached orders and the banner', async () => {
    const { phone } = await startOfflineWithThreeCachedOrders();

    await waitFor(() => expect(phone.screen.getAllByText('1× Soup')).toHaveLength(3));
    expect(phone.screen.getByText(OFFLINE_BANNER_PATTERN)).toBeOnTheScreen();
  });

  test('shows the empty state after the reconnect if all three were closed meanwhile', async () => {
    const { orders, setItemStages, payTable, phone } = await startOfflineWithThreeCachedOrders();
    for (const order of orders) {
      await setItemStages(order.id, { soup: 'served' });
      await payTable(order.tableId);
    }

    phone.reconnect();

    expect(
      await phone.screen.findByText('Dishes appear here as soon as an order is sent to the kitchen.'),
    ).toBeOnTheScreen();
  });

  test('says that a list was never loaded, instead of showing it empty', async () => {
    const { phone } = await startOfflineWithThreeCachedOrders();

    await phone.pressControl('Back');
    await phone.pressControl('Alerts');

    expect(await phone.screen.findByText('Not loaded yet')).toBeOnTheScreen();
  });

  test('gives the age of the shown list, although other lists are newer', async () => {
    const phone = await createCachedAlertsFixture({ dataUpdatedAt: Date.parse('2025-12-01T09:00+05:00') });

    phone.disconnect();
    phone.launch();

    expect(await phone.screen.findByText(/showing data from .*2025, 09:00$/)).toBeOnTheScreen();
  });
});

describe('losing the connection', () => {
  async function launchWithQueuedCall() {
    const { business, waiter } = await createRestaurantFixture();
    const { callId } = await addGuestCall(business, '7');
    const phone = await launchApp(waiter);
    await phone.findControl('Take: Table 7');
    return { business, callId, phone };
  }

  test('disables an action with "No connection"', async () => {
    const { phone } = await launchWithQueuedCall();

    phone.disconnect();

    expect(await phone.screen.findByRole('button', { name: 'Take: Table 7', disabled: true })).toHaveTextContent(
      /No connection/,
    );
  });

  test('shows the banner when traffic is dropped silently', async () => {
    const { phone } = await launchWithQueuedCall();

    Object.values(phone.proxies).forEach((proxy) => proxy.setMode('blackhole'));

    expect(
      await phone.screen.findByText(OFFLINE_BANNER_PATTERN, {}, { timeout: 40_000, interval: 500 }),
    ).toBeOnTheScreen();
  });

  test('removes the banner when the server answers although the phone still reports no link', async () => {
    const { phone } = await launchWithQueuedCall();
    phone.disconnect();
    await phone.screen.findByText(OFFLINE_BANNER_PATTERN);

    Object.values(phone.proxies).forEach((proxy) => proxy.setMode('forward'));

    await waitFor(() => expect(phone.screen.queryByText(OFFLINE_BANNER_PATTERN)).not.toBeOnTheScreen());
  });

  test('dates unchanged data by the latest server reply', async () => {
    const { business, phone } = await launchWithQueuedCall();
    const renamedAt = Date.now();
    await business.update({ name: 'Shai' });
    await phone.screen.findByText('Waiter · Shai');

    phone.disconnect();

    await waitFor(() => {
      const { queries } = readStoredCache(phone).value.clientState;
      const { state } = queries.find(({ queryKey }) => queryKey[1].collection === 'calls');
      expect(state.dataUpdatedAt).toBeGreaterThanOrEqual(renamedAt);
    });
  });

  test('receives a call after a move from Wi-Fi to mobile data', async () => {
    const { business, phone } = await launchWithQueuedCall();
    phone.proxies.firestore.stallOpenConnections();

    phone.fakes.network.setConnected(true);
    await addGuestCall(business, '8');

    expect(await phone.findControl('Take: Table 8')).toBeOnTheScreen();
  });

  test('reports success, not a conflict, on Retry after a lost reply', async () => {
    const { phone } = await launchWithQueuedCall();
    phone.proxies.functions.setMode('dropReplies');
    await phone.pressControl('Take: Table 7');
    await phone.findControl('Retry');

    phone.reconnect();
    await phone.pressControl('Retry');

    expect(await phone.screen.findByText('Table 7: the call is yours')).toBeOnTheScreen();
  });
});

describe('after one waiter signs out and another signs in on the same phone', () => {
  async function switchAccounts() {
    const fixture = await createDraftFixture();
    const { phone, secondWaiter } = fixture;
    for (let index = 0; index < 3; index += 1) await phone.pressControl('Back');
    await phone.pressControl('Alerts');
    await phone.screen.findByText('No alerts yet');
    await phone.signOut();
    await phone.signIn(secondWaiter);
    await phone.screen.findByText('0 of 4 seated');
    phone.disconnect();
    return fixture;
  }

  test("the first waiter's lists are gone", async () => {
    const { waiter, phone } = await switchAccounts();

    await phone.pressControl('Alerts');

    expect(await phone.screen.findByText('Not loaded yet')).toBeOnTheScreen();
    expect(listStorageKeys(phone, new RegExp(`${waiter.id}/cache`))).toEqual([]);
  });

  test("the first waiter's draft is kept but not shown", async () => {
    const { waiter, phone } = await switchAccounts();

    await phone.pressControl('Orders');

    expect(await phone.findControl(/^Table 4,/)).not.toHaveTextContent(/Draft/);
    expect(listStorageKeys(phone, new RegExp(`${waiter.id}/drafts/`))).toHaveLength(1);
  });

  test("the first waiter's reminder is cancelled", async () => {
    const { phone } = await switchAccounts();

    expect(phone.fakes.push.scheduledMessages.size).toBe(0);
  });
});

test.each([
  ['truncated', async () => '{"formatVersion":1,"value":{"timest'],
  ['of the wrong shape', async () => '{"formatVersion":1,"value":{"clientState":{"queries":7}}}'],
  ['unreadable', () => Promise.reject(new Error('Row too big to fit into CursorWindow'))],
])('starts with the draft intact when the stored cache is %s', async (_description, readCache) => {
  const { phone } = await createDraftFixture();
  await phone.kill();
  stubNextCacheRead(phone, readCache);

  phone.launch();
  await phone.pressControl('Orders');

  expect(await phone.findControl(/^Table 4,/)).toHaveTextContent(/Draft/);
});

test('restarts on Home after a cached record of the last section fails to render', async () => {
  const phone = await createCachedAlertsFixture({ data: [{ id: 'no-params', type: 'calls.created', at: Date.now() }] });
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  phone.launch();

  await phone.pressControl('Restart');

  expect(await phone.screen.findByText('Hello, Aigerim')).toBeOnTheScreen();
  consoleError.mockRestore();
});
