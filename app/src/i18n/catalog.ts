import { alertMessages } from './messages/alerts';
import { analyticsMessages } from './messages/analytics';
import { bookingErrorMessages, bookingMessages } from './messages/bookings';
import { callMessages } from './messages/calls';
import { checklistErrorMessages, checklistMessages } from './messages/checklists';
import { commonMessages, coreErrorMessages, moduleMessages, roleMessages, validationMessages } from './messages/common';
import { conversationMessages } from './messages/conversations';
import { deliveryErrorMessages, deliveryMessages } from './messages/deliveries';
import { locationMessages, scannerMessages } from './messages/device';
import { kitchenErrorMessages, kitchenMessages } from './messages/kitchen';
import { orderErrorMessages, orderMessages } from './messages/orders';
import { passErrorMessages, passMessages } from './messages/passes';
import { photoErrorMessages, photoMessages } from './messages/photos';
import { queueErrorMessages, queueMessages } from './messages/queue';
import { requestErrorMessages, requestMessages } from './messages/requests';
import { authMessages, homeMessages, settingsMessages } from './messages/shell';
import { siteErrorMessages, siteMessages } from './messages/sites';
import { taskErrorMessages, taskMessages } from './messages/tasks';
import { timeErrorMessages, timeMessages } from './messages/time';

export const catalog = {
  common: commonMessages,
  modules: moduleMessages,
  roles: roleMessages,
  validation: validationMessages,
  auth: authMessages,
  home: homeMessages,
  settings: settingsMessages,
  location: locationMessages,
  scanner: scannerMessages,
  calls: callMessages,
  alerts: alertMessages,
  orders: orderMessages,
  kitchen: kitchenMessages,
  deliveries: deliveryMessages,
  analytics: analyticsMessages,
  time: timeMessages,
  sites: siteMessages,
  checklists: checklistMessages,
  photos: photoMessages,
  conversations: conversationMessages,
  requests: requestMessages,
  bookings: bookingMessages,
  passes: passMessages,
  queue: queueMessages,
  tasks: taskMessages,
  errors: {
    ...coreErrorMessages,
    ...orderErrorMessages,
    ...kitchenErrorMessages,
    ...deliveryErrorMessages,
    ...timeErrorMessages,
    ...siteErrorMessages,
    ...checklistErrorMessages,
    ...photoErrorMessages,
    ...requestErrorMessages,
    ...bookingErrorMessages,
    ...passErrorMessages,
    ...queueErrorMessages,
    ...taskErrorMessages,
  },
};
