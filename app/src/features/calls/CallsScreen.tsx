import type { Call } from '@kezek/domain';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HandoverSheet } from '../../common/HandoverSheet';
import { QueryList } from '../../common/QueryList';
import { Screen } from '../../common/Screen';
import { ActionSheet } from '../../components/ActionSheet';
import { EmptyState } from '../../components/EmptyState';
import { BellIcon, SwapIcon, UndoIcon } from '../../components/icons';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useCommand } from '../../data/commands/useCommand';
import { useOfflineReason } from '../../data/connectivity/ConnectivityProvider';
import { combineQueries } from '../../data/queries/combineQueries';
import { useSession } from '../../data/session/sessionContexts';
import { useOpenCalls } from '../../data/useOpenCalls';
import { useMarkReadWhileFocused } from '../../data/useUnreadNotifications';
import { CallCard } from './CallCard';
import { formatCaller } from '../../common/calls/callText';
import { useCallCaption } from './useCallCaption';

type CallsTab = 'assigned' | 'queue';

export function CallsScreen({ route }: StaticScreenProps<{ tab?: CallsTab } | undefined>): ReactNode {
  const { t } = useTranslation();
  const { employee } = useSession();
  const navigation = useNavigation();
  const caption = useCallCaption();
  const offlineReason = useOfflineReason();
  const returnCall = useCommand('returnCall');
  const [menuCall, setMenuCall] = useState<Call | null>(null);
  const [handoverCall, setHandoverCall] = useState<Call | null>(null);
  useMarkReadWhileFocused((notification) => notification.module === 'calls');

  const tab = route.params?.tab ?? 'queue';
  const openCalls = useOpenCalls();
  const calls = openCalls.data ?? [];
  const assignedCalls = calls.filter((call) => call.assigneeId === employee.id);
  const queuedCalls = calls.filter((call) => call.status === 'queued');
  const colleagueCalls = calls.filter((call) => call.status === 'taken' && call.assigneeId !== employee.id);

  return (
    <Screen
      title={t('modules.calls')}
      subtitle={caption}
      toolbar={
        <SegmentedControl<CallsTab>
          options={[
            { value: 'assigned', label: t('common.mine'), count: assignedCalls.length },
            { value: 'queue', label: t('calls.queueTab'), count: queuedCalls.length },
          ]}
          value={tab}
          onChange={(value) => navigation.navigate('Calls', { tab: value })}
        />
      }
    >
      <QueryList
        query={combineQueries([openCalls], () =>
          tab === 'queue' ? [...queuedCalls, ...colleagueCalls] : assignedCalls,
        )}
        skeletonShape="cards"
        renderItem={(call) => <CallCard call={call} onMorePress={setMenuCall} />}
        emptyState={
          <EmptyState
            icon={BellIcon}
            title={t(tab === 'queue' ? 'calls.emptyQueueTitle' : 'calls.emptyOwnTitle')}
            text={t(tab === 'queue' ? 'calls.emptyQueueText' : 'calls.emptyOwnText')}
          />
        }
      />
      {menuCall && (
        <ActionSheet
          title={formatCaller(t, menuCall.tableLabel)}
          onClose={() => setMenuCall(null)}
          actions={[
            {
              icon: SwapIcon,
              label: t('common.handover.action'),
              disabledReason: offlineReason,
              onPress: () => setHandoverCall(menuCall),
            },
            {
              icon: UndoIcon,
              label: t('calls.returnToQueue'),
              disabledReason: offlineReason,
              onPress: () => returnCall.execute({ callId: menuCall.id }),
            },
          ]}
        />
      )}
      {handoverCall && (
        <HandoverSheet
          title={formatCaller(t, handoverCall.tableLabel)}
          permission="calls.answer"
          assigneeId={handoverCall.assigneeId}
          command="handOverCall"
          buildInput={(colleagueId) => ({ callId: handoverCall.id, colleagueId })}
          onClose={() => setHandoverCall(null)}
        />
      )}
    </Screen>
  );
}
