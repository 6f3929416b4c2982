import { MINUTE_MS } from '../../core';
import { buildKitchenTickets, countKitchenItems, listRecallableItems } from './kitchenBoard';

const NEW_COLUMN = { stage: 'new', stationId: null, nowMs: 0 };

function buildItem(id, overrides = {}) {
  return { id, stationId: 'hot', stage: 'new', qty: 1, readyAt: null, voids: [], ...overrides };
}

function buildOrder(items, overrides = {}) {
  return { id: 'order', sentAt: 0, items, ...overrides };
}

function listItemIds(tickets) {
  return tickets.flatMap(({ items }) => items.map(({ id }) => id));
}

test('sorts tickets by the time they reached the kitchen', () => {
  const orders = [buildOrder([buildItem('later')], { sentAt: 20 }), buildOrder([buildItem('earlier')], { sentAt: 10 })];

  expect(listItemIds(buildKitchenTickets(orders, NEW_COLUMN))).toEqual(['earlier', 'later']);
});

test.each([
  [{ stationId: 'hot' }, ['soup']],
  [{ stationId: null }, ['soup', 'tea']],
  [{ stage: 'cooking' }, ['plov']],
])('selects the lines that match %j', (filter, expectedIds) => {
  const items = [buildItem('soup'), buildItem('tea', { stationId: 'bar' }), buildItem('plov', { stage: 'cooking' })];

  expect(listItemIds(buildKitchenTickets([buildOrder(items)], { ...NEW_COLUMN, ...filter }))).toEqual(expectedIds);
});

test('builds no ticket for an unconfirmed order', () => {
  expect(buildKitchenTickets([buildOrder([buildItem('soup')], { sentAt: null })], NEW_COLUMN)).toEqual([]);
});

test.each([
  [4, ['soup']],
  [5, []],
])('%i minutes after a full void, shows the lines %j', (minutes, expectedIds) => {
  const order = buildOrder([buildItem('soup', { qty: 0, voids: [{ at: 0 }] })]);

  expect(listItemIds(buildKitchenTickets([order], { ...NEW_COLUMN, nowMs: minutes * MINUTE_MS }))).toEqual(expectedIds);
});

test('does not count a fully voided line', () => {
  const order = buildOrder([buildItem('plov', { qty: 3 }), buildItem('soup', { qty: 0, voids: [{ at: 0 }] })]);

  expect(countKitchenItems(buildKitchenTickets([order], NEW_COLUMN))).toBe(1);
});

test("lists the station's unserved ready lines for recall, newest first", () => {
  const order = buildOrder([
    buildItem('soup', { stage: 'ready', readyAt: 1 }),
    buildItem('plov', { stage: 'ready', readyAt: 2 }),
    buildItem('manty', { stage: 'served', readyAt: 3 }),
    buildItem('tea', { stage: 'ready', readyAt: 4, stationId: 'bar' }),
  ]);

  expect(listRecallableItems([order], 'hot').map(({ item }) => item.id)).toEqual(['plov', 'soup']);
});
