import type { ActionItem } from '../../common/ActionItem';

export const passScreens = { Passes: (): null => null };
export const usePassCaption = (): string | undefined => undefined;
export const usePassActionItems = (): ActionItem[] => [];
export const passNotificationPresenters = {};
