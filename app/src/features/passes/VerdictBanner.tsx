import { getInsideSince, type PassVerdict, type VisitPass } from '@kezek/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import {
  CloseCircleIcon,
  LoginIcon,
  OfflineIcon,
  TickCircleIcon,
  WarningIcon,
  type Icon,
} from '../../components/icons';
import { Text } from '../../components/Text';
import { toCommandError } from '../../data/commands/toCommandError';
import { useOfflineReason } from '../../data/connectivity/ConnectivityProvider';
import { useFormatters } from '../../data/useFormatters';
import { formatError } from '../../i18n/formatError';
import type { Tone } from '../../theme/palettes';
import { GUTTER, RADIUS, useTheme } from '../../theme/theme';
import { formatVerdictDetail } from './passText';

const ICON_SIZE = 76;

interface VerdictPanelProps {
  tone: Tone;
  /** A spinner is shown without it. */
  icon?: Icon;
  title: string;
  reason?: string;
  detail?: string;
  children?: ReactNode;
}

function VerdictPanel({ tone, icon: PanelIcon, title, reason, detail, children }: VerdictPanelProps): ReactNode {
  const { background, foreground } = useTheme().colors.tones[tone];

  return (
    <View aria-live="assertive" style={[styles.panel, { backgroundColor: background }]}>
      {PanelIcon ? (
        <PanelIcon size={ICON_SIZE} color={foreground} variant="Bold" />
      ) : (
        <ActivityIndicator size="large" color={foreground} />
      )}
      <Text role="heading" variant={tone === 'neutral' ? 'headingLarge' : 'figure'} tone={tone} isCentered>
        {title}
      </Text>
      {reason !== undefined && (
        <Text variant="heading" tone={tone} isCentered>
          {reason}
        </Text>
      )}
      {!!detail && (
        <Text variant="caption" tone={tone} isCentered>
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}

interface VerdictBannerProps {
  verdictQuery: UseQueryResult<PassVerdict>;
  pass: VisitPass | undefined;
}

export function VerdictBanner({ verdictQuery, pass }: VerdictBannerProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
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

  const detail = formatVerdictDetail(t, formatters, verdict, pass);
  const insideSince = pass ? getInsideSince(pass) : null;

  if (verdict !== 'valid') {
    const reason = t(`passes.reasons.${verdict}`);
    return (
      <VerdictPanel tone="danger" icon={CloseCircleIcon} title={t('passes.refused')} reason={reason} detail={detail} />
    );
  }
  if (insideSince !== null) {
    const reason = t('passes.insideSince', { time: formatters.formatRecentTime(insideSince) });
    return <VerdictPanel tone="info" icon={LoginIcon} title={t('passes.valid')} reason={reason} detail={detail} />;
  }
  return <VerdictPanel tone="success" icon={TickCircleIcon} title={t('passes.valid')} detail={detail} />;
}

const styles = StyleSheet.create({
  panel: {
    minHeight: 220,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    padding: GUTTER,
    borderRadius: RADIUS.card,
  },
});
