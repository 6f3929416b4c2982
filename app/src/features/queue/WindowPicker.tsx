import { selectCallableTickets, type ServiceWindow } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList } from '../../common/QueryList';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { MonitorIcon } from '../../components/icons';
import { SectionTitle } from '../../components/SectionTitle';
import { useCommand } from '../../data/commands/useCommand';
import { useOfflineReason } from '../../data/connectivity/ConnectivityProvider';
import { combineQueries } from '../../data/queries/combineQueries';
import type { LiveQuery } from '../../data/queries/useLiveQuery';
import { useOfferedServices, type Queue } from './useQueue';
import { WindowCard } from './WindowCard';

function TakeOverSheet({ serviceWindow, onClose }: { serviceWindow: ServiceWindow; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const takeWindow = useCommand('takeWindow');

  return (
    <ConfirmSheet
      title={t('queue.windows.takeOverTitle', { label: serviceWindow.label })}
      text={t('queue.windows.takeOverText')}
      confirmLabel={t('queue.windows.takeOver')}
      isLoading={takeWindow.isPending}
      disabledReason={offlineReason}
      onConfirm={() =>
        takeWindow.execute(
          { windowId: serviceWindow.id, replacedOperatorId: serviceWindow.operatorId },
          { onSuccess: onClose },
        )
      }
      onClose={onClose}
    />
  );
}

export function WindowPicker({ queue }: { queue: LiveQuery<Queue> }): ReactNode {
  const { t } = useTranslation();
  const [takeoverWindow, setTakeoverWindow] = useState<ServiceWindow | null>(null);
  const rows = combineQueries(
    [queue, useOfferedServices()],
    ({ windows, waitingTickets, onShiftOperatorIds }, services) =>
      windows.map((serviceWindow) => ({
        id: serviceWindow.id,
        serviceWindow,
        serviceNames: services
          .flatMap(({ id, name }) => (serviceWindow.serviceIds.includes(id) ? name : []))
          .join(' · '),
        waitingCount: selectCallableTickets(waitingTickets, serviceWindow, onShiftOperatorIds).length,
      })),
  );

  return (
    <>
      <QueryList
        query={rows}
        skeletonShape="cards"
        header={rows.data?.length ? <SectionTitle>{t('queue.windows.pick')}</SectionTitle> : undefined}
        renderItem={({ id, ...cardProps }) => <WindowCard {...cardProps} onTakeOverPress={setTakeoverWindow} />}
        emptyState={
          <EmptyState icon={MonitorIcon} title={t('queue.windows.emptyTitle')} text={t('queue.windows.emptyText')} />
        }
      />
      {takeoverWindow && <TakeOverSheet serviceWindow={takeoverWindow} onClose={() => setTakeoverWindow(null)} />}
    </>
  );
}
