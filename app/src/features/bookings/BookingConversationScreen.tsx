import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ConversationScreen } from '../../common/conversation/ConversationScreen';
import { useFormatters } from '../../data/useFormatters';
import { useBooking } from './bookingQueries';

export function BookingConversationScreen({ route }: StaticScreenProps<{ bookingId: string }>): ReactNode {
  const { formatDateTime } = useFormatters();
  const booking = useBooking(route.params.bookingId).data ?? undefined;

  return (
    <ConversationScreen
      threadType="booking"
      threadId={route.params.bookingId}
      title={booking?.clientName}
      subtitle={booking && formatDateTime(booking.startAt)}
    />
  );
}
