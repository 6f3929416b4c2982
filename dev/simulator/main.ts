import { randomUUID } from 'node:crypto';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { getBusinessRef } from '../../functions/src/database/collections';
import { getHttpBaseUrl } from '../emulatorConfig';
import { firestore } from '../fixtures/emulatorFirestore';
import { TestBusiness } from '../fixtures/TestBusiness';
import { DEMO_BUSINESS_ID } from '../seed/seedDemoBusiness';
import { bookingEvents } from './bookingEvents';
import { callEvents } from './callEvents';
import { deliveryEvents } from './deliveryEvents';
import { orderEvents } from './orderEvents';
import { passEvents } from './passEvents';
import { queueEvents } from './queueEvents';
import { requestEvents } from './requestEvents';
import { pickRandom, type SimulatorContext } from './SimulatorContext';

const EVENTS = {
  ...orderEvents,
  ...callEvents,
  ...deliveryEvents,
  ...requestEvents,
  ...bookingEvents,
  ...passEvents,
  ...queueEvents,
};

const optionsSchema = z.object({
  events: z.array(z.enum(Object.keys(EVENTS))),
  count: z.coerce.number().int().min(1).max(10_000).default(20),
  interval: z.coerce.number().min(0).max(3600).default(10),
});

function parseOptions(): z.infer<typeof optionsSchema> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { count: { type: 'string' }, interval: { type: 'string' } },
  });
  const result = optionsSchema.safeParse({ ...values, events: positionals });

  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

async function postJson(path: string, body: object, headers = {}): Promise<Record<string, unknown>> {
  const response = await fetch(`${getHttpBaseUrl()}/api/v1${path}`, {
    method: 'POST',
    headers: { ...headers, 'Content-Type': 'application/json', 'Idempotency-Key': randomUUID() },
    body: JSON.stringify(body),
  });
  const result = await response.json();

  if (!response.ok) throw new Error(`Refused with ${result.error.code}: ${result.error.message}`);
  return result;
}

async function createSimulatorContext(): Promise<SimulatorContext> {
  const healthResponse = await fetch(`${getHttpBaseUrl()}/api/v1/health`).catch(() => undefined);
  const businessData = healthResponse && (await getBusinessRef(firestore, DEMO_BUSINESS_ID).get()).data();
  if (!businessData) throw new Error('The seeded business was not found. Start "npm run dev" first.');

  const business = new TestBusiness(businessData);
  const tableTokens = (await business.listDocuments('guestTokens')).filter(({ tableId }) => tableId !== null);
  const apiKey = await business.createApiKey();

  return {
    business,
    postAsGuest: (path, body) => postJson(`/guest/${business.id}/${pickRandom(tableTokens).id}${path}`, body),
    postAsPlatform: (path, body) => postJson(path, body, { Authorization: `Bearer ${apiKey}` }),
  };
}

async function main(): Promise<void> {
  const options = parseOptions();
  const context = await createSimulatorContext();
  const events = Object.entries(EVENTS).filter(
    ([name]) => options.events.length === 0 || options.events.includes(name),
  );

  for (let index = 0; index < options.count; index += 1) {
    if (index > 0) await waitForTimeout(options.interval * 1000);

    const [name, playEvent] = pickRandom(events);
    console.log(`${name}: ${await playEvent(context).catch((error: Error) => error.message)}`);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
