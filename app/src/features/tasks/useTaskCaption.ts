import { groupTasks } from '@kezek/domain';
import { useTranslation } from 'react-i18next';
import { useCalendarDate, useTaskMirror } from './taskQueries';

export function useTaskCaption(): string | undefined {
  const { t } = useTranslation();
  const today = useCalendarDate();
  const mirror = useTaskMirror().data;

  if (!mirror) return undefined;
  if (mirror.syncedAt === null)
    return t(
      mirror.errorCode === 'task_service_unavailable' ? 'tasks.captions.unavailable' : 'tasks.captions.noAccess',
    );

  const unfinishedTasks = mirror.tasks.filter(({ status }) => status !== 'finished');
  const [firstSection] = groupTasks(unfinishedTasks, today);

  if (!firstSection) return t('tasks.captions.none');
  if (firstSection.group === 'overdue' || firstSection.group === 'today') {
    return t(`tasks.captions.${firstSection.group}`, { count: firstSection.tasks.length });
  }
  return t('tasks.captions.open', { count: unfinishedTasks.length });
}
