import { groupTasks } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ActionItem } from '../../common/ActionItem';
import { TaskIcon } from '../../components/icons';
import { GROUP_APPEARANCES } from './taskAppearance';
import { useCalendarDate, useTaskMirror } from './taskQueries';

/** A backlog of overdue tasks must not push other modules' items off Home. */
const MAX_ITEM_COUNT = 2;

export function useTaskActionItems(): ActionItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sections = groupTasks(useTaskMirror().data?.tasks ?? [], useCalendarDate());

  return sections
    .filter(({ group }) => group === 'overdue' || group === 'today')
    .flatMap(({ group, tasks }) => tasks.map((task) => ({ group, task })))
    .slice(0, MAX_ITEM_COUNT)
    .map(({ group, task }) => ({
      id: `task-${task.externalId}`,
      urgency: group === 'overdue' ? 'high' : 'normal',
      since: task.dueAt ?? 0,
      icon: TaskIcon,
      tone: GROUP_APPEARANCES[group].tone,
      title: task.title,
      subtitle: [t(`tasks.groups.${group}`), task.place].filter(Boolean).join(' · '),
      onPress: () => navigation.navigate('Task', { taskId: task.externalId }),
      action: t('common.open'),
    }));
}
