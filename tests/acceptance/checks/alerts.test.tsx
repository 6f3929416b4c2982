import { getHttpBaseUrl } from '../../../dev/emulatorConfig';
import { fetchOperation } from '../../scenarios/createDriver';
import { createEveningClock } from '../../support/createEveningClock';
import { createFrontDeskFixture } from '../../support/frontDeskFixture';
import { launchApp } from '../../support/TestPhone';

test('check 12: a request that arrived while the phone was locked is in Alerts under today', async () => {
  const { business, employee } = await createFrontDeskFixture();
  await business.update({ timezone: createEveningClock().timezone });
  const apiKey = await business.createApiKey();
  const phone = await launchApp(employee);
  phone.fakes.device.setForeground(false);
  phone.disconnect();
  const input = { typeId: 'repair', description: 'The lamp flickers', location: 'Room 204' };
  await fetchOperation(getHttpBaseUrl(), { method: 'post', pathPrefix: '/api/v1', path: '/requests', apiKey, input });

  phone.reconnect();
  phone.fakes.device.setForeground(true);
  await phone.pressControl('Alerts');

  expect(await phone.findControl(/Room 204.*, Unread$/)).toBeOnTheScreen();
  expect(phone.screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
