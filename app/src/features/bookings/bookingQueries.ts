import { getBusinessDayBounds, type Booking } from '@kezek/domain';
import { applyPlaceholder } from '../../data/queries/applyPlaceholder';
import { useLiveDocument, useLiveQuery, type LiveQuery } from '../../data/queries/useLiveQuery';
import { useSession } from '../../data/session/sessionContexts';
import { useBusinessDate } from '../../data/useNow';

/** The bookings of one business day, earliest first. */
export function useDayBookings(businessDate: string): LiveQuery<Booking[]> {
  const { startMs, endMs } = getBusinessDayBounds(businessDate, useSession().business);

  return useLiveQuery({
    collection: 'bookings',
    where: [
      ['startAt', '>=', startMs],
      ['startAt', '<', endMs],
    ],
    orderBy: ['startAt', 'asc'],
  });
}

/** One of today's bookings is shown from the day's list until its own snapshot arrives, so it opens offline too. */
export function useBooking(bookingId: string): LiveQuery<Booking | null> {
  const listedBooking = useDayBookings(useBusinessDate()).data?.find(({ id }) => id === bookingId);
  return applyPlaceholder(useLiveDocument('bookings', bookingId), listedBooking);
}
