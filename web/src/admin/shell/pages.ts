import type { AdminCollectionName } from '@kezek/domain';
import type { ParseKeys } from 'i18next';
import {
  Calendar,
  Category,
  Clock,
  Home,
  MessageQuestion,
  People,
  Profile2User,
  Reserve,
  ScanBarcode,
  Setting2,
  type Icon,
} from 'iconsax-reactjs';
import type { ComponentType } from 'react';
import { CheckPointsPage } from '../pages/checkPoints/CheckPointsPage';
import { EmployeesPage } from '../pages/employees/EmployeesPage';
import { MenuPage } from '../pages/menu/MenuPage';
import { OverviewPage } from '../pages/overview/OverviewPage';
import { QueuePage } from '../pages/queue/QueuePage';
import { RequestTypesPage } from '../pages/requestTypes/RequestTypesPage';
import { SettingsPage } from '../pages/settings/SettingsPage';
import { ShiftsPage } from '../pages/shifts/ShiftsPage';
import { TablesPage } from '../pages/tables/TablesPage';
import { TimesheetPage } from '../pages/timesheet/TimesheetPage';

interface ConsolePage {
  path: string;
  titleKey: ParseKeys;
  icon: Icon;
  Component: ComponentType;
  /** The page is shown only while this collection's module is enabled. */
  collectionName?: AdminCollectionName;
}

export const PAGES: ConsolePage[] = [
  { path: '/', titleKey: 'overview.title', icon: Home, Component: OverviewPage },
  { path: '/employees', titleKey: 'employees.title', icon: Profile2User, Component: EmployeesPage },
  { path: '/shifts', titleKey: 'shifts.title', icon: Calendar, Component: ShiftsPage, collectionName: 'shifts' },
  { path: '/timesheet', titleKey: 'timesheet.title', icon: Clock, Component: TimesheetPage, collectionName: 'shifts' },
  { path: '/menu', titleKey: 'dishes.menu', icon: Reserve, Component: MenuPage, collectionName: 'dishes' },
  { path: '/tables', titleKey: 'tables.title', icon: Category, Component: TablesPage, collectionName: 'tables' },
  {
    path: '/check-points',
    titleKey: 'checkPoints.title',
    icon: ScanBarcode,
    Component: CheckPointsPage,
    collectionName: 'checkPoints',
  },
  { path: '/queue', titleKey: 'modules.queue', icon: People, Component: QueuePage, collectionName: 'windows' },
  {
    path: '/request-types',
    titleKey: 'modules.requests',
    icon: MessageQuestion,
    Component: RequestTypesPage,
    collectionName: 'requestTypes',
  },
  { path: '/settings', titleKey: 'settings.title', icon: Setting2, Component: SettingsPage },
];
