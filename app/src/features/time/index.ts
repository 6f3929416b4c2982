import type { ActionItem } from '../../common/ActionItem';

export const timeScreens = { TeamTime: (): null => null };
export const useTimeCaption = (): string | undefined => undefined;
export const useTimeActionItems = (): ActionItem[] => [];
export const timeNotificationPresenters = {};
export const TimeScreen = (): null => null;
export const ShiftCard = (): null => null;
export const useShiftEffects = (): void => undefined;
