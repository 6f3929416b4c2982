type VisitPassStatus = 'pending' | 'approved' | 'refused';

export interface VisitEntry {
  in: number;
  out: number | null;
}

export interface VisitPass {
  id: string;
  /** Normalized by `normalizeAccessCode`; unique within the business. */
  code: string;
  visitorName: string;
  visitorPhone: string | null;
  purpose: string | null;
  /** The person or room being visited. */
  hostName: string | null;
  photoId: string | null;
  validFrom: number;
  validTo: number;
  status: VisitPassStatus;
  /** The employee who approved or refused the visit. */
  decidedByName: string | null;
  refusalReason: string | null;
  /** Oldest first. */
  entries: VisitEntry[];
  /** True while the last entry has no exit. Stored, because a query cannot filter on `entries`. */
  isInside: boolean;
  createdAt: number;
}

export interface PassNotificationParams {
  'passes.approvalRequested': { code: string; visitorName: string; validFrom: number };
  'passes.visitExpected': { code: string; visitorName: string; validFrom: number };
  'passes.messageReceived': { title: string; preview: string };
}
