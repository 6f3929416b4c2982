import type { MessageNotificationParams } from '../conversations';
import { MINUTE_MS } from '../core';
import type { RequestField } from './requestType';

export type RequestStatus = 'new' | 'taken' | 'done';

export const OPEN_REQUEST_STATUSES: RequestStatus[] = ['new', 'taken'];

const DUE_SOON_MS = 15 * MINUTE_MS;

export type RequestFieldValue = string | number | boolean;

/** An answered field, with its label as it was when the request was made. */
export interface RequestDetail extends Pick<RequestField, 'key' | 'label' | 'kind'> {
  value: RequestFieldValue;
}

export interface ServiceRequest {
  id: string;
  typeId: string;
  typeName: string;
  description: string;
  /** Where the work is needed, such as a room. */
  location: string | null;
  details: RequestDetail[];
  photoIds: string[];
  contactName: string | null;
  contactPhone: string | null;
  contactEmail: string | null;
  status: RequestStatus;
  assigneeId: string | null;
  assigneeName: string | null;
  resolution: string | null;
  createdAt: number;
  dueAt: number | null;
  doneAt: number | null;
}

export type RequestErrorCode = 'request_type_archived' | 'due_time_passed';

type RequestSummary = Pick<ServiceRequest, 'typeName' | 'location'>;

export interface RequestNotificationParams {
  'requests.created': RequestSummary & { preview: string };
  'requests.handedOver': RequestSummary & { colleagueName: string };
  'requests.messageReceived': MessageNotificationParams;
}

/** `Room 204 · Housekeeping` */
export function formatRequestTitle({ location, typeName }: RequestSummary): string {
  return location ? `${location} · ${typeName}` : typeName;
}

export function getRequestUrgency(dueAt: number | null, nowMs: number): 'overdue' | 'due_soon' | 'normal' {
  if (dueAt === null || dueAt - nowMs > DUE_SOON_MS) return 'normal';
  return dueAt < nowMs ? 'overdue' : 'due_soon';
}

/** The earliest due time first, then requests with none; equals by age. */
export function sortRequestsByUrgency(requests: readonly ServiceRequest[]): ServiceRequest[] {
  const getDueAt = ({ dueAt }: ServiceRequest): number => dueAt ?? Number.MAX_SAFE_INTEGER;
  return [...requests].sort(
    (first, second) => getDueAt(first) - getDueAt(second) || first.createdAt - second.createdAt,
  );
}
