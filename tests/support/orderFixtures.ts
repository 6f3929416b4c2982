import { deriveOrderState, orderContentSchema, type Business, type OrderItemStage } from '@kezek/domain';
import { createTestBusiness } from '../../dev/fixtures/TestBusiness';
import { saveMenu } from '../../dev/seed/menu';
import { createGuestOrder } from '../../functions/src/orders/qr/createGuestOrder';

/** Prices are in tenge. */
const TEST_MENU: Parameters<typeof saveMenu>[1] = [
  {
    id: 'mains',
    name: 'Mains',
    stationId: 'hot',
    dishes: [
      ['soup', 'Soup', 1500, 'celery'],
      ['lagman', 'Lagman', 2500, 'gluten', 'eggs'],
    ],
  },
  {
    id: 'starters',
    name: 'Starters',
    stationId: 'cold',
    dishes: [
      ['beetroot', 'Свёкла', 1000],
      ['kazy', 'Қазы', 3000],
    ],
  },
  { id: 'drinks', name: 'Drinks', stationId: 'bar', dishes: [['tea', 'Tea', 500]] },
];

type Quantities = Record<string, number>;

/** `{ tea: 2 }` becomes `[{ dishId: 'tea', qty: 2 }]`. */
export function buildLines(quantities: Quantities) {
  return Object.entries(quantities).map(([dishId, qty]) => ({ dishId, qty }));
}

/** A restaurant with `TEST_MENU`, the tables `table-2` to `table-5`, two waiters, a hot-station cook and a manager. */
export async function createRestaurantFixture(overrides: Partial<Business> = {}) {
  const business = await createTestBusiness({ enabledModules: ['orders', 'calls', 'time'], ...overrides });
  const [waiter, secondWaiter, cook, manager] = await Promise.all([
    business.addEmployee({ roles: ['waiter'], name: 'Aigerim' }),
    business.addEmployee({ roles: ['waiter'], name: 'Marat' }),
    business.addEmployee({ roles: ['cook'], name: 'Yerlan', stationId: 'hot' }),
    business.addEmployee({ roles: ['manager'], name: 'Saule' }),
    saveMenu(business, TEST_MENU),
    ...['2', '3', '4', '5'].map((label) => business.addTable(label)),
  ]);

  /** Sends an order as `waiter`, and returns it as stored. */
  async function sendOrder(tableId: string, quantities: Quantities, details = {}) {
    const { orderId } = await waiter.executeCommand('sendOrder', {
      tableId,
      lines: buildLines(quantities),
      ...details,
    });
    return business.getDocument('orders', orderId);
  }

  /** Places an unconfirmed QR order, and returns it as stored. */
  async function placeGuestOrder(tableId: string, quantities: Quantities, details = {}, nowMs = Date.now()) {
    const content = orderContentSchema.parse({ lines: buildLines(quantities), ...details });
    const receipt = await business.runTransaction(
      (context) => createGuestOrder({ ...context, tableId }, content),
      nowMs,
    );
    return business.getDocument('orders', receipt.orderToken);
  }

  /** Sets the stage of an order's items, by dish id, with no notification. */
  async function setItemStages(orderId: string, stagesByDishId: Record<string, OrderItemStage>) {
    const order = await business.getDocument('orders', orderId);
    const items = order.items.map((item) => {
      const stage = stagesByDishId[item.dishId] ?? item.stage;
      return { ...item, stage, readyAt: stage === 'ready' ? Date.now() : item.readyAt };
    });
    await business.setDocuments('orders', [deriveOrderState({ ...order, items })]);
  }

  /** Opens the table's bill and pays it by card, and returns it as stored. */
  async function payTable(tableId: string, nowMs = Date.now()) {
    const { billId } = await waiter.executeCommand('openBill', { tableId }, { nowMs });
    const { total } = await business.getDocument('bills', billId);
    await waiter.executeCommand('payBill', { billId, method: 'card', expectedTotal: total }, { nowMs });
    return business.getDocument('bills', billId);
  }

  return { business, waiter, secondWaiter, cook, manager, sendOrder, placeGuestOrder, setItemStages, payTable };
}
