import { TaskScreen } from './detail/TaskScreen';
import { NewTaskScreen } from './newTask/NewTaskScreen';
import { TasksScreen } from './TasksScreen';

export { taskNotificationPresenters } from './taskNotificationPresenters';
export { useTaskActionItems } from './useTaskActionItems';
export { useTaskCaption } from './useTaskCaption';
export { useTaskSync } from './useTaskSync';

export const taskScreens = { Tasks: TasksScreen, Task: TaskScreen, NewTask: NewTaskScreen };
