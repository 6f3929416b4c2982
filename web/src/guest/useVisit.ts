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

function createVisit(): Visit {
  return { startedAt: Date.now(), lines: [], guestAllergy: '', comment: '', idempotencyKey: null, orderTokens: [] };
}

function readStoredVisit(): Visit | null {
  const visit = readStoredValue<Visit>(VISIT_STORAGE_KEY);
  return visit && Date.now() - visit.startedAt < VISIT_TTL_MS ? visit : null;
}

export function useVisit(): VisitState {
  const [visit, setVisit] = useState(() => readStoredVisit() ?? createVisit());

  useEffect(() => writeStoredValue(VISIT_STORAGE_KEY, visit), [visit]);

  // Each scan opens a new tab. An older tab must not offer a cart that a newer one has already sent.
  useEffect(() => {
    const reloadVisit = (): void => setVisit((current) => readStoredVisit() ?? current);

    document.addEventListener('visibilitychange', reloadVisit);
    return () => document.removeEventListener('visibilitychange', reloadVisit);
  }, []);

  return [visit, setVisit];
}
