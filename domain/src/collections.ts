import type { Booking } from './bookings';
import type { Call } from './calls';
import type { ChecklistRun, ChecklistSummary } from './checklists';
import type { Checklist, ChecklistTemplate, Site } from './checklists/sites';
import type { Message, Thread } from './conversations';
import {
  hasAnyPermission,
  type Employee,
  type Permission,
  type Preferences,
  type Principal,
  type StaffProfile,
} from './core';
import type { StaffNotification } from './notifications';
import type { Bill, Category, Dish, Order, Station, Table } from './orders';
import type { SalesSummary } from './orders/analytics';
import type { Delivery } from './orders/deliveries';
import type { VisitPass } from './passes';
import type { QueueService, ServiceWindow, Ticket } from './queue';
import type { RequestType, ServiceRequest } from './requests';
import type { Task, TaskMirror } from './tasks';
import type { CheckPoint, Shift, TimeMark } from './time';

/** The collections under `businesses/{businessId}` that clients can read, with their document types. */
export interface CollectionTypes {
  employees: Employee;
  staffProfiles: StaffProfile;
  preferences: Preferences;
  notifications: StaffNotification;
  tables: Table;
  stations: Station;
  categories: Category;
  dishes: Dish;
  orders: Order;
  deliveries: Delivery;
  bills: Bill;
  salesSummaries: SalesSummary;
  calls: Call;
  shifts: Shift;
  timeMarks: TimeMark;
  checkPoints: CheckPoint;
  sites: Site;
  checklistTemplates: ChecklistTemplate;
  checklistSummaries: ChecklistSummary;
  checklists: Checklist;
  checklistRuns: ChecklistRun;
  queueServices: QueueService;
  windows: ServiceWindow;
  tickets: Ticket;
  requestTypes: RequestType;
  requests: ServiceRequest;
  bookings: Booking;
  visitPasses: VisitPass;
  threads: Thread;
  messages: Message;
  taskMirrors: TaskMirror;
  tasks: Task;
}

export type CollectionName = keyof CollectionTypes;

interface CollectionReaders {
  /** Permissions that grant every document. */
  all?: Permission[];
  /** Permissions that grant a subset: one's own documents, unclaimed deliveries, or one module's threads. */
  subset?: Permission[];
}

/** Mirrored by firestore.rules. */
export const COLLECTION_READERS: Record<CollectionName, CollectionReaders> = {
  employees: { all: ['business.administer'], subset: ['account.use'] },
  staffProfiles: { all: ['account.use'] },
  preferences: { subset: ['account.use'] },
  notifications: { subset: ['account.use'] },
  tables: { all: ['orders.serve', 'calls.answer'] },
  stations: { all: ['orders.serve', 'orders.cook'] },
  categories: { all: ['orders.serve', 'orders.cook'] },
  dishes: { all: ['orders.serve', 'orders.cook'] },
  orders: { all: ['orders.serve', 'orders.cook'], subset: ['orders.deliver'] },
  deliveries: { all: ['orders.manage'], subset: ['orders.deliver'] },
  bills: { all: ['orders.serve'] },
  salesSummaries: { all: ['orders.manage'] },
  calls: { all: ['calls.answer'] },
  shifts: { all: ['time.manage'], subset: ['time.mark'] },
  timeMarks: { all: ['time.manage'], subset: ['time.mark'] },
  checkPoints: { all: ['time.manage'] },
  sites: { all: ['sites.view'] },
  checklistTemplates: { all: ['checklists.manage'] },
  checklistSummaries: { all: ['checklists.manage'] },
  checklists: { all: ['checklists.fill'] },
  checklistRuns: { all: ['checklists.fill'] },
  queueServices: { all: ['queue.serve', 'queue.configure'] },
  windows: { all: ['queue.serve', 'queue.configure'] },
  tickets: { all: ['queue.serve'] },
  requestTypes: { all: ['requests.handle'] },
  requests: { all: ['requests.handle'] },
  bookings: { all: ['bookings.handle'] },
  visitPasses: { all: ['passes.check'] },
  threads: { subset: ['requests.handle', 'bookings.handle', 'passes.check'] },
  messages: { subset: ['requests.handle', 'bookings.handle', 'passes.check'] },
  taskMirrors: { subset: ['tasks.work'] },
  tasks: { subset: ['tasks.work'] },
};

export function canReadCollection(principal: Principal, collectionName: CollectionName): boolean {
  const { all = [], subset = [] } = COLLECTION_READERS[collectionName];
  return hasAnyPermission(principal, [...all, ...subset]);
}
