import { canActOnAssignment, getCalendarDate, isBookingOpen, type Booking } from '@kezek/domain';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactTextCard } from '../../common/ContactTextCard';
import { ConversationCard } from '../../common/conversation/ConversationCard';
import { QueryContent } from '../../common/QueryContent';
import { Screen } from '../../common/Screen';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { MoreIcon, ProfileTickIcon, TickCircleIcon } from '../../components/icons';
import { useSession } from '../../data/session/sessionContexts';
import { useFormatters } from '../../data/useFormatters';
import { useMarkReadWhileFocused } from '../../data/useUnreadNotifications';
import { BookingDetails } from './BookingDetails';
import { useBooking } from './bookingQueries';
import { BookingSheet, type BookingSheetName } from './BookingSheet';
import { TakeBookingButton } from './TakeBookingButton';

export function BookingScreen({ route }: StaticScreenProps<{ bookingId: string }>): ReactNode {
  const { bookingId } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const session = useSession();
  const navigation = useNavigation();
  const query = useBooking(bookingId);
  const [sheetName, setSheetName] = useState<BookingSheetName | null>(null);
  const openBooking = query.data && isBookingOpen(query.data) ? query.data : undefined;
  useMarkReadWhileFocused((notification) => notification.refId === bookingId);

  function renderMainButton(booking: Booking): ReactNode {
    if (booking.status === 'booked') return <TakeBookingButton booking={booking} icon={ProfileTickIcon} />;
    return (
      <Button
        label={t('bookings.complete')}
        icon={TickCircleIcon}
        disabledReason={canActOnAssignment(session, booking.assigneeId) ? undefined : t('errors.not_assignee')}
        onPress={() => setSheetName('complete')}
      />
    );
  }

  return (
    <Screen
      title={t('bookings.booking')}
      subtitle={
        query.data ? formatDate(getCalendarDate(query.data.startAt, session.business.timezone), 'long') : undefined
      }
      actions={
        openBooking && (
          <IconButton icon={MoreIcon} label={t('common.moreActions')} onPress={() => setSheetName('actions')} />
        )
      }
      footer={openBooking && renderMainButton(openBooking)}
    >
      <QueryContent query={query}>
        {(booking) => (
          <>
            <BookingDetails booking={booking} />
            <ContactTextCard label={t('bookings.report')} text={booking.report} />
            <ContactTextCard label={t('bookings.cancelReason')} text={booking.cancelReason} />
            <ConversationCard
              threadType="booking"
              threadId={bookingId}
              onPress={() => navigation.navigate('BookingConversation', { bookingId })}
            />
          </>
        )}
      </QueryContent>
      {query.data && sheetName && <BookingSheet booking={query.data} name={sheetName} onChange={setSheetName} />}
    </Screen>
  );
}
