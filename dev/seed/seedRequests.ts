import { addDays, getCalendarDate, getInstant } from '@kezek/domain';
import { addRequest } from '../fixtures/addRequest';
import { addSamplePhoto } from '../fixtures/photos/addSamplePhoto';
import { SAMPLE_REQUEST_TYPES } from '../fixtures/requestTypes';
import { markEarlierNotificationsRead } from './markEarlierNotificationsRead';
import type { SeedContext } from './SeedContext';
import { seedConversation } from './seedConversation';

const FINISHED_REQUESTS = [
  { location: 'Room 105', description: 'A baby cot for tonight', resolution: 'Cot and linen delivered' },
  { typeId: 'repair', location: 'Room 301', description: 'The TV remote does not work', resolution: 'New batteries' },
];

async function seedNewRequests({ business, nowMs, getPastInstant }: SeedContext): Promise<void> {
  const { timezone } = business.data;
  const tomorrow = addDays(getCalendarDate(nowMs, timezone), 1);

  await addRequest(
    business,
    { description: 'Extra towels and a second pillow', fields: { mayEnter: true } },
    getPastInstant(4),
  );
  await addRequest(business, { location: 'Room 108', description: 'An iron and a board, please' }, getPastInstant(19));
  await addRequest(
    business,
    {
      typeId: 'transfer',
      location: 'Room 210',
      description: 'Three suitcases. If I do not answer, call my wife on 8 705 555 01 77.',
      fields: { to: 'Airport', date: tomorrow, time: '07:30', seats: 3 },
      dueAt: getInstant(tomorrow, '07:00', timezone),
      contactName: 'Chen Jie',
      contactPhone: '+77015550188',
      contactEmail: 'chen.jie@example.com',
    },
    getPastInstant(35),
  );
}

async function seedTakenRequests(context: SeedContext): Promise<void> {
  const { business, staff, getPastInstant } = context;
  const repair = await addRequest(
    business,
    {
      typeId: 'repair',
      location: 'Room 302',
      description: 'The bathroom tap drips and the sink drains slowly.',
      photoIds: [await addSamplePhoto(business, 'sink')],
      contactName: 'Irina Volkova',
      contactPhone: '+77015550163',
    },
    getPastInstant(72),
  );
  await staff.manager.executeCommand('takeRequest', repair);
  await seedConversation(context, { threadType: 'request', threadId: repair.requestId }, [
    { text: 'Sorry about that! Our plumber is on his way.', minutesAgo: 60, author: staff.manager },
    { text: 'Thank you. We are at dinner, so he can go in.', minutesAgo: 9 },
  ]);

  const cleaning = await addRequest(
    business,
    { location: 'Terrace', description: 'Four blankets for table 14' },
    getPastInstant(7),
  );
  await staff.waiter.executeCommand('takeRequest', cleaning);
}

async function seedFinishedRequests({ business, staff, getPastInstant }: SeedContext): Promise<void> {
  for (const [index, { resolution, ...input }] of FINISHED_REQUESTS.entries()) {
    const minutesAgo = 150 + index * 90;
    const reference = await addRequest(business, input, getPastInstant(minutesAgo));
    await staff.housekeeper.executeCommand('takeRequest', reference);
    await staff.housekeeper.executeCommand(
      'finishRequest',
      { ...reference, resolution },
      { nowMs: getPastInstant(minutesAgo - 18) },
    );
  }
}

export async function seedRequests(context: SeedContext): Promise<void> {
  await context.business.setDocuments('requestTypes', SAMPLE_REQUEST_TYPES);
  await Promise.all([seedNewRequests(context), seedTakenRequests(context), seedFinishedRequests(context)]);
  await markEarlierNotificationsRead(context, 'requests');
}
