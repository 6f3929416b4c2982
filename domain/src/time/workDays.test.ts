import { getInstant } from '../core';
import {
  calculateLateMinutes,
  getAttendanceStatus,
  getCurrentWorkDay,
  getDepartureReminderInstant,
  suggestMissingMark,
} from './attendance';
import { getArrivalTiming } from './timeMark';
import { calculateRunningTotals, calculateWorkedMinutes, summarizeWorkDays } from './workDays';

const SETTINGS = { timezone: 'Asia/Almaty', dayStartTime: '00:00' };
const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';

const toInstant = (timeOfDay, date = MONDAY) => getInstant(date, timeOfDay, SETTINGS.timezone);

const DAY_SHIFT = {
  employeeId: 'aigerim',
  date: MONDAY,
  plannedStart: toInstant('09:00'),
  plannedEnd: toInstant('17:00'),
  standardMinutes: 480,
};
const NIGHT_SHIFT = { ...DAY_SHIFT, plannedStart: toInstant('18:00'), plannedEnd: toInstant('08:00', TUESDAY) };
const EARLY_TUESDAY_SHIFT = { ...NIGHT_SHIFT, date: TUESDAY, plannedStart: toInstant('02:00', TUESDAY) };

function buildMark(kind, timeOfDay, overrides = {}) {
  return { employeeId: 'aigerim', kind, at: toInstant(timeOfDay), date: MONDAY, incompleteAt: null, ...overrides };
}

const buildPair = (arrivalTime, departureTime) => [
  buildMark('arrival', arrivalTime),
  buildMark('departure', departureTime),
];
const buildOpenArrival = (timeOfDay) => buildMark('arrival', timeOfDay, { incompleteAt: toInstant('01:00', TUESDAY) });

describe('calculateWorkedMinutes', () => {
  test.each([
    ['no marks', [], 0],
    ['one pair', buildPair('09:00', '18:30'), 570],
    ['two pairs around a break', [...buildPair('09:00', '13:00'), ...buildPair('14:00', '18:00')], 480],
    ['marks in reverse order', buildPair('09:00', '10:00').reverse(), 60],
    ['a pair and an open arrival', [...buildPair('09:00', '10:00'), buildMark('arrival', '11:00')], 60],
    ['an incomplete arrival before a pair', [buildMark('arrival', '01:00'), ...buildPair('09:00', '10:00')], 60],
    ['a departure with no arrival', [buildMark('departure', '08:00')], 0],
    ['marks with seconds', buildPair('09:00:50', '18:30:10'), 570],
  ])('sums %s', (_description, marks, expectedMinutes) => {
    expect(calculateWorkedMinutes(marks)).toBe(expectedMinutes);
  });
});

describe('summarizeWorkDays', () => {
  test.each([
    ['beyond the standard', '18:30', [DAY_SHIFT], { workedMinutes: 570, overtimeMinutes: 90 }],
    ['below the standard', '15:00', [DAY_SHIFT], { workedMinutes: 360, overtimeMinutes: 0 }],
    ['with no planned shift', '18:30', [], { workedMinutes: 570, overtimeMinutes: 0 }],
  ])('totals a day %s', (_description, departureTime, shifts, expectedTotals) => {
    expect(summarizeWorkDays(buildPair('09:00', departureTime), shifts, toInstant('20:00'))).toMatchObject([
      expectedTotals,
    ]);
  });

  test("does not pair one employee's arrival with another's departure", () => {
    const marks = [buildMark('arrival', '09:00'), buildMark('departure', '10:00', { employeeId: 'marat' })];

    expect(summarizeWorkDays(marks, [], toInstant('20:00'))).toMatchObject([
      { workedMinutes: 0 },
      { workedMinutes: 0 },
    ]);
  });
});

describe('calculateRunningTotals', () => {
  test.each([
    ['counts an open arrival until now', toInstant('18:00'), { workedMinutes: 540, overtimeMinutes: 60 }],
    ['counts nothing for an incomplete arrival', toInstant('01:00', TUESDAY), { workedMinutes: 0, overtimeMinutes: 0 }],
  ])('%s', (_description, nowMs, expectedTotals) => {
    const [day] = summarizeWorkDays([buildOpenArrival('09:00')], [DAY_SHIFT], nowMs);

    expect(calculateRunningTotals(day, nowMs)).toEqual(expectedTotals);
  });
});

