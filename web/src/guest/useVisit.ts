import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { readStoredValue, writeStoredValue } from '../common/storedValues';
import type { CartLine } from './cart';
import { GUEST_CODE } from './guestApi';

const VISIT_STORAGE_KEY = `visit.${GUEST_CODE}`;
const VISIT_TTL_MS = 8 * 60 * 60_000;

/** What the guest's browser keeps for one code, so that it survives a reload or a second scan. */
export interface Visit {
  startedAt: number;
  lines: CartLine[];
  guestAllergy: string;
  comment: string;
  /** Set from sending the cart until the server replies. Meanwhile the cart can be sent again, but not edited. */
  idempotencyKey: string | null;
  /** Newest first. */
  orderTokens: string[];
}

export type VisitState = [visit: Visit, setVisit: Dispatch<SetStateAction<Visit>>];

function loadVisit(): Visit {
  const storedVisit = readStoredValue<Visit>(VISIT_STORAGE_KEY);

  if (storedVisit && Date.now() - storedVisit.startedAt < VISIT_TTL_MS) return storedVisit;
  return { startedAt: Date.now(), lines: [], guestAllergy: '', comment: '', idempotencyKey: null, orderTokens: [] };
}

export function useVisit(): VisitState {
  const [visit, setVisit] = useState(loadVisit);

  useEffect(() => writeStoredValue(VISIT_STORAGE_KEY, visit), [visit]);
  return [visit, setVisit];
}
