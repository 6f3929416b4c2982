import type { ActionItem } from '../../common/ActionItem';

export const taskScreens = { Tasks: (): null => null };
export const useTaskCaption = (): string | undefined => undefined;
export const useTaskActionItems = (): ActionItem[] => [];
export const taskNotificationPresenters = {};
export const useTaskSync = (): void => undefined;
