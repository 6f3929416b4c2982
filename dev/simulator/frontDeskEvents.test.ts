import { createFrontDeskFixture } from '../../tests/support/frontDeskFixture';
import { createPlatformClient } from '../../tests/support/httpApi';
import { bookingEvents } from './bookingEvents';
import { requestEvents } from './requestEvents';

const EVENTS = { ...requestEvents, ...bookingEvents };

test.each([
  ['request', 'requests'],
  ['booking', 'bookings'],
  ['message', 'messages'],
])('the event "%s" adds a document to "%s"', async (eventName, collectionName) => {
  const { business } = await createFrontDeskFixture();
  const platform = await createPlatformClient(business);

  await EVENTS[eventName]({ business, postAsPlatform: platform.post });

  expect(await business.listDocuments(collectionName)).toHaveLength(1);
});
