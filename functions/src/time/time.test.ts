import { getInstant, summarizeWorkDays } from '@kezek/domain';
import { createPosition, RESTAURANT_SITE } from '../../../dev/fixtures/positions';
import { addCheckPoint, buildShift } from '../../../dev/fixtures/timeRecords';
import { createTimeFixture } from '../../../tests/support/createTimeFixture';

const MONDAY = '2026-01-05';
const TUESDAY = '2026-01-06';
const ON_SITE_INPUT = { kind: 'arrival', siteId: RESTAURANT_SITE.id, position: createPosition(RESTAURANT_SITE, 20) };

const toInstant = (timeOfDay, date = MONDAY) => getInstant(date, timeOfDay, 'Asia/Almaty');

async function createMarkFixture() {
  const { business, employee } = await createTimeFixture();

  return {
    business,
    employee,
    markTime: (kind, nowMs = Date.now()) =>
      employee.executeCommand('markTimeByLocation', { ...ON_SITE_INPUT, kind }, { nowMs }),
    listWorkDays: async (nowMs = Date.now()) => summarizeWorkDays(await business.listDocuments('timeMarks'), [], nowMs),
    getOnShiftUntil: async () => (await business.getDocument('staffProfiles', employee.id)).onShiftUntil,
  };
}

async function createManagerFixture() {
  const fixture = await createMarkFixture();
  const manager = await fixture.business.addEmployee({ roles: ['manager'], name: 'Saule' });

  return {
    ...fixture,
    manager,
    addMark: (kind, at, options = {}) =>
      manager.executeCommand('addTimeMark', { employeeId: fixture.employee.id, kind, at, reason: 'Forgot' }, options),
    correctMark: ({ markId }, at, options = {}) =>
      manager.executeCommand('correctTimeMark', { markId, at, reason: 'Marked late' }, options),
  };
}

describe('markTimeByLocation', () => {
  test("marks the server's 09:20 when the phone says 08:55", async () => {
    const { business, employee } = await createMarkFixture();
    const input = { ...ON_SITE_INPUT, at: toInstant('08:55') };

    await employee.executeCommand('markTimeByLocation', input, { nowMs: toInstant('09:20') });

    expect(await business.listDocuments('timeMarks')).toMatchObject([{ at: toInstant('09:20') }]);
  });

  test('counts 18:30 to 07:10 as 760 minutes on the first day', async () => {
    const { markTime, listWorkDays } = await createMarkFixture();

    await markTime('arrival', toInstant('18:30'));
    await markTime('departure', toInstant('07:10', TUESDAY));

    expect(await listWorkDays()).toMatchObject([{ date: MONDAY, workedMinutes: 760, hasIncompleteArrival: false }]);
  });

  test("accepts an arrival on Tuesday at 09:05 and leaves Monday's incomplete", async () => {
    const { markTime, listWorkDays } = await createMarkFixture();
    await markTime('arrival', toInstant('09:00'));

    await markTime('arrival', toInstant('09:05', TUESDAY));

    expect(await listWorkDays(toInstant('10:00', TUESDAY))).toMatchObject([
      { date: MONDAY, workedMinutes: 0, hasIncompleteArrival: true },
      { date: TUESDAY, openArrival: { kind: 'arrival' } },
    ]);
  });

  test('rejects a departure for an incomplete arrival', async () => {
    const { markTime } = await createMarkFixture();
    await markTime('arrival', toInstant('09:00'));

    await expect(markTime('departure', toInstant('09:05', TUESDAY))).rejects.toMatchObject({ code: 'no_open_arrival' });
  });

  test('sets onShiftUntil to 4 h after the end of a 24-hour shift', async () => {
    const { business, employee, markTime, getOnShiftUntil } = await createMarkFixture();
    await business.setDocuments('shifts', [
      buildShift(business, employee, toInstant('09:00'), toInstant('09:00', TUESDAY)),
    ]);

    await markTime('arrival', toInstant('09:00'));

    expect(await getOnShiftUntil()).toBe(toInstant('13:00', TUESDAY));
  });

  test('clears onShiftUntil at departure', async () => {
    const { markTime, getOnShiftUntil } = await createMarkFixture();
    await markTime('arrival');

    await markTime('departure');

    expect(await getOnShiftUntil()).toBeNull();
  });

  test.each([
    ['mocked', { mocked: true }, 'mark_position_unreliable'],
    ['of unknown accuracy', { accuracy: null }, 'mark_position_unreliable'],
    ['accurate to 101 m', { accuracy: 101 }, 'mark_position_unreliable'],
    ['300 m from the site', createPosition(RESTAURANT_SITE, 300), 'mark_outside_site'],
  ])('rejects a position that is %s', async (_description, overrides, expectedCode) => {
    const { employee } = await createMarkFixture();
    const position = { ...ON_SITE_INPUT.position, ...overrides };

    const result = employee.executeCommand('markTimeByLocation', { ...ON_SITE_INPUT, position });

    await expect(result).rejects.toMatchObject({ code: expectedCode });
  });

  test('rejects a mark at an archived site', async () => {
    const { business, markTime } = await createMarkFixture();
    await business.setDocuments('sites', [{ ...RESTAURANT_SITE, isArchived: true }]);

    await expect(markTime('arrival')).rejects.toMatchObject({ code: 'mark_outside_site' });
  });
});

