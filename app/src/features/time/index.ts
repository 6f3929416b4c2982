import { PointScannerScreen } from './PointScannerScreen';
import { TeamTimeScreen } from './TeamTimeScreen';
import { WorkDayScreen } from './WorkDayScreen';

export { ShiftCard } from './ShiftCard';
export { TimeMarkRow } from './TimeMarkRow';
export { timeNotificationPresenters } from './timeNotificationPresenters';
export { TimeScreen } from './TimeScreen';
export { getTimeMarkSearchText } from './timeText';
export { useShiftEffects } from './useShiftEffects';
export { useTimeActionItems } from './useTimeActionItems';
export { useTimeCaption } from './useTimeCaption';

export const timeScreens = { TeamTime: TeamTimeScreen, WorkDay: WorkDayScreen, PointScanner: PointScannerScreen };
