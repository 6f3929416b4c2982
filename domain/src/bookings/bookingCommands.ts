import { z } from 'zod';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TEXT_LENGTH,
  phoneInputSchema,
  type CommandContracts,
} from '../core';
import { BOOKING_PASS_VERDICTS } from './bookingPass';

export const guestCountSchema = z.int().min(1).max(5000);

/** What staff and the platform send. */
export const newBookingSchema = z.object({
  clientName: createTextSchema(MAX_NAME_LENGTH),
  clientPhone: phoneInputSchema,
  startAt: instantSchema,
  guestCount: guestCountSchema.default(1),
  serviceName: createOptionalTextSchema(MAX_NAME_LENGTH),
  comment: createOptionalTextSchema(MAX_TEXT_LENGTH),
});

const bookingReferenceSchema = z.object({ bookingId: idSchema });

export const bookingCommands = {
  createBooking: {
    permission: 'bookings.handle',
    input: newBookingSchema,
    result: bookingReferenceSchema.extend({ passCode: z.string() }),
  },
  takeBooking: { permission: 'bookings.handle', input: bookingReferenceSchema },
  handOverBooking: { permission: 'bookings.handle', input: bookingReferenceSchema.extend({ colleagueId: idSchema }) },
  completeBooking: {
    permission: 'bookings.handle',
    input: bookingReferenceSchema.extend({ report: createTextSchema(MAX_TEXT_LENGTH) }),
  },
  cancelBooking: {
    permission: 'bookings.handle',
    input: bookingReferenceSchema.extend({ reason: createOptionalTextSchema(MAX_NOTE_LENGTH) }),
  },
  redeemBookingPass: {
    permission: 'bookings.handle',
    input: z.object({ code: createTextSchema(MAX_TEXT_LENGTH) }),
    result: bookingReferenceSchema.extend({ verdict: z.enum(BOOKING_PASS_VERDICTS) }),
  },
  recordBookingArrival: { permission: 'bookings.handle', input: bookingReferenceSchema },
} satisfies CommandContracts;