describe('markTimeByCode', () => {
  test('stores one arrival when one code is sent three times at once', async () => {
    const { business, employee } = await createMarkFixture();
    const code = await addCheckPoint(business);

    await Promise.allSettled([1, 2, 3].map(() => employee.executeCommand('markTimeByCode', { kind: 'arrival', code })));

    expect(await business.listDocuments('timeMarks')).toMatchObject([{ kind: 'arrival' }]);
  });

  test('accepts a code typed in lower case with spaces and a dash', async () => {
    const { business, employee } = await createMarkFixture();
    await addCheckPoint(business, 'WRKD2468');

    await employee.executeCommand('markTimeByCode', { kind: 'arrival', code: ' wrkd - 2468 ' });

    expect(await business.listDocuments('timeMarks')).toMatchObject([{ method: 'qr', locationName: 'Staff entrance' }]);
  });

  test('rejects the payload of an unrelated QR code', async () => {
    const { employee } = await createMarkFixture();

    const result = employee.executeCommand('markTimeByCode', { kind: 'arrival', code: 'BEGIN:VCARD/'.repeat(300) });

    await expect(result).rejects.toMatchObject({ code: 'unknown_check_point' });
  });

  test.each([
    ['was replaced', (business) => addCheckPoint(business)],
    [
      'belongs to an archived site',
      (business) => business.setDocuments('sites', [{ ...RESTAURANT_SITE, isArchived: true }]),
    ],
  ])('rejects a code that %s', async (_description, invalidateCode) => {
    const { business, employee } = await createMarkFixture();
    const code = await addCheckPoint(business);
    await invalidateCode(business);

    const result = employee.executeCommand('markTimeByCode', { kind: 'arrival', code });

    await expect(result).rejects.toMatchObject({ code: 'unknown_check_point' });
  });
});

describe('reportMissedDeparture', () => {
  test('allows a new arrival and counts nothing for the reported one', async () => {
    const { employee, markTime, listWorkDays } = await createMarkFixture();
    const { markId } = await markTime('arrival', toInstant('08:00'));

    await employee.executeCommand('reportMissedDeparture', { markId }, { nowMs: toInstant('18:00') });
    await markTime('arrival', toInstant('18:00'));
    await markTime('departure', toInstant('20:00'));

    expect(await listWorkDays()).toMatchObject([{ workedMinutes: 120, hasIncompleteArrival: true }]);
  });

  test('notifies the manager', async () => {
    const { employee, manager, markTime } = await createManagerFixture();
    const { markId } = await markTime('arrival');

    await employee.executeCommand('reportMissedDeparture', { markId });

    expect(await manager.listNotifications()).toMatchObject([{ type: 'time.departureMissed', refId: markId }]);
  });

  test("rejects a colleague's arrival", async () => {
    const { manager, markTime } = await createManagerFixture();
    const { markId } = await markTime('arrival');

    await expect(manager.executeCommand('reportMissedDeparture', { markId })).rejects.toMatchObject({
      code: 'no_open_arrival',
    });
  });
});

