import type { ActionItem } from '../../common/ActionItem';

export const requestScreens = { Requests: (): null => null };
export const useRequestCaption = (): string | undefined => undefined;
export const useRequestActionItems = (): ActionItem[] => [];
export const requestNotificationPresenters = {};
