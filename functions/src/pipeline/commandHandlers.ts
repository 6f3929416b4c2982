import { adminHandlers } from '../admin';
import { bookingHandlers } from '../bookings';
import { callHandlers } from '../calls';
import { checklistHandlers } from '../checklists';
import { siteHandlers } from '../checklists/sites';
import { conversationHandlers } from '../conversations';
import { orderHandlers } from '../orders';
import { deliveryHandlers } from '../orders/deliveries';
import { kitchenHandlers } from '../orders/kitchen';
import { passHandlers } from '../passes';
import { queueHandlers } from '../queue';
import { requestHandlers } from '../requests';
import { timeHandlers } from '../time';

export const commandHandlers = {
  ...adminHandlers,
  ...bookingHandlers,
  ...callHandlers,
  ...checklistHandlers,
  ...conversationHandlers,
  ...deliveryHandlers,
  ...kitchenHandlers,
  ...orderHandlers,
  ...passHandlers,
  ...queueHandlers,
  ...requestHandlers,
  ...siteHandlers,
  ...timeHandlers,
};
