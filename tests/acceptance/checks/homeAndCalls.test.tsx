import { createTestBusiness } from '../../../dev/fixtures/TestBusiness';
import { addGuestCall } from '../../support/guestCalls';
import { launchApp } from '../../support/TestPhone';

test('check 1: Home shows only Calls in a business with only Calls enabled', async () => {
  const business = await createTestBusiness({ enabledModules: ['calls'] });
  const waiter = await business.addEmployee({ roles: ['waiter'] });

  const { screen } = await launchApp(waiter);

  const tiles = await screen.findAllByRole('link');
  expect(tiles.map((tile) => tile.props.accessibilityLabel)).toEqual(['Calls']);
});

test('check 5: the second waiter to take a call sees that a colleague has it', async () => {
  const business = await createTestBusiness({ enabledModules: ['calls'] });
  const firstWaiter = await business.addEmployee({ roles: ['waiter'] });
  const secondWaiter = await business.addEmployee({ roles: ['waiter'] });
  const { callId } = await addGuestCall(business, '7');
  const firstPhone = await launchApp(firstWaiter);
  const secondPhone = await launchApp(secondWaiter);
  await secondPhone.findControl('Take: Table 7');
  secondPhone.proxies.firestore.setMode('blackhole');

  await firstPhone.pressControl('Take: Table 7');
  await firstPhone.findControl('Done: Table 7');
  await secondPhone.pressControl('Take: Table 7');

  expect(await secondPhone.screen.findByText('Already taken by a colleague')).toBeOnTheScreen();
  expect(await business.getDocument('calls', callId)).toMatchObject({ assigneeId: firstWaiter.id });
});
