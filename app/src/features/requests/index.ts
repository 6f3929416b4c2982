import { NewRequestScreen } from './NewRequestScreen';
import { RequestConversationScreen } from './RequestConversationScreen';
import { RequestScreen } from './RequestScreen';
import { RequestsScreen } from './RequestsScreen';

export { requestNotificationPresenters } from './requestNotificationPresenters';
export { useRequestActionItems } from './useRequestActionItems';
export { useRequestCaption } from './useRequestCaption';

export const requestScreens = {
  Requests: RequestsScreen,
  Request: RequestScreen,
  NewRequest: NewRequestScreen,
  RequestConversation: RequestConversationScreen,
};
