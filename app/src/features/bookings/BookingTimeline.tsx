import { getBusinessDate, isBookingOpen } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList } from '../../common/QueryList';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { CalendarTickIcon } from '../../components/icons';
import { combineQueries } from '../../data/queries/combineQueries';
import { useSession } from '../../data/session/sessionContexts';
import { useNow } from '../../data/useNow';
import { useDayBookings } from './bookingQueries';
import { BookingRow } from './BookingRow';
import { CurrentTimeMarker } from './CurrentTimeMarker';

const MIN_COLLAPSED_COUNT = 2;

/** One day's bookings by time. Today's leading closed ones are collapsed, so that the evening starts in view. */
export function BookingTimeline({ date }: { date: string }): ReactNode {
  const { t } = useTranslation();
  const { business } = useSession();
  const nowMs = useNow();
  const query = useDayBookings(date);
  const [isExpanded, setIsExpanded] = useState(false);

  const todayBookings = (getBusinessDate(nowMs, business) === date && query.data) || [];
  const nextBooking = todayBookings.find(({ startAt }) => startAt > nowMs);
  const firstOpenIndex = todayBookings.findIndex((booking) => isBookingOpen(booking) || booking === nextBooking);
  const collapsedCount = isExpanded || firstOpenIndex < MIN_COLLAPSED_COUNT ? 0 : firstOpenIndex;

  return (
    <QueryList
      query={combineQueries([query], (bookings) => bookings.slice(collapsedCount))}
      header={
        collapsedCount > 0 ? (
          <Button
            label={t('bookings.showEarlier', { count: collapsedCount })}
            variant="surface"
            size="compact"
            onPress={() => setIsExpanded(true)}
          />
        ) : undefined
      }
      renderItem={(booking) => (
        <>
          {booking === nextBooking && <CurrentTimeMarker />}
          <BookingRow booking={booking} />
        </>
      )}
      footer={todayBookings.length > 0 && !nextBooking ? <CurrentTimeMarker /> : undefined}
      emptyState={
        <EmptyState icon={CalendarTickIcon} title={t('bookings.emptyTitle')} text={t('bookings.emptyText')} />
      }
    />
  );
}
