import { networkInterfaces } from 'node:os';
import { formatPhoneNumber, getGuestPageUrl } from '@kezek/domain';
import waitOn from 'wait-on';
import { issueGuestToken } from '../../functions/src/http/guestTokens';
import { getHttpBaseUrl } from '../emulatorConfig';
import { createTestBusiness, TEST_PIN, type TestBusiness } from '../fixtures/TestBusiness';
import { seedDemoBusiness } from './seedDemoBusiness';
import { CALLS_ONLY_WAITER } from './staff';

const PHONE_METRO_PORT = 8081;
const PREVIEW_URL = 'http://localhost:8082';
const STARTUP_TIMEOUT_MS = 180_000;

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

async function createGuestPageUrl(business: TestBusiness, tableId: string | null): Promise<string> {
  const guestToken = await business.runTransaction((context) => issueGuestToken(context, tableId));
  return getGuestPageUrl(getHttpBaseUrl(), business.id, guestToken);
}

/** Gives the business and each of its tables a QR code, and returns their addresses by table id. */
async function createGuestPageUrls(business: TestBusiness): Promise<Map<string | null, string>> {
  const tableIds = [null, ...(await business.listDocuments('tables')).map(({ id }) => id)];
  return new Map(
    await Promise.all(tableIds.map(async (tableId) => [tableId, await createGuestPageUrl(business, tableId)] as const)),
  );
}

async function main(): Promise<void> {
  await waitOn({
    resources: [`${getHttpBaseUrl()}/api/v1/health`, PREVIEW_URL],
    timeout: STARTUP_TIMEOUT_MS,
  });

  const restaurant = await seedDemoBusiness({ isCopy: false });
  const cafe = await createTestBusiness({ id: 'shai', name: 'Shai Coffee', enabledModules: ['calls'] });
  const cafeWaiter = await cafe.addEmployee(CALLS_ONLY_WAITER);
  await Promise.all(['1', '2', '3'].map((label) => cafe.addTable(label)));
  const [restaurantUrls, cafeUrls] = await Promise.all([
    createGuestPageUrls(restaurant.business),
    createGuestPageUrls(cafe),
  ]);

  const loginLines = [...Object.values(restaurant.staff), cafeWaiter].map(({ phone, name, roles, businessId }) => {
    const note = businessId === cafe.id ? ' (the business with only Calls)' : '';
    return `  ${formatPhoneNumber(phone)}  ${name.padEnd(20)}${roles.join(', ') || 'no role'}${note}`;
  });

  console.log(`
Kezek is running. Ctrl+C stops it.

  Preview in a browser   ${PREVIEW_URL}
  Phone (Metro)          exp://${getLanAddress()}:${PHONE_METRO_PORT}
  Admin console          ${getHttpBaseUrl()}/admin
  Guest at table 15      ${restaurantUrls.get('table-15')}
  Guest at Shai Coffee   ${cafeUrls.get(null)}

Logins, all with PIN ${TEST_PIN}:

${loginLines.join('\n')}
`);
}

void main();
