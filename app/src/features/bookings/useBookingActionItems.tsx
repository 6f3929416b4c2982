import { isBookingActionable } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ActionItem } from '../../common/ActionItem';
import { CalendarTickIcon } from '../../components/icons';
import { useSession } from '../../data/session/sessionContexts';
import { useFormatters } from '../../data/useFormatters';
import { useBusinessDate, useNow } from '../../data/useNow';
import { useDayBookings } from './bookingQueries';
import { TakeBookingButton } from './TakeBookingButton';

export function useBookingActionItems(): ActionItem[] {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { employee } = useSession();
  const navigation = useNavigation();
  const nowMs = useNow();
  const bookings = useDayBookings(useBusinessDate()).data ?? [];

  return bookings
    .filter((booking) => isBookingActionable(booking, employee.id, nowMs))
    .map((booking) => {
      const hasArrived = booking.arrivedAt !== null;
      const timeText = hasArrived ? t('bookings.stages.arrived') : formatTime(booking.startAt);
      return {
        id: `booking-${booking.id}`,
        urgency: hasArrived ? 'critical' : 'normal',
        since: booking.arrivedAt ?? booking.startAt,
        icon: CalendarTickIcon,
        tone: hasArrived ? 'danger' : 'accent',
        title: booking.clientName,
        subtitle: `${timeText} · ${t('bookings.guestCount', { count: booking.guestCount })}`,
        onPress: () => navigation.navigate('Booking', { bookingId: booking.id }),
        action: booking.status === 'booked' ? <TakeBookingButton booking={booking} size="compact" /> : t('common.open'),
      };
    });
}
