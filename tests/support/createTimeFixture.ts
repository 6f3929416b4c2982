import type { Business } from '@kezek/domain';
import { RESTAURANT_SITE } from '../../dev/fixtures/positions';
import { createTestBusiness } from '../../dev/fixtures/TestBusiness';

/** A business with Time and one site, and a waiter who is off shift. */
export async function createTimeFixture(overrides: Partial<Business> = {}) {
  const business = await createTestBusiness({ enabledModules: ['time'], ...overrides });
  const [employee] = await Promise.all([
    business.addEmployee({ roles: ['waiter'], isOnShift: false }),
    business.setDocuments('sites', [RESTAURANT_SITE]),
  ]);
  return { business, employee };
}
