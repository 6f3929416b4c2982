import { HOUR_MS, MINUTE_MS } from '@kezek/domain';
import { waitFor } from '@testing-library/react-native';
import { addOpenArrival, buildShift } from '../../../dev/fixtures/timeRecords';
import { createEveningClock } from '../../support/createEveningClock';
import { createPassFixture } from '../../support/createPassFixture';
import { createTimeFixture } from '../../support/createTimeFixture';
import { launchApp } from '../../support/TestPhone';

test('check 7: arrival at 09:00 and departure at 18:30 on a 480-minute shift show 90 min of overtime', async () => {
  const { timezone, getTodayInstant } = createEveningClock();
  const { business, employee } = await createTimeFixture({ timezone });
  await business.setDocuments('shifts', [
    buildShift(business, employee, getTodayInstant('09:00'), getTodayInstant('17:00')),
  ]);
  const phone = await launchApp(employee);

  // The emulator's clock cannot be set, so each mark is made on screen and then moved to its time.
  async function markTime(kind, timeOfDay) {
    await phone.pressControl(`Mark ${kind}`);
    await phone.pressControl('Done');
    const mark = (await business.listDocuments('timeMarks')).find((candidate) => candidate.kind === kind);
    await business.collections.timeMarks.doc(mark.id).update({ at: getTodayInstant(timeOfDay) });
  }

  await phone.pressControl('Time');
  await markTime('arrival', '09:00');
  await markTime('departure', '18:30');

  expect(await phone.screen.findByText('Overtime 90 min')).toBeOnTheScreen();
  expect(phone.screen.getByText('9 h 30 min')).toBeOnTheScreen();
});

test('check 8: a reminder appears 10 minutes after the planned end when no departure is marked', async () => {
  const { business, employee } = await createTimeFixture();
  const shift = buildShift(business, employee, Date.now() - 7 * HOUR_MS, Date.now() + HOUR_MS);
  await addOpenArrival(business, employee, shift.plannedStart, [shift]);
  const phone = await launchApp(employee);
  const { push } = phone.fakes;
  await waitFor(() => expect(push.scheduledMessages.size).toBe(1));

  push.advanceClockTo(shift.plannedEnd + 9 * MINUTE_MS);
  expect(push.presentedMessages.size).toBe(0);
  push.advanceClockTo(shift.plannedEnd + 11 * MINUTE_MS);

  expect(await phone.screen.findByText('Mark your departure')).toBeOnTheScreen();
});

test('check 9: an expired pass code is refused with the reason "Expired"', async () => {
  const { guard } = await createPassFixture({ validFrom: Date.now() - 8 * HOUR_MS, validTo: Date.now() - HOUR_MS });
  const phone = await launchApp(guard);

  await phone.pressControl('Passes');
  await phone.pressControl('Scan a pass');
  await phone.fillField('Or type the code', 'k7m2 94qx');
  await phone.pressControl('Check code');

  expect(await phone.screen.findByText('Refused')).toBeOnTheScreen();
  expect(phone.screen.getByText('Expired')).toBeOnTheScreen();
});
