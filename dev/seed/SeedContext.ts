import type { TestBusiness } from '../fixtures/TestBusiness';
import type { TestEmployee } from '../fixtures/TestEmployee';
import type { DEMO_STAFF } from './staff';

/** What each module's seed starts from: the staff, tables `table-1` to `table-15`, and `RESTAURANT_SITE`. */
export interface SeedContext {
  business: TestBusiness;
  staff: Record<keyof typeof DEMO_STAFF, TestEmployee>;
  /** Every seeded instant is relative to this one, so the venue is in mid-service at any hour. */
  nowMs: number;
  getPastInstant: (minutesAgo: number) => number;
}
