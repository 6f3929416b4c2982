import { getTaskGroup, type Task, type TaskSummary } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { DetailList } from '../../../components/DetailList';
import { layoutStyles } from '../../../components/layoutStyles';
import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../data/useFormatters';
import { GROUP_APPEARANCES, STATUS_APPEARANCES } from '../taskAppearance';
import { useCalendarDate } from '../taskQueries';
import { AssignTaskButton } from './AssignTaskButton';
import { FinishTaskButton } from './FinishTaskButton';
import { TaskContentView } from './TaskContentView';

/** Until a task's details have loaded, it has only the fields of its list row. */
export function TaskCard({ task }: { task: TaskSummary & Partial<Task> }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const isOverdue = getTaskGroup(task, useCalendarDate()) === 'overdue';
  const { externalId, status, description, rights } = task;
  // Otherwise Finish is the screen's main button.
  const hasFinishButton = rights?.canStart && rights.canFinish;

  return (
    <Card>
      <View style={layoutStyles.wrappingRow}>
        <StatusChip label={t(`tasks.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />
        {isOverdue && <StatusChip label={t('tasks.groups.overdue')} {...GROUP_APPEARANCES.overdue} />}
      </View>
      <Text role="heading" variant="headingLarge">
        {task.title}
      </Text>
      {description && <TaskContentView content={description} />}
      <DetailList
        details={[
          {
            label: t('tasks.fields.dueDate'),
            value: task.dueDate === null ? t('tasks.groups.undated') : formatDay(task.dueDate),
          },
          { label: t('tasks.fields.priority'), value: t(`tasks.priorities.${task.priority}`) },
          { label: t('tasks.fields.place'), value: task.place },
          { label: t('tasks.fields.author'), value: task.authorName ?? null },
        ]}
      />
      {(rights?.canAssign || hasFinishButton) && (
        <View style={layoutStyles.wrappingRow}>
          {rights.canAssign && <AssignTaskButton taskId={externalId} />}
          {hasFinishButton && (
            <FinishTaskButton taskId={externalId} variant="secondary" size="compact" style={layoutStyles.grow} />
          )}
        </View>
      )}
    </Card>
  );
}
