import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineIcon } from '../components/icons';
import { Notice } from '../components/Notice';
import { useConnectivityMonitor, useIsOnline } from '../data/connectivity/ConnectivityProvider';
import { LIVE_QUERY_KEY_PREFIX } from '../data/queries/liveTarget';
import { useFormatters } from '../data/useFormatters';

/** While offline, says how old the shown data is. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const queryClient = useQueryClient();
  const monitor = useConnectivityMonitor();
  if (useIsOnline()) return null;

  // After a cold start there has been no reply yet, so the stored lists give the age.
  const storedLists = queryClient
    .getQueryCache()
    .findAll({ queryKey: [LIVE_QUERY_KEY_PREFIX], predicate: ({ state }) => Array.isArray(state.data) });
  const updatedAt = Math.max(monitor.lastReplyAt, ...storedLists.map(({ state }) => state.dataUpdatedAt));
  const title =
    updatedAt > 0
      ? t('common.offline.banner', { time: formatRecentTime(updatedAt + monitor.clockOffsetMs) })
      : t('errors.no_connection');

  return <Notice tone="warning" icon={OfflineIcon} title={title} />;
}
