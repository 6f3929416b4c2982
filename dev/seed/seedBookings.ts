import { DAY_MS, MINUTE_MS, type Booking } from '@kezek/domain';
import { addBooking } from '../fixtures/addBooking';
import { addSamplePhoto } from '../fixtures/photos/addSamplePhoto';
import type { TestEmployee } from '../fixtures/TestEmployee';
import { markEarlierNotificationsRead } from './markEarlierNotificationsRead';
import type { SeedContext } from './SeedContext';
import { seedConversation } from './seedConversation';

const SLOT_MS = 15 * MINUTE_MS;
const DAY_MINUTES = DAY_MS / MINUTE_MS;

/** The next quarter of an hour, plus `offsetMinutes`. */
function getSlotInstant(nowMs: number, offsetMinutes: number): number {
  return Math.ceil(nowMs / SLOT_MS) * SLOT_MS + offsetMinutes * MINUTE_MS;
}

/** Written directly, so that their pass codes are the same in every run. */
function buildBookings({ staff, nowMs }: SeedContext): Booking[] {
  function buildBooking(
    passCode: string,
    offsetMinutes: number,
    clientName: string,
    overrides: Partial<Booking>,
  ): Booking {
    return {
      id: `booking-${passCode}`,
      clientName,
      clientPhone: '+77015550142',
      startAt: getSlotInstant(nowMs, offsetMinutes),
      guestCount: 2,
      serviceName: 'Main hall',
      comment: null,
      passCode,
      status: 'booked',
      assigneeId: null,
      assigneeName: null,
      arrivedAt: null,
      report: null,
      cancelReason: null,
      createdAt: nowMs - 2 * DAY_MS,
      ...overrides,
    };
  }

  function buildAssignment({ id, name }: TestEmployee): Partial<Booking> {
    return { status: 'taken', assigneeId: id, assigneeName: name };
  }

  return [
    buildBooking('D4NE7Q2K', -180, 'Serik Abenov', {
      ...buildAssignment(staff.secondWaiter),
      clientPhone: '+77015550111',
      status: 'completed',
      arrivedAt: getSlotInstant(nowMs, -184),
      report: 'Business lunch. The invoice goes to finance@example.com.',
    }),
    buildBooking('H8RW3X5M', -45, 'Elena Kim', {
      ...buildAssignment(staff.waiter),
      clientPhone: '+77055550126',
      guestCount: 4,
      arrivedAt: getSlotInstant(nowMs, -42),
    }),
    buildBooking('B7K294QX', 15, 'Aliya Nurgali', {
      guestCount: 6,
      serviceName: 'Terrace',
      comment: 'A birthday. We are bringing our own cake and need a high chair.',
    }),
    buildBooking('C3NX6Z8P', 60, 'Ruslan Omarov', {
      clientPhone: '+77775550190',
      status: 'cancelled',
      cancelReason: 'The flight is delayed',
    }),
    buildBooking('T9MR4W6Y', DAY_MINUTES, 'Wang Fang', { clientPhone: '+8613800138000', serviceName: 'Double room' }),
  ];
}

async function seedClientChats(context: SeedContext): Promise<void> {
  const { business, staff } = context;
  const photoIds = [await addSamplePhoto(business, 'hall', { uploaderId: staff.manager.id })];

  await Promise.all([
    seedConversation(
      context,
      { threadType: 'client', threadId: 'zarina', clientName: 'Zarina Akhmet', clientPhone: '+77015550155' },
      [
        { text: 'Hello! Do you have a hall for 30 people?', minutesAgo: DAY_MINUTES + 20 },
        { text: 'We do. This one seats up to 40.', photoIds, minutesAgo: DAY_MINUTES + 12, author: staff.manager },
        { text: 'It looks perfect.', minutesAgo: 13 },
        { text: 'Could you send the banquet menu to zarina@example.com?', minutesAgo: 12 },
      ],
    ),
    seedConversation(context, { threadType: 'client', threadId: 'maxim', clientName: 'Maxim Orlov' }, [
      { text: 'Is there parking nearby?', minutesAgo: 140 },
      { text: 'Yes, free parking in the yard.', minutesAgo: 136, author: staff.waiter },
    ]),
  ]);
}

export async function seedBookings(context: SeedContext): Promise<void> {
  const { business, nowMs, getPastInstant } = context;
  const latestBooking = { clientName: 'Nurlan Sadyk', clientPhone: '+77025550173', serviceName: 'Private room' };

  await business.setDocuments('bookings', buildBookings(context));
  await addBooking(
    business,
    { ...latestBooking, guestCount: 10, startAt: getSlotInstant(nowMs, 90) },
    getPastInstant(3),
  );
  await Promise.all([
    seedConversation(context, { threadType: 'booking', threadId: 'booking-B7K294QX' }, [
      { text: 'We may be ten minutes late.', minutesAgo: 8 },
    ]),
    seedClientChats(context),
  ]);
  await markEarlierNotificationsRead(context, 'bookings');
}
