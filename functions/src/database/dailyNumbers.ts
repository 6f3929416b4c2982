import { DAY_MS, getBusinessDate } from '@kezek/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { BusinessContext } from '../pipeline/context';
import { getOptionalDocument } from './documents';

const COUNTER_TTL_MS = 7 * DAY_MS;

type SequenceName = 'orders' | 'tickets';

function getCounterId(context: BusinessContext, sequenceName: SequenceName): string {
  return `${sequenceName}_${getBusinessDate(context.nowMs, context.business)}`;
}

/** A transaction must read before it writes, so the number is reserved separately, by `saveDailyNumber`. */
export async function getNextDailyNumber(context: BusinessContext, sequenceName: SequenceName): Promise<number> {
  const counterRef = context.collections.counters.doc(getCounterId(context, sequenceName));
  const counter = await getOptionalDocument(context.transaction, counterRef);
  return (counter?.lastNumber ?? 0) + 1;
}

export function saveDailyNumber(context: BusinessContext, sequenceName: SequenceName, lastNumber: number): void {
  const counterRef = context.collections.counters.doc(getCounterId(context, sequenceName));
  context.transaction.set(counterRef, { lastNumber, expiresAt: Timestamp.fromMillis(context.nowMs + COUNTER_TTL_MS) });
}
