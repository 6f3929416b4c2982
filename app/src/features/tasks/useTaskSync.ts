import { MINUTE_MS } from '@kezek/domain';
import { useOutboxReplay } from './drafts/useOutboxReplay';
import { useTaskPolling } from './useTaskPolling';

const BACKGROUND_POLL_INTERVAL_MS = 3 * MINUTE_MS;

/** Runs on every screen, so that new assignments alert and queued drafts are sent. */
export function useTaskSync(): void {
  useTaskPolling({ intervalMs: BACKGROUND_POLL_INTERVAL_MS });
  useOutboxReplay();
}
