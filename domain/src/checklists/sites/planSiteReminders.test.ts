import { RESTAURANT_SITE } from '../../../../dev/fixtures/positions';
import { planSiteReminders } from './planSiteReminders';

/** 1 March 2027 is a Monday. */
const TODAY = '2027-03-01';
const CHECKLIST = {
  id: 'closing',
  siteId: RESTAURANT_SITE.id,
  title: 'Closing',
  repeat: 'daily',
  startDate: '2027-02-01',
  endDate: '9999-12-31',
};

function planReminders(checklistChanges, sentRunIds) {
  return planSiteReminders({
    sites: [RESTAURANT_SITE],
    checklists: [{ ...CHECKLIST, ...checklistChanges }],
    sentRunIds: new Set(sentRunIds),
    today: TODAY,
    position: null,
  });
}

test.each([
  ['an unsent daily checklist', {}, [], [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14]],
  ['a daily checklist that was sent today', {}, ['closing_2027-03-01'], [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14]],
  ['a checklist due on Fridays', { repeat: 'weekly', weekday: 5 }, [], [5, 12]],
])('plans two weeks of reminders for %s', (_description, changes, sentRunIds, expectedDays) => {
  const [{ days }] = planReminders(changes, sentRunIds);

  expect(days.map(({ date }) => Number(date.slice(-2)))).toEqual(expectedDays);
});

test('omits a site whose last run has been sent', () => {
  expect(planReminders({ endDate: TODAY }, ['closing_2027-03-01'])).toEqual([]);
});
