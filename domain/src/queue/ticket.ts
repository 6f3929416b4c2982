export type TicketStatus = 'waiting' | 'called' | 'serving' | 'done' | 'cancelled';

/** A window has at most one ticket with one of these statuses. */
export const CURRENT_TICKET_STATUSES: TicketStatus[] = ['called', 'serving'];
export const OPEN_TICKET_STATUSES: TicketStatus[] = ['waiting', ...CURRENT_TICKET_STATUSES];

export const MAX_WAITING_TICKET_COUNT = 300;

/** What a guest queues for. */
export interface QueueService {
  id: string;
  name: string;
  isArchived: boolean;
}

export interface ServiceWindow {
  id: string;
  /** Shown as it is: "Window 1", "Front desk". */
  label: string;
  serviceIds: string[];
  operatorId: string | null;
  isArchived: boolean;
}

export interface Ticket {
  id: string;
  /** Restarts at "001" each business day, and never changes. */
  number: string;
  phone: string;
  serviceId: string;
  serviceName: string;
  /** A sort key: the lowest is called first. */
  position: number;
  status: TicketStatus;
  /** True for a ticket that was cancelled because its guest did not come when called. */
  isNoShow: boolean;
  windowId: string | null;
  windowLabel: string | null;
  /** The operator who called the ticket; while it is waiting, the one that it was handed over to. */
  assigneeId: string | null;
  callCount: number;
  createdAt: number;
  /** The instant of the latest call. */
  calledAt: number | null;
  startedAt: number | null;
  closedAt: number | null;
}

/** The state of a new or a handed-over ticket. */
export const WAITING_TICKET_STATE = {
  status: 'waiting',
  isNoShow: false,
  windowId: null,
  windowLabel: null,
  callCount: 0,
  calledAt: null,
  startedAt: null,
  closedAt: null,
} satisfies Partial<Ticket>;

export type QueueErrorCode =
  'window_not_selected' | 'window_busy' | 'queue_empty' | 'queue_full' | 'service_not_offered';

export interface QueueNotificationParams {
  'queue.ticketCreated': { number: string; serviceName: string };
  'queue.ticketHandedOver': { number: string; colleagueName: string };
  'queue.windowTakenOver': { windowLabel: string; colleagueName: string };
}
