import type { PassVerdict, VisitPass } from '@kezek/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CloseCircleIcon, OfflineIcon, ProfileTickIcon, TickCircleIcon, WarningIcon } from '../../components/icons';
import { VerdictPanel } from '../../components/VerdictPanel';
import { toCommandError } from '../../data/commands/toCommandError';
import { useOfflineReason } from '../../data/connectivity/ConnectivityProvider';
import { formatError } from '../../i18n/formatError';
import { usePassFormatters } from './usePassFormatters';

interface VerdictBannerProps {
  verdictQuery: UseQueryResult<PassVerdict>;
  pass: VisitPass | undefined;
}

export function VerdictBanner({ verdictQuery, pass }: VerdictBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatVerdictDetail, formatPresence } = usePassFormatters();
  const offlineReason = useOfflineReason();
  const { data: verdict, error } = verdictQuery;

  if (offlineReason) {
    return <VerdictPanel tone="neutral" icon={OfflineIcon} title={t('passes.notChecked')} detail={offlineReason} />;
  }
  if (error) {
    const errorText = formatError(t, toCommandError(error));
    return (
      <VerdictPanel tone="neutral" icon={WarningIcon} title={t('passes.notChecked')} detail={errorText}>
        <Button label={t('common.retry')} size="compact" onPress={verdictQuery.refetch} />
      </VerdictPanel>
    );
  }
  if (!verdict) return <VerdictPanel tone="neutral" title={t('passes.checking')} />;

  const detail = formatVerdictDetail(verdict, pass);
  const lastEntry = pass?.entries.at(-1);

  if (verdict !== 'valid') {
    const reason = t(`passes.reasons.${verdict}`);
    return (
      <VerdictPanel tone="danger" icon={CloseCircleIcon} title={t('passes.refused')} reason={reason} detail={detail} />
    );
  }
  if (lastEntry?.out === null) {
    const reason = formatPresence(lastEntry);
    return (
      <VerdictPanel tone="info" icon={ProfileTickIcon} title={t('passes.valid')} reason={reason} detail={detail} />
    );
  }
  return <VerdictPanel tone="success" icon={TickCircleIcon} title={t('passes.valid')} detail={detail} />;
}
