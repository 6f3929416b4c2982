import type { TestBusiness } from '../../dev/fixtures/TestBusiness';
import { createGuestCall } from '../../functions/src/calls/createGuestCall';

/** Adds a table and a guest's call from it. */
export async function addGuestCall(
  business: TestBusiness,
  label: string,
  { waiterId = null, createdAt = Date.now() } = {},
) {
  const table = await business.addTable(label, { waiterId });
  return business.runTransaction((context) => createGuestCall({ ...context, tableId: table.id }), createdAt);
}
