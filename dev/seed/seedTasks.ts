import { connectToFakeRedmine } from '../redmine/connectToFakeRedmine';
import { DEMO_REDMINE_URL } from '../redmine/demoAddress';
import type { SeedContext } from './SeedContext';

/** The tasks themselves are served by dev/redmine/main.ts, and reach the mirror when an employee's app syncs. */
export function seedTasks({ business }: SeedContext): Promise<void> {
  return connectToFakeRedmine(business.id, `${DEMO_REDMINE_URL}/${business.id}`);
}
