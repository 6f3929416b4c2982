import { getRequestUrgency, type ServiceRequest } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TimerIcon, WarningIcon } from '../../components/icons';
import { StatusChip } from '../../components/StatusChip';
import { useFormatters } from '../../data/useFormatters';
import { useNow } from '../../data/useNow';
import { formatDueText } from './requestText';

const URGENCY_STYLES = {
  overdue: { tone: 'danger', icon: WarningIcon },
  due_soon: { tone: 'warning', icon: TimerIcon },
  normal: { tone: 'neutral' },
} as const;

/** The time left, or when the request was finished. It has its own timer, so the row around it does not re-render. */
export function DueChip({ request }: { request: ServiceRequest }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const nowMs = useNow();

  if (request.doneAt !== null) {
    return <StatusChip label={formatters.formatDateTime(request.doneAt)} />;
  }
  return (
    <StatusChip
      label={formatDueText(t, formatters, request, nowMs)}
      {...URGENCY_STYLES[getRequestUrgency(request.dueAt, nowMs)]}
    />
  );
}
