import { CallsScreen } from './CallsScreen';

export { callNotificationPresenters } from './callNotificationPresenters';
export { useCallActionItems } from './useCallActionItems';
export { useCallCaption } from './useCallCaption';
export { useUnansweredCalls } from './useUnansweredCalls';

export const callScreens = { Calls: CallsScreen };
