import type { BookingNotificationParams, BookingSummary } from '@kezek/domain';
import type { TFunction } from 'i18next';
import { formatMessageNotification } from '../../common/conversation/messageText';
import type { Navigator, NotificationPresenters } from '../../common/NotificationPresenter';
import {
  CalendarRemoveIcon,
  CalendarTickIcon,
  LoginIcon,
  MessageIcon,
  MessagesIcon,
  SwapIcon,
} from '../../components/icons';
import type { Formatters } from '../../data/useFormatters';

/** `Today, 19:00 · 6 guests · Aliya` */
function formatSummary(
  { startAt, guestCount, clientName }: BookingSummary,
  t: TFunction,
  formatters: Formatters,
): string {
  return [formatters.formatDateTime(startAt), t('bookings.guestCount', { count: guestCount }), clientName].join(' · ');
}

function openBooking(navigator: Navigator, { refId }: { refId: string }): void {
  navigator.navigate('Booking', { bookingId: refId });
}

export const bookingNotificationPresenters: NotificationPresenters<BookingNotificationParams> = {
  'bookings.created': {
    icon: CalendarTickIcon,
    tone: 'accent',
    labelKey: 'bookings.newBooking',
    formatText: (params, t, formatters) => ({
      title: t('bookings.newBooking'),
      body: formatSummary(params, t, formatters),
    }),
    openRecord: openBooking,
  },
  'bookings.cancelled': {
    icon: CalendarRemoveIcon,
    tone: 'danger',
    labelKey: 'bookings.notifications.cancelled',
    formatText: (params, t, formatters) => ({
      title: t('bookings.notifications.cancelled'),
      body: formatSummary(params, t, formatters),
    }),
    openRecord: openBooking,
  },
  'bookings.clientArrived': {
    icon: LoginIcon,
    tone: 'success',
    labelKey: 'bookings.notifications.clientArrived',
    formatText: (params, t, formatters) => ({
      title: t('bookings.notifications.clientArrived'),
      body: formatSummary(params, t, formatters),
    }),
    openRecord: openBooking,
  },
  'bookings.handedOver': {
    icon: SwapIcon,
    tone: 'info',
    labelKey: 'bookings.notifications.handedOver',
    formatText: (params, t, formatters) => ({
      title: t('bookings.notifications.handedOverTitle', { name: params.colleagueName }),
      body: formatSummary(params, t, formatters),
    }),
    openRecord: openBooking,
  },
  'bookings.messageReceived': {
    icon: MessageIcon,
    tone: 'accent',
    labelKey: 'bookings.notifications.message',
    formatText: formatMessageNotification,
    openRecord: (navigator, { refId }) => navigator.navigate('BookingConversation', { bookingId: refId }),
  },
  'bookings.clientMessageReceived': {
    icon: MessagesIcon,
    tone: 'accent',
    labelKey: 'bookings.notifications.clientMessage',
    formatText: formatMessageNotification,
    openRecord: (navigator, { refId }) => navigator.navigate('ClientChat', { clientId: refId }),
  },
};
