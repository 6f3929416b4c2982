import { buildBillLines, calculateBillTotal, DAY_MS, getBusinessDate } from '@kezek/domain';
import { DEMO_DISHES } from '../../dev/seed/menu';
import { buildLines } from '../support/orderFixtures';
import type { Scenario } from './Scenario';

const PAST_ORDER_COUNT = 20_000;
const BATCH_SIZE = 1000;
const LARGE_TABLE_COUNT = 200;
const LARGE_DISH_COUNT = 1000;

export const orderScenario: Scenario = {
  async runEveryOperation({ business, staff: { waiter, secondWaiter, manager } }, driver) {
    const tables = await Promise.all(['O1', 'O2', 'O3'].map((label) => business.addTable(label)));
    const [tableId, secondTableId, freeTableId] = tables.map(({ id }) => id);
    const guestPath = await business.createGuestPath(tableId);
    const lines = buildLines({ lagman: 2, achichuk: 1, ayran: 1 });
    const guestRequest = { method: 'post', path: '/orders', input: { lines, guestAllergy: 'nuts' } } as const;

    const rejectedOrder = await driver.requestAsGuest(guestPath, guestRequest);
    await driver.executeCommand(waiter, 'rejectOrder', { orderId: rejectedOrder.orderToken });
    const { orderToken } = await driver.requestAsGuest(guestPath, guestRequest);
    await driver.executeCommand(waiter, 'confirmOrder', { orderId: orderToken });
    await driver.requestAsGuest(guestPath, { method: 'get', path: '/orders/:orderToken', params: { orderToken } });

    const { id: orderId, items } = await business.getDocument('orders', orderToken);
    const selection = { orderId, itemIds: items.map(({ id }) => id) };
    await business.collections.orders
      .doc(orderId)
      .update({ items: items.map((item) => ({ ...item, stage: 'ready' })) });
    await waiter.executeCommand('serveOrderItems', selection);
    await driver.executeCommand(waiter, 'undoServeOrderItems', selection);
    await driver.executeCommand(waiter, 'serveOrderItems', selection);
    await driver.executeCommand(manager, 'voidOrderItem', { orderId, itemId: items[0].id, qty: 1, reason: 'Cold' });
    await driver.executeCommand(waiter, 'handOverOrder', { orderId, colleagueId: secondWaiter.id });
    await driver.executeCommand(waiter, 'handOverTable', { tableId, colleagueId: secondWaiter.id });

    await driver.executeCommand(waiter, 'sendOrder', { tableId: secondTableId, lines });
    await driver.executeCommand(waiter, 'mergeTables', { tableId: secondTableId, targetTableId: tableId });
    await driver.executeCommand(waiter, 'unmergeTables', { tableId });
    await driver.executeCommand(waiter, 'moveTable', { tableId: secondTableId, targetTableId: freeTableId });
    await driver.executeCommand(manager, 'closeTable', { tableId: freeTableId, reason: 'Guests left' });
    await waiter.executeCommand('mergeTables', { tableId: secondTableId, targetTableId: freeTableId });
    await driver.executeCommand(waiter, 'releaseTable', { tableId: freeTableId });

    await driver.executeCommand(waiter, 'cancelBill', await waiter.executeCommand('openBill', { tableId }));
    const { billId } = await driver.executeCommand(waiter, 'openBill', { tableId });
    await driver.executeCommand(waiter, 'payBill', { billId, method: 'card', expectedTotal: 490_000 });
  },

  async addHistory({ business, staff, nowMs }) {
    const servedOrder = (await business.listDocuments('orders')).find(({ tableId }) => tableId === 'table-3');
    const lines = buildBillLines([servedOrder], staff.waiter);
    const paidBill = {
      tableIds: ['table-3'],
      tableLabels: ['3'],
      lines,
      total: calculateBillTotal(lines),
      status: 'paid',
      method: 'card',
      paidByName: servedOrder.waiterName,
    };

    for (let offset = 0; offset < PAST_ORDER_COUNT; offset += BATCH_SIZE) {
      const orders = Array.from({ length: BATCH_SIZE }, (_, index) => {
        const createdAt = nowMs - Math.round((1 + (364 * (offset + index)) / PAST_ORDER_COUNT) * DAY_MS);
        return {
          ...servedOrder,
          id: `past-${offset + index}`,
          isOpen: false,
          isPaid: true,
          createdAt,
          sentAt: createdAt,
        };
      });
      const bills = orders
        .filter((_, index) => index % 10 === 0)
        .map(({ id, createdAt }) => ({
          ...paidBill,
          id,
          orderIds: [id],
          createdAt,
          paidAt: createdAt,
          businessDate: getBusinessDate(createdAt, business.data),
        }));
      await Promise.all([business.setDocuments('orders', orders), business.setDocuments('bills', bills)]);
    }
  },

  async addScale({ business }) {
    const tables = await business.listDocuments('tables');
    const freeTable = tables.find(({ id }) => id === 'table-15');

    await business.setDocuments(
      'tables',
      Array.from({ length: LARGE_TABLE_COUNT - tables.length }, (_, index) => ({
        ...freeTable,
        id: `table-${index + 101}`,
        label: String(index + 101),
      })),
    );
    await business.setDocuments(
      'dishes',
      Array.from({ length: LARGE_DISH_COUNT - DEMO_DISHES.length }, (_, index) => {
        const dish = DEMO_DISHES[index % DEMO_DISHES.length];
        return { ...dish, id: `${dish.id}-${index}`, name: `${dish.name} ${index}` };
      }),
    );
  },
};
