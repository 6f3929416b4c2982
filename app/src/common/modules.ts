import type { ModuleName } from '@kezek/domain';
import {
  BellIcon,
  CalendarTickIcon,
  ClipboardIcon,
  ClockIcon,
  DishIcon,
  IdCardIcon,
  MessageQuestionIcon,
  PeopleIcon,
  TaskIcon,
  type Icon,
} from '../components/icons';
import type { Navigator } from './NotificationPresenter';

export const MODULE_ICONS: Record<ModuleName, Icon> = {
  orders: DishIcon,
  calls: BellIcon,
  time: ClockIcon,
  checklists: ClipboardIcon,
  queue: PeopleIcon,
  requests: MessageQuestionIcon,
  bookings: CalendarTickIcon,
  passes: IdCardIcon,
  tasks: TaskIcon,
};

/** The first screen of each module. Time is a tab; the others are pushed above the tabs. */
export const MODULE_ROUTES = {
  orders: 'Orders',
  calls: 'Calls',
  time: 'Time',
  checklists: 'Checklists',
  queue: 'Queue',
  requests: 'Requests',
  bookings: 'Bookings',
  passes: 'Passes',
  tasks: 'Tasks',
} as const;

export function openModule(navigator: Navigator, moduleName: ModuleName): void {
  if (moduleName === 'time') navigator.navigate('Tabs', { screen: 'Time' }, { pop: true });
  else navigator.navigate(MODULE_ROUTES[moduleName]);
}
