import { countKitchenItems, getAssignedStationId, sortByName } from '@kezek/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../common/Screen';
import { ChipGroup } from '../../../components/ChipGroup';
import { IconButton } from '../../../components/IconButton';
import { UndoIcon } from '../../../components/icons';
import { useSession } from '../../../data/session/sessionContexts';
import { useMarkReadWhileFocused } from '../../../data/useUnreadNotifications';
import { useServices } from '../../../services/Services';
import type { SectionProps } from '../SectionProps';
import { useStations } from '../useMenu';
import { useOpenOrders } from '../useOpenOrders';
import { KitchenBoard } from './KitchenBoard';
import { RecallSheet } from './RecallSheet';
import { useKitchenBoard } from './useKitchenBoard';

const ALL_STATIONS_VALUE = '';

export function KitchenSection({ sectionSwitch, actions }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const assignedStationId = getAssignedStationId(useSession());
  const stations = sortByName(useStations().data ?? []);
  const [stationFilter, setStationFilter] = useState(ALL_STATIONS_VALUE);
  const [isRecallOpen, setIsRecallOpen] = useState(false);
  const stationId = assignedStationId ?? stations.find(({ id }) => id === stationFilter)?.id ?? null;
  const board = useKitchenBoard(useOpenOrders().data, stationId);

  useFocusEffect(useCallback(() => device.acquireWakeLock(), [device]));
  useMarkReadWhileFocused(({ type }) => type === 'orders.sentToStation' || type === 'orders.itemsVoided');

  const subtitleParts = [
    stationId === null ? t('kitchen.allStations') : stations.find(({ id }) => id === stationId)?.name,
    board && t('kitchen.itemCount', { count: countKitchenItems([...board.new, ...board.cooking]) }),
  ];

  return (
    <Screen
      title={t('kitchen.sections.kitchen')}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      actions={
        <>
          <IconButton icon={UndoIcon} label={t('kitchen.recall.title')} onPress={() => setIsRecallOpen(true)} />
          {actions}
        </>
      }
      toolbar={
        <>
          {sectionSwitch}
          {assignedStationId === null && stations.length > 1 && (
            <ChipGroup
              options={[
                { value: ALL_STATIONS_VALUE, label: t('common.all') },
                ...stations.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={stationId ?? ALL_STATIONS_VALUE}
              onChange={setStationFilter}
            />
          )}
        </>
      }
    >
      <KitchenBoard stationId={stationId} />
      {isRecallOpen && <RecallSheet stationId={stationId} onClose={() => setIsRecallOpen(false)} />}
    </Screen>
  );
}
