import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineIcon } from '../components/icons';
import { Notice } from '../components/Notice';
import { useIsOnline } from '../data/connectivity/ConnectivityProvider';
import { useOldestDataInstant } from '../data/queries/useOldestDataInstant';
import { useFormatters } from '../data/useFormatters';

function DataAgeNotice(): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const instant = useOldestDataInstant();
  const title =
    instant === null ? t('errors.no_connection') : t('common.offline.banner', { time: formatRecentTime(instant) });

  return <Notice tone="warning" icon={OfflineIcon} title={title} />;
}

/** While offline, says how old the shown data is. */
export function OfflineBanner(): ReactNode {
  return !useIsOnline() && <DataAgeNotice />;
}
