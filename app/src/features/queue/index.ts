import { QueueScreen } from './QueueScreen';

export { queueNotificationPresenters } from './queueNotificationPresenters';
export { useQueueActionItems } from './useQueueActionItems';
export { useQueueCaption } from './useQueueCaption';

export const queueScreens = { Queue: QueueScreen };
