import { getTaskGroup, groupTasks } from './taskGroups';

const TODAY = '2027-03-02';

function createTask(title, dueDate, overrides = {}) {
  return { title, dueDate, dueAt: dueDate && Date.parse(dueDate), status: 'open', priority: 'normal', ...overrides };
}

test.each([
  ['2027-03-01', 'open', 'overdue'],
  ['2027-03-02', 'in_progress', 'today'],
  ['2027-03-03', 'open', 'later'],
  [null, 'open', 'undated'],
  ['2027-03-01', 'finished', 'finished'],
])('a task due %s with status %s is in the group %s', (dueDate, status, expectedGroup) => {
  expect(getTaskGroup(createTask('Task', dueDate, { status }), TODAY)).toBe(expectedGroup);
});

test('lists only the groups that have tasks, most urgent first', () => {
  const tasks = [createTask('Undated', null), createTask('Overdue', '2027-02-01')];

  expect(groupTasks(tasks, TODAY).map(({ group }) => group)).toEqual(['overdue', 'undated']);
});

test('orders a group by due date, then by priority', () => {
  const tasks = [
    createTask('Third', '2027-03-09', { priority: 'high' }),
    createTask('Second', '2027-03-04', { priority: 'low' }),
    createTask('First', '2027-03-04'),
  ];

  expect(groupTasks(tasks, TODAY)[0].tasks.map(({ title }) => title)).toEqual(['First', 'Second', 'Third']);
});
