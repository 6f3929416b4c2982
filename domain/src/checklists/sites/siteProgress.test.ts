import { calculateSiteProgress } from './siteProgress';

test.each([
  [[], 'idle'],
  [['pending', 'done'], 'pending'],
  [['pending', 'overdue', 'done'], 'overdue'],
  [['done', 'done'], 'done'],
])('a site with the runs %j has the status "%s"', (statuses, expected) => {
  expect(calculateSiteProgress(statuses.map((status) => ({ status }))).status).toBe(expected);
});