describe('addTimeMark', () => {
  test("closes Monday's incomplete arrival and leaves Tuesday's open", async () => {
    const { markTime, addMark, listWorkDays, getOnShiftUntil } = await createManagerFixture();
    await markTime('arrival', toInstant('09:00'));
    await markTime('arrival', toInstant('07:00', TUESDAY));

    await addMark('departure', toInstant('17:00'), { nowMs: toInstant('10:00', TUESDAY) });

    expect((await listWorkDays())[0]).toMatchObject({ workedMinutes: 480, hasIncompleteArrival: false });
    expect(await getOnShiftUntil()).toBe(toInstant('23:00', TUESDAY));
  });

  test('puts the employee on shift with an added arrival', async () => {
    const { addMark, getOnShiftUntil } = await createManagerFixture();

    await addMark('arrival', toInstant('07:00'), { nowMs: toInstant('10:00') });

    expect(await getOnShiftUntil()).toBe(toInstant('23:00'));
  });

  test.each([
    ['arrival', '12:00', 'mark_out_of_order'],
    ['departure', '12:00', 'mark_out_of_order'],
    ['departure', '18:00', 'mark_without_arrival'],
    ['arrival', '21:00', 'mark_in_future'],
  ])('rejects %s at %s beside a 09:00–17:00 pair with %s', async (kind, timeOfDay, expectedCode) => {
    const { markTime, addMark } = await createManagerFixture();
    await markTime('arrival', toInstant('09:00'));
    await markTime('departure', toInstant('17:00'));

    const result = addMark(kind, toInstant(timeOfDay), { nowMs: toInstant('20:00') });

    await expect(result).rejects.toMatchObject({ code: expectedCode });
  });

  test('rejects an employee who is not a manager', async () => {
    const { employee } = await createMarkFixture();
    const input = { employeeId: employee.id, kind: 'arrival', at: toInstant('09:00'), reason: 'Forgot' };

    await expect(employee.executeCommand('addTimeMark', input)).rejects.toMatchObject({ code: 'permission_denied' });
  });
});

describe('correctTimeMark', () => {
  test('keeps the original time after two corrections', async () => {
    const { business, markTime, correctMark } = await createManagerFixture();
    const arrival = await markTime('arrival', toInstant('09:40'));

    await correctMark(arrival, toInstant('09:10'));
    await correctMark(arrival, toInstant('09:00'));

    expect(await business.getDocument('timeMarks', arrival.markId)).toMatchObject({
      at: toInstant('09:00'),
      corrections: [
        { previousAt: toInstant('09:40'), managerName: 'Saule', reason: 'Marked late' },
        { previousAt: toInstant('09:10') },
      ],
    });
  });

  test('notifies the employee', async () => {
    const { employee, markTime, correctMark } = await createManagerFixture();

    await correctMark(await markTime('arrival', toInstant('09:40')), toInstant('09:00'));

    expect(await employee.listNotifications()).toMatchObject([{ type: 'time.markCorrected' }]);
  });

  test('moves a pair to the date of its corrected arrival', async () => {
    const { markTime, correctMark, listWorkDays } = await createManagerFixture();
    const arrival = await markTime('arrival', toInstant('00:30', TUESDAY));
    await markTime('departure', toInstant('06:00', TUESDAY));

    await correctMark(arrival, toInstant('22:00'));

    expect(await listWorkDays()).toMatchObject([{ date: MONDAY, workedMinutes: 480, hasIncompleteArrival: false }]);
  });

  test('keeps the employee off shift when a reported arrival is corrected', async () => {
    const { employee, markTime, correctMark, getOnShiftUntil } = await createManagerFixture();
    const { markId } = await markTime('arrival', toInstant('09:40'));
    await employee.executeCommand('reportMissedDeparture', { markId }, { nowMs: toInstant('19:00') });

    await correctMark({ markId }, toInstant('09:00'), { nowMs: toInstant('20:00') });

    expect(await getOnShiftUntil()).toBeNull();
  });

  test.each([
    ['to its own time', toInstant('17:00'), 'mark_unchanged'],
    ['before its arrival', toInstant('08:00'), 'mark_out_of_order'],
    ['32 h after its arrival', toInstant('17:00', TUESDAY), 'work_period_too_long'],
  ])('rejects a departure moved %s', async (_description, at, expectedCode) => {
    const { markTime, correctMark } = await createManagerFixture();
    await markTime('arrival', toInstant('09:00'));
    const departure = await markTime('departure', toInstant('17:00'));

    await expect(correctMark(departure, at)).rejects.toMatchObject({ code: expectedCode });
  });
});
