import { connectToFakeRedmine } from '../../dev/redmine/connectToFakeRedmine';
import { FakeRedmine } from '../../dev/redmine/FakeRedmine';
import type { Scenario } from './Scenario';

export const taskScenario: Scenario = {
  async runEveryOperation({ business, staff: { waiter, secondWaiter } }, driver) {
    await connectToFakeRedmine(business.id, (await new FakeRedmine().start()).url);

    await driver.executeCommand(waiter, 'syncTaskAssignees', {});
    const { taskId } = await driver.executeCommand(waiter, 'createTask', {
      title: 'Order candles',
      text: 'Two boxes',
      photoIds: [],
      assigneeId: waiter.id,
      dueDate: '2030-01-01',
      priority: 'high',
      place: 'Storeroom',
    });
    await driver.executeCommand(waiter, 'syncTasks', { taskId });
    await driver.executeCommand(waiter, 'startTask', { taskId });
    await driver.executeCommand(waiter, 'addTaskComment', { taskId, text: 'Ordered', photoIds: [] });
    await driver.executeCommand(waiter, 'finishTask', { taskId });
    await driver.executeCommand(waiter, 'assignTask', { taskId, assigneeId: secondWaiter.id });
  },
};
