import { HOUR_MS } from '@kezek/domain';
import type { Scenario } from './Scenario';

export const callScenario: Scenario = {
  async runEveryOperation({ business, staff }, driver) {
    const table = await business.addTable('C1');
    const guestPath = await business.createGuestPath(table.id);

    const { callId } = await driver.requestAsGuest(guestPath, { method: 'post', path: '/calls' });
    await driver.executeCommand(staff.waiter, 'takeCall', { callId });
    await driver.executeCommand(staff.waiter, 'returnCall', { callId });
    await staff.waiter.executeCommand('takeCall', { callId });
    await driver.executeCommand(staff.waiter, 'handOverCall', { callId, colleagueId: staff.secondWaiter.id });
    await driver.executeCommand(staff.secondWaiter, 'finishCall', { callId });
  },

  async addHistory({ business, nowMs }) {
    const finishedCall = (await business.listDocuments('calls')).find(({ status }) => status === 'done');
    const calls = Array.from({ length: 2000 }, (_, index) => ({
      ...finishedCall,
      id: `past-${index}`,
      createdAt: nowMs - (index + 6) * 4 * HOUR_MS,
    }));
    await business.setDocuments('calls', calls);
  },
};
