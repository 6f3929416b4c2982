import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandButton } from '../../../common/CommandButton';
import type { ButtonProps } from '../../../components/Button';
import { TickCircleIcon } from '../../../components/icons';
import { useCommand } from '../../../data/commands/useCommand';
import { showToast } from '../../../services/showToast';

interface FinishTaskButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'style'> {
  taskId: string;
}

/** Undo puts the task in progress. */
export function FinishTaskButton({ taskId, ...buttonProps }: FinishTaskButtonProps): ReactNode {
  const { t } = useTranslation();
  const startTask = useCommand('startTask');
  const undoAction = { label: t('common.undo'), onPress: () => startTask.execute({ taskId }) };

  return (
    <CommandButton
      {...buttonProps}
      command="finishTask"
      input={{ taskId }}
      label={t('tasks.finish')}
      icon={TickCircleIcon}
      onSuccess={() => showToast({ kind: 'success', message: t('tasks.finished'), action: undoAction })}
    />
  );
}
