import { deriveOrderState, type Order, type OrderItemStage, type Table } from '@kezek/domain';
import { getNextDailyNumber, saveDailyNumber } from '../../functions/src/database/dailyNumbers';
import { buildOrder } from '../../functions/src/orders/buildOrder';
import { buildOrderItems } from '../../functions/src/orders/buildOrderItems';
import { createGuestOrder } from '../../functions/src/orders/qr/createGuestOrder';
import type { BusinessContext } from '../../functions/src/pipeline/context';
import { saveMenu } from './menu';
import type { SeedContext } from './SeedContext';

interface SeededOrder {
  label: string;
  waiter: keyof SeedContext['staff'];
  minutesAgo: number;
  lines: [dishId: string, qty: number, stage: OrderItemStage, note?: string][];
  guestAllergy?: string;
  comment?: string;
}

/** Oldest first. */
const SEEDED_ORDERS: SeededOrder[] = [
  {
    label: '2',
    waiter: 'waiter',
    minutesAgo: 78,
    lines: [
      ['beshbarmak', 2, 'served'],
      ['milk-tea', 2, 'served'],
    ],
  },
  {
    label: '3',
    waiter: 'waiter',
    minutesAgo: 71,
    lines: [
      ['kazy', 1, 'served'],
      ['manty', 1, 'served'],
    ],
  },
  {
    label: '10',
    waiter: 'secondWaiter',
    minutesAgo: 55,
    lines: [
      ['achichuk', 2, 'served'],
      ['kumys', 4, 'served'],
    ],
  },
  {
    label: '1',
    waiter: 'secondWaiter',
    minutesAgo: 47,
    lines: [
      ['tashkent-tea', 1, 'served'],
      ['kurt', 1, 'served'],
    ],
  },
  {
    label: '12',
    waiter: 'secondWaiter',
    minutesAgo: 40,
    lines: [
      ['koktal', 1, 'served'],
      ['kompot', 2, 'served'],
    ],
  },
  {
    label: '7',
    waiter: 'waiter',
    minutesAgo: 33,
    lines: [
      ['kespe', 2, 'served'],
      ['shelpek', 2, 'served'],
    ],
  },
  { label: '10', waiter: 'secondWaiter', minutesAgo: 30, lines: [['lamb-shashlik', 4, 'served']] },
  {
    label: '1',
    waiter: 'secondWaiter',
    minutesAgo: 22,
    lines: [
      ['kuyrdak', 2, 'cooking'],
      ['lagman', 1, 'cooking'],
    ],
  },
  {
    label: '4',
    waiter: 'waiter',
    minutesAgo: 18,
    lines: [
      ['lagman', 2, 'ready'],
      ['baursak', 1, 'cooking'],
      ['milk-tea', 2, 'served'],
    ],
  },
  {
    label: '8',
    waiter: 'waiter',
    minutesAgo: 14,
    lines: [
      ['manty', 2, 'ready'],
      ['ayran', 2, 'served'],
    ],
  },
  {
    label: '6',
    waiter: 'allRoles',
    minutesAgo: 9,
    guestAllergy: 'milk',
    lines: [
      ['grilled-trout', 1, 'new'],
      ['funchoza', 1, 'cooking'],
      ['americano', 2, 'new'],
    ],
  },
  {
    label: '10',
    waiter: 'secondWaiter',
    minutesAgo: 6,
    comment: 'Serve together',
    lines: [
      ['plov', 1, 'new', 'No onion'],
      ['samsa', 3, 'new'],
    ],
  },
];

async function buildSeededOrder(
  context: BusinessContext,
  { staff, getPastInstant }: SeedContext,
  { label, waiter, minutesAgo, lines, guestAllergy, comment }: SeededOrder,
  number: number,
): Promise<Order> {
  const newItems = await buildOrderItems(
    context,
    lines.map(([dishId, qty, , note]) => ({ dishId, qty, note: note ?? null })),
  );
  const items = newItems.map((item, index) => {
    const stage = lines[index]?.[2] ?? item.stage;
    const readyAt = { new: null, cooking: null, ready: context.nowMs, served: getPastInstant(minutesAgo - 10) }[stage];
    return { ...item, stage, readyAt };
  });

  return deriveOrderState(
    buildOrder(context, {
      number,
      source: 'staff',
      tableId: `table-${label}`,
      tableLabel: label,
      tableSessionId: `session-${label}`,
      waiterId: staff[waiter].id,
      waiterName: staff[waiter].name,
      items,
      guestAllergy: guestAllergy ?? null,
      comment: comment ?? null,
      createdAt: getPastInstant(minutesAgo),
      sentAt: getPastInstant(minutesAgo),
    }),
  );
}

function buildOccupiedTables(tables: Table[], allOrders: Order[]): Table[] {
  return tables.flatMap((table) => {
    const orders = allOrders.filter(({ tableId }) => tableId === table.id);
    const [firstOrder] = orders;
    if (!firstOrder) return [];

    const tableSession = {
      id: `session-${table.label}`,
      startedAt: firstOrder.createdAt,
      guestAllergy: firstOrder.guestAllergy,
      openBillId: null,
      mergedTableIds: [],
      orderIds: orders.map(({ id }) => id),
      lineCount: orders.flatMap(({ items }) => items).length,
    };
    return [{ ...table, waiterId: firstOrder.waiterId, tableSession }];
  });
}

/** Tables 2 and 3 wait for their shared bill, table 4 has a QR order to confirm, and table 8 has dishes ready. */
export async function seedOrders(seedContext: SeedContext): Promise<void> {
  const { business, staff, nowMs, getPastInstant } = seedContext;
  const [tables] = await Promise.all([business.listDocuments('tables'), saveMenu(business)]);

  const orders = await business.runTransaction(async (context) => {
    const firstNumber = await getNextDailyNumber(context, 'orders');
    saveDailyNumber(context, 'orders', firstNumber + SEEDED_ORDERS.length - 1);
    return Promise.all(
      SEEDED_ORDERS.map((order, index) => buildSeededOrder(context, seedContext, order, firstNumber + index)),
    );
  }, nowMs);

  await Promise.all([
    business.setDocuments('orders', orders),
    business.setDocuments('tables', buildOccupiedTables(tables, orders)),
    ...['syrne', 'shubat'].map((dishId) =>
      business.collections.dishes
        .doc(dishId)
        .update({ onStop: true, stoppedByName: staff.cook.name, stoppedAt: getPastInstant(35) }),
    ),
  ]);

  await staff.waiter.executeCommand('mergeTables', { tableId: 'table-3', targetTableId: 'table-2' });
  await staff.waiter.executeCommand('openBill', { tableId: 'table-2' });
  await business.runTransaction(
    (context) =>
      createGuestOrder(
        { ...context, tableId: 'table-4' },
        {
          lines: [
            { dishId: 'beshbarmak', qty: 2, note: null },
            { dishId: 'honey-cake', qty: 1, note: null },
          ],
          guestAllergy: 'nuts',
          comment: 'Dessert after the mains, please',
        },
      ),
    nowMs,
  );
}
