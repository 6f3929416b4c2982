import { KITCHEN_STAGES } from '@kezek/domain';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryContent } from '../../../common/QueryContent';
import { EmptyState } from '../../../components/EmptyState';
import { DishIcon } from '../../../components/icons';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { GAP, GUTTER } from '../../../theme/theme';
import { useStoppedDishes } from '../useMenu';
import { KitchenColumn } from './KitchenColumn';
import { KitchenTicketCard } from './KitchenTicketCard';
import { useKitchenBoard } from './useKitchenBoard';
import { useKitchenOrders } from './useKitchenOrders';
import { usePausedList } from './usePausedList';

/** The New and Cooking columns of one station, or of all with a null `stationId`. */
export function KitchenBoard({ stationId }: { stationId: string | null }): ReactNode {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const kitchenOrders = useKitchenOrders();
  const { items: orders, pressedIds, handlePress } = usePausedList(kitchenOrders.data);
  const board = useKitchenBoard(orders, stationId);
  const stoppedDishes = useStoppedDishes().data;
  const stoppedDishIds = useMemo(() => new Set(stoppedDishes?.map(({ id }) => id)), [stoppedDishes]);

  if (!board || KITCHEN_STAGES.every((stage) => board[stage].length === 0)) {
    return (
      <QueryContent query={kitchenOrders}>
        {() => <EmptyState icon={DishIcon} title={t('kitchen.emptyTitle')} text={t('kitchen.emptyText')} />}
      </QueryContent>
    );
  }

  return (
    <View style={[styles.board, isNarrowScreen && styles.narrowBoard]}>
      {KITCHEN_STAGES.map((stage) => (
        <KitchenColumn
          key={stage}
          stage={stage}
          tickets={board[stage]}
          renderTicket={(ticket) => (
            <KitchenTicketCard
              {...ticket}
              stage={stage}
              stoppedDishIds={stoppedDishIds}
              pressedItemIds={pressedIds.filter((id) => ticket.items.some((item) => item.id === id))}
              onItemPress={handlePress}
            />
          )}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, flexDirection: 'row', gap: GAP, paddingHorizontal: GUTTER },
  narrowBoard: { gap: 8, paddingHorizontal: GAP },
});
