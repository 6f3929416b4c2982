import type { TaskNotificationParams } from '@kezek/domain';
import type { NotificationPresenters } from '../../common/NotificationPresenter';
import { TaskIcon } from '../../components/icons';

export const taskNotificationPresenters: NotificationPresenters<TaskNotificationParams> = {
  'tasks.assigned': {
    icon: TaskIcon,
    tone: 'info',
    labelKey: 'tasks.newTask.title',
    formatText: ({ title }, t) => ({ title: t('tasks.assignedToYou'), body: title }),
    openRecord: (navigator, { refId }) => navigator.navigate('Task', { taskId: refId }),
  },
};
