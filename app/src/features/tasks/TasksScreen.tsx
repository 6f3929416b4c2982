import { groupTasks, type TaskGroup, type TaskSummary } from '@kezek/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList } from '../../common/QueryList';
import { Screen } from '../../common/Screen';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { AddSquareIcon, TaskIcon } from '../../components/icons';
import { SectionTitle } from '../../components/SectionTitle';
import { combineQueries } from '../../data/queries/combineQueries';
import { useMarkReadWhileFocused } from '../../data/useUnreadNotifications';
import { OutboxCard } from './drafts/OutboxCard';
import { useOutboxEntries } from './drafts/useOutboxEntries';
import { SyncErrorState } from './SyncErrorState';
import { useCalendarDate, useTaskMirror } from './taskQueries';
import { TaskRow } from './TaskRow';
import { useTaskCaption } from './useTaskCaption';
import { useTaskPolling } from './useTaskPolling';

/** A task, or without one, the title of its group. */
interface TaskListItem {
  id: string;
  group: TaskGroup;
  task?: TaskSummary;
}

function buildListItems(tasks: TaskSummary[], today: string): TaskListItem[] {
  return groupTasks(tasks, today).flatMap(({ group, tasks: groupedTasks }) => [
    { id: group, group },
    ...groupedTasks.map((task) => ({ id: task.externalId, group, task })),
  ]);
}

export function TasksScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const caption = useTaskCaption();
  const today = useCalendarDate();
  const outboxEntries = useOutboxEntries();
  const polling = useTaskPolling({ isEnabled: useIsFocused() });
  const mirror = useTaskMirror(polling);
  useMarkReadWhileFocused((notification) => notification.module === 'tasks');

  const openNewTask = (): void => navigation.navigate('NewTask');
  const hasCopy = mirror.data?.syncedAt !== null;
  const syncErrorState = mirror.data && <SyncErrorState mirror={mirror.data} polling={polling} />;

  function renderItem({ group, task }: TaskListItem): ReactElement {
    return task ? <TaskRow task={task} group={group} /> : <SectionTitle>{t(`tasks.groups.${group}`)}</SectionTitle>;
  }

  return (
    <Screen
      title={t('modules.tasks')}
      subtitle={caption}
      footer={
        mirror.data?.canCreateTasks && (
          <Button label={t('tasks.newTask.title')} icon={AddSquareIcon} onPress={openNewTask} />
        )
      }
    >
      <QueryList
        query={combineQueries([mirror], ({ tasks }) => buildListItems(tasks, today))}
        renderItem={renderItem}
        getItemType={({ task }) => (task ? 'task' : 'title')}
        header={
          <>
            {hasCopy && syncErrorState}
            {outboxEntries.map((entry) => (
              <OutboxCard
                key={entry.commandId}
                entry={entry}
                onEdit={entry.draft.taskId === null ? openNewTask : undefined}
              />
            ))}
          </>
        }
        emptyState={
          (!hasCopy && syncErrorState) || (
            <EmptyState icon={TaskIcon} title={t('tasks.emptyTitle')} text={t('tasks.emptyText')} />
          )
        }
      />
    </Screen>
  );
}
