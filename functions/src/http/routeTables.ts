import { bookingRoutes } from '../bookings';
import { callGuestRoutes } from '../calls';
import { conversationRoutes } from '../conversations';
import { guestPageRoutes } from '../guest';
import { orderGuestRoutes } from '../orders';
import { deliveryRoutes } from '../orders/deliveries';
import { passRoutes } from '../passes';
import { queueRoutes } from '../queue';
import { requestRoutes } from '../requests';
import type { GuestRoute, PlatformRoute } from './routes';

export const guestRoutes: GuestRoute[] = [...callGuestRoutes, ...guestPageRoutes, ...orderGuestRoutes];

export const platformRoutes: PlatformRoute[] = [
  ...bookingRoutes,
  ...conversationRoutes,
  ...deliveryRoutes,
  ...passRoutes,
  ...queueRoutes,
  ...requestRoutes,
];
