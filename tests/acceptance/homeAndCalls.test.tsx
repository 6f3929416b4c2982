import { ROLES } from '@kezek/domain';
import { waitFor } from '@testing-library/react-native';
import { createTestBusiness } from '../../dev/fixtures/TestBusiness';
import { addGuestCall } from '../support/guestCalls';
import { launchApp } from '../support/TestPhone';

async function createCallsFixture() {
  const business = await createTestBusiness({ enabledModules: ['calls'] });
  const waiter = await business.addEmployee({ roles: ['waiter'] });
  const colleague = await business.addEmployee({ roles: ['waiter'], name: 'Marat Ospanov' });
  return { business, waiter, colleague };
}

describe('Home', () => {
  test.each([
    [[...ROLES], 'Orders Calls Time Checklists Queue Requests Bookings Passes Tasks'],
    [['cook'], 'Orders Time Checklists Requests Bookings Tasks'],
    [['security'], 'Time Checklists Requests Bookings Passes Tasks'],
  ])('shows the roles %j the tiles %s', async (roles, expectedLabels) => {
    const business = await createTestBusiness();

    const { screen } = await launchApp(await business.addEmployee({ roles }));

    const tiles = await screen.findAllByRole('link');
    expect(tiles.map((tile) => tile.props.accessibilityLabel).join(' ')).toBe(expectedLabels);
  });

  test('adds a tile without a restart when its module is switched on', async () => {
    const { business, waiter } = await createCallsFixture();
    const { screen } = await launchApp(waiter);

    await business.update({ enabledModules: ['calls', 'orders'] });

    expect(await screen.findByRole('link', { name: 'Orders' })).toBeOnTheScreen();
  });

  test("updates a tile's caption and unread badge when a call arrives", async () => {
    const { business, waiter } = await createCallsFixture();
    const { screen } = await launchApp(waiter);
    await screen.findByText('All quiet');

    await addGuestCall(business, '7');

    expect(await screen.findByHintText('1 waiting, 1 unread')).toHaveAccessibleName('Calls');
  });

  test("lists a call from a colleague's table only once it has waited 60 s", async () => {
    const { business, waiter, colleague } = await createCallsFixture();
    await addGuestCall(business, '1', { waiterId: colleague.id });
    await addGuestCall(business, '2', { waiterId: colleague.id, createdAt: Date.now() - 60_000 });

    const { screen } = await launchApp(waiter);

    expect(await screen.findByText(/is calling/)).toHaveTextContent('Table 2 is calling');
  });
});

describe('Calls', () => {
  async function openTakenCall() {
    const { business, waiter, colleague } = await createCallsFixture();
    const { callId } = await addGuestCall(business, '7');
    await waiter.executeCommand('takeCall', { callId });
    await business.addEmployee({ roles: ['cook'], name: 'Yerlan Akhmetov' });
    const phone = await launchApp(waiter);
    await phone.pressControl('Calls');
    await phone.pressControl('Mine 1');
    return { business, colleague, callId, phone };
  }

  test('removes a call from Mine when it is done', async () => {
    const { phone } = await openTakenCall();

    await phone.pressControl('Done: Table 7');

    expect(await phone.screen.findByText('You have no calls')).toBeOnTheScreen();
  });

  test('returns a call to the queue', async () => {
    const { phone } = await openTakenCall();

    await phone.pressControl('More actions: Table 7');
    await phone.pressControl('Return to the queue');

    expect(await phone.findControl('Queue 1')).toBeOnTheScreen();
  });

  test('hands a call over to the chosen colleague', async () => {
    const { business, colleague, callId, phone } = await openTakenCall();

    await phone.pressControl('More actions: Table 7');
    await phone.pressControl('Hand over');
    await phone.pressControl('Marat Ospanov');

    await waitFor(async () =>
      expect(await business.getDocument('calls', callId)).toMatchObject({ assigneeId: colleague.id }),
    );
  });

  test('does not offer a cook for a handover', async () => {
    const { phone } = await openTakenCall();

    await phone.pressControl('More actions: Table 7');
    await phone.pressControl('Hand over');
    await phone.findControl('Marat Ospanov');

    expect(phone.screen.queryByText('Yerlan Akhmetov')).not.toBeOnTheScreen();
  });
});
