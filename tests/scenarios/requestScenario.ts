import { HOUR_MS } from '@kezek/domain';
import type { Scenario } from './Scenario';

const NEW_REQUEST = {
  typeId: 'transfer',
  description: 'Two suitcases',
  location: 'Room 101',
  fields: { to: 'Airport', date: '2027-03-01', time: '07:30', seats: 2 },
  contactName: 'Chen Jie',
  contactPhone: '+77015550188',
  contactEmail: 'chen.jie@example.com',
};

export const requestScenario: Scenario = {
  async runEveryOperation({ staff, nowMs }, driver) {
    await driver.requestAsPlatform({ method: 'get', path: '/request-types' });
    await driver.executeCommand(staff.waiter, 'createRequest', NEW_REQUEST);
    const { requestId } = await driver.requestAsPlatform({ method: 'post', path: '/requests', input: NEW_REQUEST });
    await driver.executeCommand(staff.waiter, 'takeRequest', { requestId });

    const path = '/conversations/:threadType/:threadId/messages';
    const thread = { threadType: 'request', threadId: requestId } as const;
    await driver.requestAsPlatform({ method: 'post', path, params: thread, input: { text: 'Is the car booked?' } });
    await driver.executeCommand(staff.waiter, 'markThreadRead', { ...thread, sequenceNumber: 1 });
    await driver.executeCommand(staff.waiter, 'sendMessage', { ...thread, localId: 'reply', text: 'Yes' });
    await driver.requestAsPlatform({ method: 'get', path: '/conversations', input: { since: String(nowMs) } });
    await driver.requestAsPlatform({ method: 'get', path, params: thread, input: { after: '1' } });

    await driver.executeCommand(staff.waiter, 'handOverRequest', { requestId, colleagueId: staff.secondWaiter.id });
    await driver.executeCommand(staff.secondWaiter, 'finishRequest', { requestId, resolution: 'Car booked' });
    await driver.requestAsPlatform({ method: 'get', path: '/requests/:requestId', params: { requestId } });
  },

  async addHistory({ business, nowMs }) {
    const finishedRequest = (await business.listDocuments('requests')).find(({ status }) => status === 'done');
    const requests = Array.from({ length: 2000 }, (_, index) => {
      const doneAt = nowMs - (index + 6) * 4 * HOUR_MS;
      return { ...finishedRequest, id: `past-${index}`, createdAt: doneAt - HOUR_MS, dueAt: doneAt, doneAt };
    });
    await business.setDocuments('requests', requests);
  },
};
