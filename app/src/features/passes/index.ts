import { PassCheckScreen } from './PassCheckScreen';
import { PassesScreen } from './PassesScreen';
import { PassScannerScreen } from './PassScannerScreen';
import { VisitConversationScreen } from './VisitConversationScreen';
import { WalkInPassScreen } from './WalkInPassScreen';

export { passNotificationPresenters } from './passNotificationPresenters';
export { usePassActionItems } from './usePassActionItems';
export { usePassCaption } from './usePassCaption';

export const passScreens = {
  Passes: PassesScreen,
  PassScanner: PassScannerScreen,
  PassCheck: PassCheckScreen,
  WalkInPass: WalkInPassScreen,
  VisitConversation: VisitConversationScreen,
};
