import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { seedDemoBusiness } from '../../dev/seed/seedDemoBusiness';
import { httpApi } from '../support/httpApi';

const API_DOCS_DIRECTORY = join(__dirname, '../../docs/api');
const EXAMPLE_PATTERN = /```http\n([^`]+)```[^`]*```json\n([^`]+)```/g;
const PLACEHOLDER_PATTERN = /<(\w+)>/g;

function sendExampleRequest(requestText) {
  const [head, body] = requestText.trim().split('\n\n');
  const [requestLine, ...headerLines] = head.split('\n');
  const [method, path] = requestLine.split(' ');

  return httpApi[method.toLowerCase()](path)
    .set(Object.fromEntries(headerLines.map((line) => line.split(': '))))
    .send(body);
}

/** Replaces each `"<name>"` in `documented` with the actual value, and records it in `variables` for later requests. */
function bindPlaceholders(documented, actual, variables) {
  const [, name] = /^<(\w+)>$/.exec(typeof documented === 'string' ? documented : '') ?? [];

  if (name) return (variables[name] = actual ?? documented);
  if (Array.isArray(documented))
    return documented.map((item, index) => bindPlaceholders(item, actual?.[index], variables));
  if (documented === null || typeof documented !== 'object') return documented;
  return Object.fromEntries(
    Object.entries(documented).map(([key, value]) => [key, bindPlaceholders(value, actual?.[key], variables)]),
  );
}

let credentials;

beforeAll(async () => {
  const { business } = await seedDemoBusiness({ seededModules: ['orders', 'queue', 'requests', 'bookings', 'passes'] });
  const guestPath = await business.createGuestPath('table-15');
  credentials = {
    apiKey: await business.createApiKey(),
    businessId: business.id,
    guestToken: guestPath.split('/').at(-1),
  };
}, 180_000);

test.each(readdirSync(API_DOCS_DIRECTORY))(
  'each request in docs/api/%s gets the documented response',
  async (fileName) => {
    const page = readFileSync(join(API_DOCS_DIRECTORY, fileName), 'utf8');
    const examples = [...page.matchAll(EXAMPLE_PATTERN)];
    const variables = { ...credentials };

    expect(examples).toHaveLength(page.match(/```http/g).length);
    for (const [, requestText, responseText] of examples) {
      const response = await sendExampleRequest(requestText.replace(PLACEHOLDER_PATTERN, (_, name) => variables[name]));

      expect(response.body).toEqual(bindPlaceholders(JSON.parse(responseText), response.body, variables));
    }
  },
);
