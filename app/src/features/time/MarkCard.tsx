import type { MarkReceipt, TimeMark } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScanIcon } from '../../components/icons';
import { layoutStyles } from '../../components/layoutStyles';
import { useOfflineReason } from '../../data/connectivity/ConnectivityProvider';
import { DepartureHandoverSheet } from './DepartureHandoverSheet';
import { MARK_APPEARANCE } from './markAppearance';
import { MarkSuccessSheet } from './MarkSuccessSheet';
import { SitePresence } from './SitePresence';
import { useAssignedWork } from './useAssignedWork';
import { useLocationMark } from './useLocationMark';

type MarkMethod = 'location' | 'qr';

/** Marks a departure if there is an open arrival, and otherwise an arrival. */
export function MarkCard({ openArrival }: { openArrival: TimeMark | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const assignedWork = useAssignedWork();
  const [receipt, setReceipt] = useState<MarkReceipt | null>(null);
  const [deferredMethod, setDeferredMethod] = useState<MarkMethod | null>(null);
  const { livePosition, sites, isAvailable, isPending, markByLocation } = useLocationMark(setReceipt);
  const kind = openArrival ? 'departure' : 'arrival';

  function startMark(method: MarkMethod): void {
    if (method === 'location') markByLocation(kind);
    else navigation.navigate('PointScanner', { kind });
  }

  function handleMarkPress(method: MarkMethod): void {
    if (kind === 'departure' && assignedWork.length > 0) setDeferredMethod(method);
    else startMark(method);
  }

  function getLocationDisabledReason(): string | undefined {
    if (!sites) return t('common.loading');
    return isAvailable ? undefined : t('time.scanInstead');
  }

  return (
    <Card>
      <SitePresence livePosition={livePosition} sites={sites} />
      <View style={layoutStyles.stack}>
        <Button
          label={t(`time.mark.${kind}`)}
          icon={MARK_APPEARANCE[kind].icon}
          isLoading={isPending}
          disabledReason={offlineReason ?? getLocationDisabledReason()}
          onPress={() => handleMarkPress('location')}
        />
        <Button
          label={t('time.scanPoint')}
          icon={ScanIcon}
          variant={isAvailable ? 'secondary' : 'primary'}
          disabledReason={offlineReason}
          onPress={() => handleMarkPress('qr')}
        />
      </View>
      {deferredMethod && (
        <DepartureHandoverSheet
          assignedWork={assignedWork}
          onContinue={() => startMark(deferredMethod)}
          onClose={() => setDeferredMethod(null)}
        />
      )}
      {receipt && <MarkSuccessSheet receipt={receipt} onClose={() => setReceipt(null)} />}
    </Card>
  );
}
