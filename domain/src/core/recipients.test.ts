import { selectRecipients } from './recipients';

function selectRecipientIds(shiftEnds, assigneeId, enabledModules = ['time']) {
  const candidates = Object.entries(shiftEnds).map(([id, onShiftUntil]) => ({ id, onShiftUntil, isActive: true }));
  return selectRecipients({ business: { enabledModules }, nowMs: 100 }, candidates, assigneeId).map(({ id }) => id);
}

test('selects only the assignee when they are on shift', () => {
  expect(selectRecipientIds({ a: 200, b: 200 }, 'a')).toEqual(['a']);
});

test("selects everyone on shift when the assignee's arrival is incomplete", () => {
  expect(selectRecipientIds({ a: 99, b: 200, c: null }, 'a')).toEqual(['b']);
});

test('selects everyone when nobody is on shift', () => {
  expect(selectRecipientIds({ a: null, b: null }, 'a')).toEqual(['a', 'b']);
});

test('counts the assignee as on shift when Time is disabled', () => {
  expect(selectRecipientIds({ a: null, b: null }, 'a', ['calls'])).toEqual(['a']);
});
