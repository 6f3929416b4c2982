import type { TimeMark } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { useCommand } from '../../data/commands/useCommand';
import { useOfflineReason } from '../../data/connectivity/ConnectivityProvider';
import { useFormatters } from '../../data/useFormatters';
import { MARK_APPEARANCE } from './markAppearance';

export function MissedDepartureSheet({ arrival, onClose }: { arrival: TimeMark; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const offlineReason = useOfflineReason();
  const reportMissedDeparture = useCommand('reportMissedDeparture');

  return (
    <ConfirmSheet
      title={t('time.missedDeparture.title')}
      text={t('time.missedDeparture.text')}
      confirmLabel={t('time.missedDeparture.confirm')}
      isLoading={reportMissedDeparture.isPending}
      disabledReason={offlineReason}
      onConfirm={() => reportMissedDeparture.execute({ markId: arrival.id }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <ListRow {...MARK_APPEARANCE.arrival} title={t('time.kinds.arrival')} subtitle={formatDateTime(arrival.at)} />
    </ConfirmSheet>
  );
}
