import { createPosition, RESTAURANT_SITE } from '../../../dev/fixtures/positions';
import { createChecklistFixture } from '../../support/checklistFixtures';
import { openChecklist } from '../../support/openChecklist';
import { launchApp } from '../../support/TestPhone';

test('check 6: Send is disabled and shows the distance 300 m from a site with a 100 m radius', async () => {
  const { employee } = await createChecklistFixture({ onSiteOnly: true });
  const phone = await launchApp(employee, ({ location }) =>
    location.setReading({ position: createPosition(RESTAURANT_SITE, 300) }),
  );

  await openChecklist(phone);

  expect(await phone.screen.findByText('You are 300 m from Dastarkhan')).toBeOnTheScreen();
  expect(phone.screen.getByRole('button', { name: 'Send', disabled: true })).toHaveTextContent(/300 m away/);
});
