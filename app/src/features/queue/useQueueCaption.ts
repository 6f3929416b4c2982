import { useTranslation } from 'react-i18next';
import { useQueue } from './useQueue';

export function useQueueCaption(): string | undefined {
  const { t } = useTranslation();
  const waitingCount = useQueue().data?.waitingTickets.length;

  if (waitingCount === undefined) return undefined;
  return waitingCount > 0 ? t('queue.waitingCount', { count: waitingCount }) : t('queue.idle');
}
