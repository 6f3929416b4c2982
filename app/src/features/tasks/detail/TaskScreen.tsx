import type { Task } from '@kezek/domain';
import { useIsFocused, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandButton } from '../../../common/CommandButton';
import { QueryFallback } from '../../../common/QueryFallback';
import { Screen, ScrollContent } from '../../../common/Screen';
import { PlayIcon } from '../../../components/icons';
import { useMarkReadWhileFocused } from '../../../data/useUnreadNotifications';
import { SyncErrorState } from '../SyncErrorState';
import { useTask, useTaskMirror } from '../taskQueries';
import { useTaskPolling } from '../useTaskPolling';
import { FinishTaskButton } from './FinishTaskButton';
import { TaskCard } from './TaskCard';
import { TaskComments } from './TaskComments';

export function TaskScreen({ route }: StaticScreenProps<{ taskId: string }>): ReactNode {
  const { t } = useTranslation();
  const { taskId } = route.params;
  const polling = useTaskPolling({ isEnabled: useIsFocused(), taskId });
  const mirror = useTaskMirror(polling);
  const details = useTask(taskId, polling);
  useMarkReadWhileFocused(({ module, refId }) => module === 'tasks' && refId === taskId);

  const summary = mirror.data?.tasks.find(({ externalId }) => externalId === taskId);
  const hasCopy = mirror.data?.syncedAt !== null;

  function renderMainButton({ rights }: Task): ReactNode {
    if (rights.canStart)
      return <CommandButton command="startTask" input={{ taskId }} label={t('tasks.start')} icon={PlayIcon} />;
    return rights.canFinish && <FinishTaskButton taskId={taskId} />;
  }

  return (
    <Screen title={t('tasks.title')} footer={summary && details.data && renderMainButton(details.data)}>
      <ScrollContent>
        {mirror.data && <SyncErrorState mirror={mirror.data} polling={polling} />}
        {!summary && hasCopy && <QueryFallback query={mirror} skeletonShape="cards" />}
        {summary && (
          <>
            <TaskCard task={{ ...details.data, ...summary }} />
            {/* With no details yet, a comment can still be drafted; the service decides when it is sent. */}
            <TaskComments
              task={summary}
              comments={details.data?.comments ?? []}
              canComment={details.data?.rights.canComment ?? true}
            />
            {!details.data && !mirror.data?.errorCode && <QueryFallback query={details} skeletonShape="rows" />}
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
