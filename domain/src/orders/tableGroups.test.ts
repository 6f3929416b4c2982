import { combineAllergyNotes } from './combineAllergyNotes';
import { buildTableGroups, countSeatedTables, getGroupLabel } from './tableGroups';
import { filterTableSummaries, summarizeTableGroup } from './tableSummary';

const SESSION = { id: 'session', openBillId: null };
const BILLED_SESSION = { id: 'session', openBillId: 'bill' };
const CALL = { tableId: '1' };
const QR_ORDER = { tableId: '1', status: 'pending_confirm', items: [] };
const READY_ORDER = { tableId: '1', status: 'ready', items: [{ qty: 2, price: 100, stage: 'ready' }] };

function buildTable(label, overrides = {}) {
  return { id: label, label, waiterId: null, mergedIntoId: null, tableSession: null, ...overrides };
}

function summarizeTable({ tableSession = null, waiterId = null, orders = [], calls = [] }) {
  const [group] = buildTableGroups([buildTable('1', { tableSession, waiterId })], orders, calls);
  return summarizeTableGroup(group, 'aigerim');
}

test.each([
  ['awaiting', { tableSession: BILLED_SESSION, calls: [CALL], orders: [QR_ORDER] }],
  ['call', { tableSession: BILLED_SESSION, calls: [CALL] }],
  ['bill', { tableSession: BILLED_SESSION }],
  ['occupied', { tableSession: SESSION }],
  ['free', {}],
])('the status "%s" takes priority over those after it', (expected, state) => {
  expect(summarizeTable(state).status).toBe(expected);
});

test('reports a call and ready dishes whatever the status', () => {
  const summary = summarizeTable({ tableSession: SESSION, calls: [CALL], orders: [READY_ORDER, QR_ORDER] });

  expect(summary).toMatchObject({ status: 'awaiting', hasCall: true, readyDishCount: 2 });
});

test.each([
  ['attention', { tableSession: SESSION }, 0],
  ['attention', { tableSession: SESSION, orders: [READY_ORDER] }, 1],
  ['attention', { calls: [CALL] }, 1],
  ['assigned', { waiterId: 'marat' }, 0],
  ['assigned', { waiterId: 'aigerim' }, 1],
  ['assigned', { waiterId: 'marat', orders: [{ ...READY_ORDER, waiterId: 'aigerim' }] }, 1],
])('the filter "%s" on %j keeps %i tables', (filter, state, expectedCount) => {
  expect(filterTableSummaries([summarizeTable(state)], filter)).toHaveLength(expectedCount);
});

describe('merged tables', () => {
  const tables = [
    buildTable('10'),
    buildTable('3', { tableSession: SESSION }),
    buildTable('2', { tableSession: SESSION, mergedIntoId: '3' }),
  ];

  test('form one group, in numeric label order', () => {
    expect(buildTableGroups(tables, [], []).map(getGroupLabel)).toEqual(['2+3', '10']);
  });

  test('each count as seated', () => {
    expect(countSeatedTables(buildTableGroups(tables, [], []))).toEqual({ seatedCount: 2, tableCount: 3 });
  });
});

test.each([
  [[null, undefined], null],
  [['nuts', null], 'nuts'],
  [['nuts', 'milk'], 'nuts; milk'],
  [['nuts; milk', 'Nuts'], 'Nuts; milk'],
])('combines the allergy notes %j as %j', (notes, expected) => {
  expect(combineAllergyNotes(notes)).toBe(expected);
});
