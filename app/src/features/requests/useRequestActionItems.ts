import { formatRequestTitle, getRequestUrgency } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ActionItem } from '../../common/ActionItem';
import { MessageQuestionIcon } from '../../components/icons';
import { useFormatters } from '../../data/useFormatters';
import { useNow } from '../../data/useNow';
import { useOpenRequests } from './requestQueries';
import { formatDueText } from './requestText';

/** New requests, and the employee's own once they are nearly due. A request is read before it is taken. */
export function useRequestActionItems(): ActionItem[] {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const nowMs = useNow();
  const requests = useOpenRequests().data;
  if (!requests) return [];

  const urgentOwnRequests = requests.assigned.filter(({ dueAt }) => getRequestUrgency(dueAt, nowMs) !== 'normal');

  return [...requests.new, ...urgentOwnRequests].map((request) => {
    const urgency = getRequestUrgency(request.dueAt, nowMs);
    return {
      id: `request-${request.id}`,
      urgency: urgency === 'normal' ? 'normal' : 'high',
      since: request.dueAt ?? request.createdAt,
      icon: MessageQuestionIcon,
      tone: urgency === 'overdue' ? 'danger' : 'info',
      title: formatRequestTitle(request),
      subtitle: formatDueText(t, formatters, request, nowMs),
      onPress: () => navigation.navigate('Request', { requestId: request.id }),
      action: t('common.open'),
    };
  });
}
