import { getBookingStage, isBookingActionable, suggestBookingTime } from './booking';
import { getBookingPassVerdict } from './bookingPass';

const SETTINGS = { timezone: 'Asia/Almaty', dayStartTime: '05:00' };

/** `dayAndTime` is `DDTHH:mm` in January 2027, Almaty. */
function parseInstant(dayAndTime) {
  return Date.parse(`2027-01-${dayAndTime}+05:00`);
}

function buildBooking(overrides = {}) {
  return { status: 'booked', assigneeId: null, arrivedAt: null, startAt: parseInstant('08T19:00'), ...overrides };
}

test.each([
  ['early on its day', {}, '08T10:00', 'accepted'],
  ['after midnight of its business day', {}, '09T01:00', 'accepted'],
  ['just before its business day starts', { startAt: parseInstant('08T05:10') }, '08T04:50', 'accepted'],
  ['a day early', {}, '07T19:00', 'wrong_day'],
  ['a day late', {}, '09T19:00', 'wrong_day'],
  ['after a cancellation', { status: 'cancelled' }, '08T19:00', 'cancelled'],
  ['after an arrival', { arrivedAt: 1 }, '08T19:00', 'used'],
  ['after completion', { status: 'completed' }, '08T19:00', 'used'],
])('getBookingPassVerdict for a pass shown %s', (_description, overrides, now, expected) => {
  expect(getBookingPassVerdict(buildBooking(overrides), parseInstant(now), SETTINGS)).toBe(expected);
});

test.each([
  ['08T19:15', 'expected'],
  ['08T19:16', 'late'],
])('getBookingStage of a 19:00 booking at %s is %s', (now, expected) => {
  expect(getBookingStage(buildBooking(), parseInstant(now))).toBe(expected);
});

test.each([
  ['untaken and imminent', {}, '08T18:40', true],
  ['untaken and hours away', {}, '08T15:00', false],
  ['untaken with an early client', { arrivedAt: parseInstant('08T15:00') }, '08T15:05', true],
  ["the employee's and imminent", { status: 'taken', assigneeId: 'aigerim' }, '08T18:40', true],
  ["a colleague's and imminent", { status: 'taken', assigneeId: 'marat' }, '08T18:40', false],
])('isBookingActionable for a booking that is %s', (_description, overrides, now, expected) => {
  expect(isBookingActionable(buildBooking(overrides), 'aigerim', parseInstant(now))).toBe(expected);
});

test.each([
  ['2027-01-07', '08T18:30'],
  ['2027-01-08', '08T18:30'],
  ['2027-01-10', '10T18:30'],
])('suggestBookingTime for %s at 18:10 on 8 January is %s', (date, expected) => {
  expect(suggestBookingTime(date, parseInstant('08T18:10'), SETTINGS)).toBe(parseInstant(expected));
});
