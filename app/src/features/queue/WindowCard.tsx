import type { ServiceWindow } from '@kezek/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CommandButton } from '../../common/CommandButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MonitorIcon, ProfileIcon, TickCircleIcon } from '../../components/icons';
import { layoutStyles } from '../../components/layoutStyles';
import { ListRow } from '../../components/ListRow';
import { StatusChip } from '../../components/StatusChip';
import { useStaffName } from '../../data/useStaffProfiles';

interface WindowCardProps {
  serviceWindow: ServiceWindow;
  serviceNames: string;
  waitingCount: number;
  onTakeOverPress: (serviceWindow: ServiceWindow) => void;
}

export const WindowCard = memo(function WindowCard(props: WindowCardProps): ReactNode {
  const { serviceWindow, serviceNames, waitingCount, onTakeOverPress } = props;
  const { t } = useTranslation();
  const operatorName = useStaffName(serviceWindow.operatorId);
  // A window whose operator was deactivated is free as well.
  const isFree = operatorName === undefined;

  return (
    <Card>
      <ListRow
        icon={MonitorIcon}
        tone={isFree ? 'accent' : 'info'}
        title={serviceWindow.label}
        subtitle={serviceNames}
      />
      <View style={layoutStyles.wrappingRow}>
        {isFree ? (
          <StatusChip label={t('queue.windows.free')} tone="success" icon={TickCircleIcon} />
        ) : (
          <StatusChip label={operatorName} tone="info" icon={ProfileIcon} />
        )}
        {waitingCount > 0 && <StatusChip label={t('queue.waitingCount', { count: waitingCount })} />}
      </View>
      {isFree ? (
        <CommandButton
          command="takeWindow"
          input={{ windowId: serviceWindow.id, replacedOperatorId: serviceWindow.operatorId }}
          label={t('queue.windows.take')}
          accessibilityLabel={`${t('queue.windows.take')}: ${serviceWindow.label}`}
          size="compact"
        />
      ) : (
        <Button
          label={t('queue.windows.takeOver')}
          accessibilityLabel={`${t('queue.windows.takeOver')}: ${serviceWindow.label}`}
          variant="secondary"
          size="compact"
          onPress={() => onTakeOverPress(serviceWindow)}
        />
      )}
    </Card>
  );
});
