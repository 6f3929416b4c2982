import type { Ticket } from '@kezek/domain';
import type { TFunction } from 'i18next';

/** `Called`, `Called ×2` or `Serving`, for a ticket that is at a window. */
export function formatTicketStatus(t: TFunction, { status, callCount }: Ticket): string {
  if (status === 'serving') return t('queue.statuses.serving');
  return callCount > 1 ? `${t('queue.statuses.called')} ×${callCount}` : t('queue.statuses.called');
}
