import type { ActionItem } from '../../common/ActionItem';

export const queueScreens = { Queue: (): null => null };
export const useQueueCaption = (): string | undefined => undefined;
export const useQueueActionItems = (): ActionItem[] => [];
export const queueNotificationPresenters = {};
