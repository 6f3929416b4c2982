import { MINUTE_MS, MODULE_NAMES, type ModuleName } from '@kezek/domain';
import { RESTAURANT_SITE } from '../fixtures/positions';
import { createTestBusiness, generatePhoneNumber } from '../fixtures/TestBusiness';
import { seedBookings } from './seedBookings';
import { seedCalls } from './seedCalls';
import { seedChecklists } from './seedChecklists';
import type { SeedContext } from './SeedContext';
import { seedDeliveries } from './seedDeliveries';
import { seedOrders } from './seedOrders';
import { seedPasses } from './seedPasses';
import { seedQueue } from './seedQueue';
import { seedRequests } from './seedRequests';
import { seedSalesHistory } from './seedSalesHistory';
import { seedTasks } from './seedTasks';
import { seedTime } from './seedTime';
import { DEMO_STAFF } from './staff';

export const DEMO_BUSINESS_ID = 'dastarkhan';

const TABLE_COUNT = 15;

const MODULE_SEEDS: Record<ModuleName, ((context: SeedContext) => Promise<void>)[]> = {
  orders: [seedSalesHistory, seedOrders, seedDeliveries],
  calls: [seedCalls],
  time: [seedTime],
  checklists: [seedChecklists],
  queue: [seedQueue],
  requests: [seedRequests],
  bookings: [seedBookings],
  passes: [seedPasses],
  tasks: [seedTasks],
};

interface SeedOptions {
  /** The modules that get data; all nine are enabled either way. */
  seededModules?: readonly ModuleName[];
  /** A copy has a random id and random phone numbers, so that any number of them can exist at once. */
  isCopy?: boolean;
}

/** Creates an Almaty restaurant with a small hotel, in mid-service. */
export async function seedDemoBusiness({
  seededModules = MODULE_NAMES,
  isCopy = true,
}: SeedOptions = {}): Promise<SeedContext> {
  const nowMs = Date.now();
  const business = await createTestBusiness({ dayStartTime: '05:00', ...(!isCopy && { id: DEMO_BUSINESS_ID }) });

  const staffEntries = await Promise.all(
    Object.entries(DEMO_STAFF).map(async ([key, member]) => [
      key,
      await business.addEmployee({ ...member, phone: isCopy ? generatePhoneNumber() : member.phone }),
    ]),
  );
  await Promise.all(Array.from({ length: TABLE_COUNT }, (_, index) => business.addTable(String(index + 1))));
  await business.setDocuments('sites', [RESTAURANT_SITE]);

  const context: SeedContext = {
    business,
    staff: Object.fromEntries(staffEntries),
    nowMs,
    getPastInstant: (minutesAgo) => nowMs - minutesAgo * MINUTE_MS,
  };
  for (const seedModule of seededModules.flatMap((moduleName) => MODULE_SEEDS[moduleName])) {
    await seedModule(context);
  }
  return context;
}
