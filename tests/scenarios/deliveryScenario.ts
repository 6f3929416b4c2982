import { HOUR_MS } from '@kezek/domain';
import { cookOrder } from '../../dev/fixtures/cookOrder';
import { DELIVERY_REQUESTS } from '../../dev/seed/deliveryRequests';
import { seedPastSales } from '../../dev/seed/seedSalesHistory';
import type { RouteRequest, Scenario } from './Scenario';

const CREATE_REQUEST: RouteRequest = { method: 'post', path: '/deliveries', input: DELIVERY_REQUESTS.dostyk };

export const deliveryScenario: Scenario = {
  async runEveryOperation({ business, staff: { courier, manager } }, driver) {
    await driver.requestAsPlatform({ method: 'get', path: '/dishes', input: { categoryId: 'soups' } });

    const { deliveryId } = await driver.requestAsPlatform(CREATE_REQUEST);
    await driver.executeCommand(courier, 'takeDelivery', { deliveryId });
    await driver.executeCommand(courier, 'returnDelivery', { deliveryId });
    await driver.executeCommand(manager, 'handOverDelivery', { deliveryId, colleagueId: courier.id });
    await cookOrder(business, manager, deliveryId);
    await driver.executeCommand(courier, 'pickUpDelivery', { deliveryId });
    await driver.executeCommand(courier, 'completeDelivery', { deliveryId, method: 'cash' });
    await driver.requestAsPlatform({ method: 'get', path: '/deliveries/:deliveryId', params: { deliveryId } });

    const failed = await driver.requestAsPlatform(CREATE_REQUEST);
    await driver.executeCommand(manager, 'failDelivery', { deliveryId: failed.deliveryId, reason: 'No courier' });

    const cancelled = await driver.requestAsPlatform(CREATE_REQUEST);
    await driver.requestAsPlatform({
      method: 'post',
      path: '/deliveries/:deliveryId/cancel',
      params: { deliveryId: cancelled.deliveryId },
      input: { reason: 'Ordered twice' },
    });
  },

  async addHistory(context) {
    const [template] = await context.business.listDocuments('deliveries');
    const deliveries = Array.from({ length: 2000 }, (_, index) => ({
      ...template,
      id: `past-delivery-${index}`,
      status: 'delivered' as const,
      courierId: context.staff.courier.id,
      createdAt: context.nowMs - (index + 7) * 4 * HOUR_MS,
      closedAt: context.nowMs - (index + 7) * 4 * HOUR_MS + HOUR_MS,
    }));

    await context.business.setDocuments('deliveries', deliveries);
    await seedPastSales(context, 365);
  },
};
