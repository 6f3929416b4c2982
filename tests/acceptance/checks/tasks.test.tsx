import { createTaskFixture } from '../../support/createTaskFixture';
import { launchApp } from '../../support/TestPhone';

test('check 11: a comment typed offline is restored after the app is killed and reopened', async () => {
  const phone = await launchApp((await createTaskFixture()).employee);
  await phone.pressControl('Tasks');
  await phone.pressControl(/^Fix the tap/);
  await phone.waitUntilCached('Fix the tap');
  phone.disconnect();
  await phone.pressControl(/^Add a comment/);
  await phone.fillField('Comment', 'The washer is worn');
  await phone.pressControl('Gallery');
  await phone.findControl('Photo 1 of 1');

  await phone.restart();
  await phone.pressControl(/^Fix the tap/);
  await phone.pressControl(/^Continue your draft/);

  expect(await phone.screen.findByLabelText('Comment')).toHaveDisplayValue('The washer is worn');
  expect(await phone.findControl('Photo 1 of 1')).toBeOnTheScreen();
});
