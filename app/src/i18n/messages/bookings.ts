import type { MessageCatalog, BookingErrorCode, Translation } from '@kezek/domain';

export const bookingMessages = {} satisfies MessageCatalog;

export const bookingErrorMessages = {} satisfies Record<BookingErrorCode, Translation>;
