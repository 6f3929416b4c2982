import { SiteAnalyticsScreen } from './analytics/SiteAnalyticsScreen';
import { SiteRunsScreen } from './analytics/SiteRunsScreen';
import { ChecklistFillScreen } from './fill/ChecklistFillScreen';
import { TodayScreen } from './today/TodayScreen';

export { useChecklistActionItems } from './useChecklistActionItems';
export { useChecklistCaption } from './useChecklistCaption';
export { useChecklistReplay } from './useChecklistReplay';

export const checklistScreens = {
  Checklists: TodayScreen,
  ChecklistFill: ChecklistFillScreen,
  SiteAnalytics: SiteAnalyticsScreen,
  SiteRuns: SiteRunsScreen,
};