describe('getArrivalTiming', () => {
  test.each([
    ['16 h after the arrival', '09:00', [DAY_SHIFT], '01:00'],
    ['4 h after the planned end, if that is later', '18:00', [NIGHT_SHIFT], '12:00'],
  ])('makes an arrival incomplete %s', (_description, arrivalTime, shifts, expectedTime) => {
    expect(getArrivalTiming(toInstant(arrivalTime), shifts, SETTINGS).incompleteAt).toBe(
      toInstant(expectedTime, TUESDAY),
    );
  });

  test("gives an arrival after midnight the night shift's date", () => {
    expect(getArrivalTiming(toInstant('02:30', TUESDAY), [NIGHT_SHIFT], SETTINGS).date).toBe('2027-01-04');
  });

  test("gives an early arrival for a midnight shift that shift's date", () => {
    const shift = { ...NIGHT_SHIFT, date: TUESDAY, plannedStart: toInstant('00:00', TUESDAY) };

    expect(getArrivalTiming(toInstant('23:50'), [shift], SETTINGS).date).toBe('2027-01-05');
  });
});

describe('attendance', () => {
  test.each([
    ['expected', [], toInstant('09:05')],
    ['absent', [], toInstant('09:06')],
    ['on_shift', [buildOpenArrival('09:00')], toInstant('12:00')],
    ['incomplete', [buildOpenArrival('09:00')], toInstant('02:00', TUESDAY)],
    ['departed', buildPair('09:00', '17:00'), toInstant('18:00')],
  ])('reports the status %s', (expectedStatus, marks, nowMs) => {
    const [day] = summarizeWorkDays(marks, [DAY_SHIFT], nowMs);

    expect(getAttendanceStatus(day, nowMs)).toBe(expectedStatus);
  });

  test.each([
    ['08:50', 0],
    ['09:05', 0],
    ['09:18', 18],
  ])('counts an arrival at %s as %i minutes late', (arrivalTime, expectedMinutes) => {
    const [day] = summarizeWorkDays([buildOpenArrival(arrivalTime)], [DAY_SHIFT], toInstant('12:00'));

    expect(calculateLateMinutes(day, toInstant('12:00'))).toBe(expectedMinutes);
  });

  test('keeps the day of an open arrival current after midnight', () => {
    const nowMs = toInstant('00:30', TUESDAY);
    const days = summarizeWorkDays([buildOpenArrival('18:00')], [], nowMs);

    expect(getCurrentWorkDay(days, 'aigerim', nowMs, SETTINGS).date).toBe('2027-01-04');
  });

  test.each([
    ['just after its departure', '00:31', [], MONDAY],
    ['2 h after its departure', '02:30', [], TUESDAY],
    ['when the next shift is about to start', '00:31', [EARLY_TUESDAY_SHIFT], TUESDAY],
  ])("chooses between a night's date and the next %s", (_description, timeOfDay, shifts, expectedDate) => {
    const marks = [buildMark('arrival', '16:00'), buildMark('departure', '00:30', { at: toInstant('00:30', TUESDAY) })];
    const nowMs = toInstant(timeOfDay, TUESDAY);
    const days = summarizeWorkDays(marks, shifts, nowMs);

    expect(getCurrentWorkDay(days, 'aigerim', nowMs, SETTINGS).date).toBe(expectedDate);
  });

  test.each([
    ['at the planned end', ['09:00'], '17:00'],
    ['before the next arrival', ['09:00', '14:00'], '13:59'],
    ['after an arrival that followed the planned end', ['20:00'], '23:00'],
  ])('suggests a missing departure %s', (_description, arrivalTimes, expectedTime) => {
    const nowMs = toInstant('23:00');
    const [day] = summarizeWorkDays(arrivalTimes.map(buildOpenArrival), [DAY_SHIFT], nowMs);

    expect(suggestMissingMark(day, nowMs, SETTINGS)).toEqual({ kind: 'departure', at: toInstant(expectedTime) });
  });

  test('has no departure reminder for an arrival after the shift', () => {
    const [day] = summarizeWorkDays([buildOpenArrival('20:00')], [DAY_SHIFT], toInstant('20:30'));

    expect(getDepartureReminderInstant(day)).toBeNull();
  });
});
