import { commandContracts } from '@kezek/domain';
import { seedDemoBusiness } from '../../dev/seed/seedDemoBusiness';
import { guestRoutes, platformRoutes } from '../../functions/src/http/routeTables';
import { adminScenario } from './adminScenario';
import { bookingScenario } from './bookingScenario';
import { callScenario } from './callScenario';
import { checklistScenario } from './checklistScenario';
import { getRouteName } from './createDriver';
import { deliveryScenario } from './deliveryScenario';
import { kitchenScenario } from './kitchenScenario';
import { orderScenario } from './orderScenario';
import { passScenario } from './passScenario';
import { queueScenario } from './queueScenario';
import { requestScenario } from './requestScenario';
import { siteScenario } from './siteScenario';
import { taskScenario } from './taskScenario';
import { timeScenario } from './timeScenario';

export const SCENARIOS = [
  orderScenario,
  kitchenScenario,
  deliveryScenario,
  callScenario,
  timeScenario,
  siteScenario,
  checklistScenario,
  queueScenario,
  requestScenario,
  bookingScenario,
  passScenario,
  taskScenario,
  adminScenario,
];

/** Every command and route that the server has, so that one with no scenario is noticed. */
export const OPERATION_NAMES = [
  ...Object.keys(commandContracts),
  ...guestRoutes.map((route) => getRouteName(route, true)),
  ...platformRoutes.map((route) => getRouteName(route, false)),
];

export async function createScenarioContext({ hasHistory = false, isLarge = false } = {}) {
  const context = await seedDemoBusiness();

  for (const scenario of hasHistory ? SCENARIOS : []) await scenario.addHistory?.(context);
  for (const scenario of isLarge ? SCENARIOS : []) await scenario.addScale?.(context);
  return context;
}
