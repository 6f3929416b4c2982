import { useTranslation } from 'react-i18next';
import { useOpenRequests } from './requestQueries';

export function useRequestCaption(): string | undefined {
  const { t } = useTranslation();
  const requests = useOpenRequests().data;
  if (!requests) return undefined;

  if (requests.new.length > 0) return t('requests.newCount', { count: requests.new.length });
  if (requests.assigned.length > 0) return t('requests.assignedCount', { count: requests.assigned.length });
  return t('requests.idle');
}
