import { createGuestCall } from '../../functions/src/calls/createGuestCall';
import type { SeedContext } from './SeedContext';

export async function seedCalls({ business, staff, getPastInstant }: SeedContext): Promise<void> {
  function createCall(tableId: string, minutesAgo: number): Promise<{ callId: string }> {
    return business.runTransaction((context) => createGuestCall({ ...context, tableId }), getPastInstant(minutesAgo));
  }

  const finishedCall = await createCall('table-9', 50);
  await staff.waiter.executeCommand('takeCall', finishedCall, { nowMs: getPastInstant(49) });
  await staff.waiter.executeCommand('finishCall', finishedCall, { nowMs: getPastInstant(48) });

  await staff.secondWaiter.executeCommand('takeCall', await createCall('table-12', 3), { nowMs: getPastInstant(2) });
  await createCall('table-7', 1);
}
