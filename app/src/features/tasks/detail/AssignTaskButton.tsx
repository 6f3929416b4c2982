import type { TaskAssignee } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ProfileAddIcon } from '../../../components/icons';
import { layoutStyles } from '../../../components/layoutStyles';
import { useCommand } from '../../../data/commands/useCommand';
import { useOfflineReason } from '../../../data/connectivity/ConnectivityProvider';
import { useSession } from '../../../data/session/sessionContexts';
import { showToast } from '../../../services/showToast';
import { AssigneeSheet } from '../AssigneeSheet';

export function AssignTaskButton({ taskId }: { taskId: string }): ReactNode {
  const { t } = useTranslation();
  const { employee } = useSession();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const assignTask = useCommand('assignTask');
  const [isOpen, setIsOpen] = useState(false);

  function handleAssigned({ name }: TaskAssignee): void {
    showToast({ kind: 'success', message: t('tasks.assigned', { name }) });
    setIsOpen(false);
    // The task has left this employee's list.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <Button
        label={t('tasks.assign')}
        icon={ProfileAddIcon}
        variant="secondary"
        size="compact"
        style={layoutStyles.grow}
        disabledReason={offlineReason}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AssigneeSheet
          excludedId={employee.id}
          disabledReason={offlineReason}
          isPendingFor={({ id }) => assignTask.isPendingFor({ taskId, assigneeId: id })}
          onSelect={(assignee) =>
            assignTask.execute({ taskId, assigneeId: assignee.id }, { onSuccess: () => handleAssigned(assignee) })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
