import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ActionItem } from '../../common/ActionItem';
import { CallActionButton } from '../../common/calls/CallActionButton';
import { formatCallTitle } from '../../common/calls/callText';
import { BellIcon } from '../../components/icons';
import { useSession } from '../../data/session/sessionContexts';
import { useFormatters } from '../../data/useFormatters';
import { useNow } from '../../data/useNow';
import { useOpenCalls } from '../../data/useOpenCalls';
import { useMarkReadWhileFocused } from '../../data/useUnreadNotifications';
import { useUnansweredCalls } from './useUnansweredCalls';

/** A taken call keeps its row, so that Done appears where Take was. */
export function useCallActionItems(): ActionItem[] {
  const { t } = useTranslation();
  const { formatElapsed } = useFormatters();
  const { employee } = useSession();
  const navigation = useNavigation();
  const nowMs = useNow();
  const unansweredCalls = useUnansweredCalls();
  const assignedCalls = (useOpenCalls().data ?? []).filter((call) => call.assigneeId === employee.id);
  // A waiter who takes calls on Home never opens the list, so the badge would only grow.
  useMarkReadWhileFocused(
    ({ type, refId }) => type !== 'calls.handedOver' && assignedCalls.some(({ id }) => id === refId),
  );

  return [...unansweredCalls, ...assignedCalls].map((call) => ({
    id: `call-${call.id}`,
    urgency: 'critical',
    since: call.createdAt,
    icon: BellIcon,
    tone: call.status === 'queued' ? 'danger' : 'info',
    title: formatCallTitle(t, call.tableLabel),
    subtitle: t('calls.waitingFor', { duration: formatElapsed(nowMs - call.createdAt) }),
    onPress: () => navigation.navigate('Calls', { tab: call.status === 'queued' ? 'queue' : 'assigned' }),
    action: <CallActionButton call={call} />,
  }));
}
