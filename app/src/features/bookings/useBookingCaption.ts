import { getBookingStage } from '@kezek/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../data/useFormatters';
import { useBusinessDate, useNow } from '../../data/useNow';
import { useDayBookings } from './bookingQueries';

export function useBookingCaption(): string | undefined {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const nowMs = useNow();
  const bookings = useDayBookings(useBusinessDate()).data;
  if (!bookings) return undefined;

  const nextBooking = bookings.find((booking) => getBookingStage(booking, nowMs) === 'expected');
  return nextBooking ? t('bookings.nextAt', { time: formatTime(nextBooking.startAt) }) : t('bookings.idle');
}
