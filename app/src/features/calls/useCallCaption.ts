import { useTranslation } from 'react-i18next';
import { useSession } from '../../data/session/sessionContexts';
import { useOpenCalls } from '../../data/useOpenCalls';

export function useCallCaption(): string | undefined {
  const { t } = useTranslation();
  const { employee } = useSession();
  const calls = useOpenCalls().data;
  if (!calls) return undefined;

  const queuedCount = calls.filter((call) => call.status === 'queued').length;
  const assignedCount = calls.filter((call) => call.assigneeId === employee.id).length;

  if (queuedCount > 0) return t('calls.waitingCount', { count: queuedCount });
  return assignedCount > 0 ? t('calls.assignedCount', { count: assignedCount }) : t('calls.idle');
}
