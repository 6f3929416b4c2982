import type { ActionItem } from '../../common/ActionItem';

export const orderScreens = { Orders: (): null => null };
export const useOrderCaption = (): string | undefined => undefined;
export const useOrderActionItems = (): ActionItem[] => [];
export const orderNotificationPresenters = {};
export const useUnconfirmedOrders = (): { id: string }[] => [];
