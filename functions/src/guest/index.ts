import type { GuestRoute } from '../http/routes';

export const guestPageRoutes: GuestRoute[] = [];
