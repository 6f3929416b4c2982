import { createPosition, RESTAURANT_SITE } from '../../../dev/fixtures/positions';
import { calculateDonePercent, countRuns, listRunOutcomes } from './checklistAnalytics';
import { isItemAnswered } from './checklistAnswers';
import { createBusinessClock, getUnsentRunStatus } from './checklistRun';
import { createChecklist } from './sites';
import { listTodayChecklists, selectCurrentSite } from './todayChecklists';

const TEMPLATE = {
  id: 'closing',
  title: 'Closing',
  items: [],
  dueTime: '23:00',
  repeat: 'daily',
  weekday: null,
  onSiteOnly: false,
};
const WEEK = { startDate: '2027-01-02', endDate: '2027-01-08' };

function createClock(localTime) {
  return createBusinessClock(Date.parse(`${localTime}+05:00`), { timezone: 'Asia/Almaty', dayStartTime: '05:00' });
}

const FRIDAY_NOON = createClock('2027-01-08T12:00');

test.each([
  ['23:00', '2027-01-08T23:00', 'pending'],
  ['23:00', '2027-01-08T23:01', 'overdue'],
  ['23:00', '2027-01-09T04:59', 'overdue'],
  ['23:00', '2027-01-09T05:00', 'missed'],
  ['02:00', '2027-01-08T12:00', 'pending'],
  ['02:00', '2027-01-09T02:01', 'overdue'],
])('the unsent run of 8 January, due at %s, at %s is %s', (dueTime, localTime, expectedStatus) => {
  expect(getUnsentRunStatus({ dueTime }, '2027-01-08', createClock(localTime))).toBe(expectedStatus);
});

test.each([
  ['bool', false, true],
  ['bool', undefined, false],
  ['bool', 'yes', false],
  ['text', '0', true],
  ['text', ' \n', false],
  ['photo', ['photo-1'], true],
  ['photo', [], false],
])('isItemAnswered for a %s item with %j is %s', (type, answer, expected) => {
  expect(isItemAnswered({ id: 'item', text: 'Item', type }, answer)).toBe(expected);
});

test('lists a weekly checklist today only on its weekday', () => {
  const checklists = [4, 5].map((weekday) =>
    createChecklist({ ...TEMPLATE, id: `weekday-${weekday}`, repeat: 'weekly', weekday }, 'hall', '2027-01-01'),
  );

  expect(listTodayChecklists(checklists, [], FRIDAY_NOON)).toMatchObject([{ checklist: { templateId: 'weekday-5' } }]);
});

describe('selectCurrentSite', () => {
  const sites = [
    { ...RESTAURANT_SITE, name: 'Restaurant', radiusM: 200 },
    { ...RESTAURANT_SITE, ...createPosition(RESTAURANT_SITE, 150), name: 'Kiosk', radiusM: 20 },
  ];

  test.each([
    ['the nearest of two overlapping sites', createPosition(RESTAURANT_SITE, 140), 'Kiosk'],
    ['a containing site over a nearer one', createPosition(RESTAURANT_SITE, 110), 'Restaurant'],
    ['the nearest site when outside all', createPosition(RESTAURANT_SITE, -900), 'Restaurant'],
    ['the first site by name with no position', null, 'Kiosk'],
  ])('selects %s', (_description, position, expectedName) => {
    expect(selectCurrentSite(sites, position).name).toBe(expectedName);
  });
});

describe('listRunOutcomes', () => {
  const checklist = createChecklist(TEMPLATE, 'hall', '2027-01-07');

  test('reports no missed run before the checklist was assigned', () => {
    expect(listRunOutcomes([checklist], [], WEEK, FRIDAY_NOON)).toMatchObject([
      { date: '2027-01-08', status: 'pending' },
      { date: '2027-01-07', status: 'missed' },
    ]);
  });

  test('reports no run after the checklist was unassigned', () => {
    expect(listRunOutcomes([{ ...checklist, endDate: '2027-01-07' }], [], WEEK, FRIDAY_NOON)).toMatchObject([
      { date: '2027-01-07' },
    ]);
  });

  test('reports no run for a future date', () => {
    expect(listRunOutcomes([checklist], [], { startDate: '2027-01-09', endDate: '2027-01-12' }, FRIDAY_NOON)).toEqual(
      [],
    );
  });

  test('counts a late run as done', () => {
    const summary = { id: '2027-01-07', isLateByChecklistId: { [checklist.id]: true } };

    const counts = countRuns(listRunOutcomes([checklist], [summary], WEEK, FRIDAY_NOON));

    expect(counts).toEqual({ done: 1, late: 1, pending: 1, overdue: 0, missed: 0 });
  });
});

test.each([
  [{ done: 299, overdue: 0, missed: 1 }, 99],
  [{ done: 1, overdue: 1, missed: 2, pending: 9 }, 25],
  [{ done: 0, overdue: 0, missed: 0 }, null],
])('calculateDonePercent of %j is %s', (counts, expectedPercent) => {
  expect(calculateDonePercent(counts)).toBe(expectedPercent);
});
