import type { Scenario } from './Scenario';

export const kitchenScenario: Scenario = {
  async runEveryOperation({ business, staff }, driver) {
    const table = await business.addTable('K1');
    const lines = [{ dishId: 'plov', qty: 1 }];
    const { orderId } = await staff.waiter.executeCommand('sendOrder', { tableId: table.id, lines });
    const { items } = await business.getDocument('orders', orderId);
    const item = { orderId, itemId: items[0].id };

    await staff.cook.executeCommand('advanceOrderItem', { ...item, fromStage: 'new' });
    await driver.executeCommand(staff.cook, 'advanceOrderItem', { ...item, fromStage: 'cooking' });
    await driver.executeCommand(staff.cook, 'revertOrderItem', { ...item, fromStage: 'ready' });
    await driver.executeCommand(staff.cook, 'setDishStop', { dishId: 'zhent', onStop: true });

    await staff.cook.executeCommand('setDishStop', { dishId: 'zhent', onStop: false });
    await staff.manager.executeCommand('closeTable', { tableId: table.id, reason: 'Guests left' });
  },
};
