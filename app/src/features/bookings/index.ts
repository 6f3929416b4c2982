import { BookingConversationScreen } from './BookingConversationScreen';
import { BookingPassScreen } from './BookingPassScreen';
import { BookingScannerScreen } from './BookingScannerScreen';
import { BookingScreen } from './BookingScreen';
import { BookingsScreen } from './BookingsScreen';
import { ClientChatScreen } from './ClientChatScreen';
import { NewBookingScreen } from './NewBookingScreen';

export { bookingNotificationPresenters } from './bookingNotificationPresenters';
export { useBookingActionItems } from './useBookingActionItems';
export { useBookingCaption } from './useBookingCaption';

export const bookingScreens = {
  Bookings: BookingsScreen,
  Booking: BookingScreen,
  NewBooking: NewBookingScreen,
  BookingScanner: BookingScannerScreen,
  BookingPass: BookingPassScreen,
  BookingConversation: BookingConversationScreen,
  ClientChat: ClientChatScreen,
};
