import type { TaskMirror, TaskSyncErrorCode } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LinkIcon, LockIcon, OfflineIcon, ProfileRemoveIcon, type Icon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { useOfflineReason } from '../../data/connectivity/ConnectivityProvider';
import { useFormatters } from '../../data/useFormatters';
import { useNow } from '../../data/useNow';
import type { TaskPolling } from './useTaskPolling';

const ERROR_ICONS: Record<TaskSyncErrorCode, Icon> = {
  task_service_not_connected: LinkIcon,
  task_account_not_linked: ProfileRemoveIcon,
  task_project_forbidden: LockIcon,
  task_service_unavailable: OfflineIcon,
};

/** Why the latest sync failed: a notice above the last copy, or the whole body if there is no copy. */
export function SyncErrorState({ mirror, polling }: { mirror: TaskMirror; polling: TaskPolling }): ReactNode {
  const { t } = useTranslation();
  const { formatElapsed } = useFormatters();
  const nowMs = useNow();
  const { errorCode, syncedAt } = mirror;
  const retryProps: ButtonProps = {
    label: t('common.retry'),
    size: 'compact',
    isLoading: polling.isFetching,
    disabledReason: useOfflineReason(),
    onPress: () => void polling.refetch(),
  };

  if (errorCode === null) return null;
  if (syncedAt === null) {
    return (
      <EmptyState
        icon={ERROR_ICONS[errorCode]}
        tone="warning"
        title={t(`errors.${errorCode}`)}
        text={t(`tasks.syncHelp.${errorCode}`)}
      >
        <Button {...retryProps} />
      </EmptyState>
    );
  }
  return (
    <Notice
      tone="warning"
      title={t(`errors.${errorCode}`)}
      text={t('tasks.copyAge', { duration: formatElapsed(nowMs - syncedAt) })}
    >
      <Button {...retryProps} variant="surface" />
    </Notice>
  );
}
