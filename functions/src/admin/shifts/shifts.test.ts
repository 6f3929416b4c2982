import { createAdminFixture } from '../../../../tests/support/adminFixture';

const NIGHT_TIMES = { startTime: '22:00', endTime: '10:00' };

async function createPlanningFixture(overrides) {
  const { business, admin } = await createAdminFixture(overrides);

  function saveShift(date, changes) {
    const plan = { employeeId: admin.id, date, startTime: '09:00', endTime: '18:00', breakMinutes: 60 };
    return admin.executeCommand('saveShift', { ...plan, ...changes });
  }

  return { business, admin, saveShift, copyWeek: (date) => admin.executeCommand('copyPreviousWeekShifts', { date }) };
}

describe('saveShift', () => {
  test.each([
    ['18:00', '2027-01-08T18:00+05:00', 480],
    ['02:00', '2027-01-09T02:00+05:00', 960],
    ['09:00', '2027-01-09T09:00+05:00', 1380],
  ])('ends a shift from 09:00 to %s at %s', async (endTime, expectedEnd, standardMinutes) => {
    const { business, saveShift } = await createPlanningFixture();

    await saveShift('2027-01-08', { endTime });

    expect(await business.listDocuments('shifts')).toMatchObject([
      { date: '2027-01-08', plannedEnd: Date.parse(expectedEnd), standardMinutes },
    ]);
  });

  test("refuses a shift that starts before the previous night's ends", async () => {
    const { saveShift } = await createPlanningFixture();
    await saveShift('2027-01-08', NIGHT_TIMES);

    await expect(saveShift('2027-01-09')).rejects.toMatchObject({ code: 'shifts_overlap' });
  });

  test('refuses a break as long as the shift', async () => {
    const { saveShift } = await createPlanningFixture();

    await expect(saveShift('2027-01-08', { breakMinutes: 540 })).rejects.toMatchObject({ code: 'break_too_long' });
  });
});

test('deleteShift removes the shift of that date only', async () => {
  const { business, admin, saveShift } = await createPlanningFixture();
  await saveShift('2027-01-08');
  await saveShift('2027-01-09');

  await admin.executeCommand('deleteShift', { employeeId: admin.id, date: '2027-01-08' });

  expect(await business.listDocuments('shifts')).toMatchObject([{ date: '2027-01-09' }]);
});

describe('copyPreviousWeekShifts', () => {
  test('keeps wall-clock times across a daylight saving change', async () => {
    const { business, saveShift, copyWeek } = await createPlanningFixture({ timezone: 'Europe/Berlin' });
    await saveShift('2027-03-26');

    await copyWeek('2027-03-29');

    expect((await business.listDocuments('shifts')).at(-1)).toMatchObject({
      plannedStart: Date.parse('2027-04-02T09:00+02:00'),
      standardMinutes: 480,
    });
  });

  test('skips a date that is already planned', async () => {
    const { saveShift, copyWeek } = await createPlanningFixture();
    for (const date of ['2027-01-04', '2027-01-06', '2027-01-11']) await saveShift(date);

    expect(await copyWeek('2027-01-13')).toEqual({ copiedCount: 1 });
  });

  test('skips a copy that would overlap a night shift', async () => {
    const { saveShift, copyWeek } = await createPlanningFixture();
    await saveShift('2027-01-05');
    await saveShift('2027-01-11', NIGHT_TIMES);

    expect(await copyWeek('2027-01-11')).toEqual({ copiedCount: 0 });
  });

  test('skips a deactivated employee', async () => {
    const { business, admin, saveShift, copyWeek } = await createPlanningFixture();
    const { id: employeeId } = await business.addEmployee();
    await saveShift('2025-01-06', { employeeId });
    await admin.executeCommand('deactivateEmployee', { employeeId });

    expect(await copyWeek('2025-01-13')).toEqual({ copiedCount: 0 });
  });
});
