import type { ActionItem } from '../../common/ActionItem';

export const checklistScreens = { Checklists: (): null => null };
export const useChecklistCaption = (): string | undefined => undefined;
export const useChecklistActionItems = (): ActionItem[] => [];
export const useChecklistReplay = (): void => undefined;
