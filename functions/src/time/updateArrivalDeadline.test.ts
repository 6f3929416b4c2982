import { getInstant } from '@kezek/domain';
import { addOpenArrival } from '../../../dev/fixtures/timeRecords';
import { createTimeFixture } from '../../../tests/support/createTimeFixture';

const MONDAY = '2026-01-05';
const TUESDAY = '2026-01-06';

const toInstant = (date, timeOfDay) => getInstant(date, timeOfDay, 'Asia/Almaty');

test.each([
  ["moves an open arrival's deadline", MONDAY, toInstant(MONDAY, '16:00'), '13:00'],
  ["keeps the deadline of another date's arrival", TUESDAY, toInstant(MONDAY, '16:00'), '01:00'],
  ['does not reopen an incomplete arrival', MONDAY, toInstant(TUESDAY, '02:00'), '01:00'],
])('saving a 24-hour shift %s', async (_description, date, nowMs, expectedTime) => {
  const { business, employee } = await createTimeFixture();
  const admin = await business.addEmployee({ roles: ['admin'] });
  const arrival = await addOpenArrival(business, employee, toInstant(MONDAY, '09:00'));
  const plan = { employeeId: employee.id, date, startTime: '09:00', endTime: '09:00', breakMinutes: 60 };

  await admin.executeCommand('saveShift', plan, { nowMs });

  const expectedInstant = toInstant(TUESDAY, expectedTime);
  expect(await business.getDocument('timeMarks', arrival.id)).toMatchObject({ incompleteAt: expectedInstant });
  expect(await business.getDocument('staffProfiles', employee.id)).toMatchObject({ onShiftUntil: expectedInstant });
});
