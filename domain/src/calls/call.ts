export type CallStatus = 'queued' | 'taken' | 'done';

export const OPEN_CALL_STATUSES: CallStatus[] = ['queued', 'taken'];

/** After this long in the queue, a call or an unconfirmed QR order is every waiter's concern. */
export const ESCALATION_DELAY_MS = 60_000;

export interface Call {
  id: string;
  /** Null for a call made from the business's own page. */
  tableId: string | null;
  tableLabel: string | null;
  /** The table's waiter, who is asked first. Null once the call is returned to the queue. */
  waiterId: string | null;
  status: CallStatus;
  assigneeId: string | null;
  createdAt: number;
  takenAt: number | null;
  doneAt: number | null;
}

export interface CallNotificationParams {
  'calls.created': { tableLabel: string | null };
  'calls.returned': { tableLabel: string | null; colleagueName: string };
  'calls.handedOver': { tableLabel: string | null; colleagueName: string };
}
