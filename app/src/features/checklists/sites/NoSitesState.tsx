import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { AddIcon, MapIcon } from '../../../components/icons';
import { useHasPermission } from '../../../data/session/sessionContexts';

export function NoSitesState({ onAddPress }: { onAddPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const canManage = useHasPermission('sites.manage');

  return (
    <EmptyState
      icon={MapIcon}
      title={t('sites.empty.title')}
      text={t(canManage ? 'sites.empty.inspectorText' : 'sites.empty.employeeText')}
    >
      {canManage && <Button label={t('sites.add')} icon={AddIcon} size="compact" onPress={onAddPress} />}
    </EmptyState>
  );
}
