import type { ActionItem } from '../../common/ActionItem';

export const bookingScreens = { Bookings: (): null => null };
export const useBookingCaption = (): string | undefined => undefined;
export const useBookingActionItems = (): ActionItem[] => [];
export const bookingNotificationPresenters = {};
