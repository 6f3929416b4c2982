import { DAY_MS, getTimeOfDay } from '@kezek/domain';
import { SAMPLE_REQUEST_TYPES } from '../../dev/fixtures/requestTypes';
import { createTestBusiness } from '../../dev/fixtures/TestBusiness';
import { clientMessageSchema, receiveClientMessage } from '../../functions/src/conversations/receiveClientMessage';

/** A business with Requests and Bookings. Its day started 12 hours ago, so no test crosses into the next. */
export async function createFrontDeskFixture() {
  const business = await createTestBusiness({
    enabledModules: ['requests', 'bookings'],
    dayStartTime: getTimeOfDay(Date.now() - DAY_MS / 2, 'Asia/Almaty'),
  });
  const [employee, colleague] = await Promise.all([
    business.addEmployee({ name: 'Aigerim Sadykova' }),
    business.addEmployee({ name: 'Marat Ospanov' }),
    business.setDocuments('requestTypes', SAMPLE_REQUEST_TYPES),
  ]);

  function addClientMessage(input: object, nowMs?: number) {
    return business.runTransaction((context) => receiveClientMessage(context, clientMessageSchema.parse(input)), nowMs);
  }

  return { business, employee, colleague, addClientMessage };
}
