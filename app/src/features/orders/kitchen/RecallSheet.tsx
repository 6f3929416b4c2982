import { formatOrderItems, listRecallableItems } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandButton } from '../../../common/CommandButton';
import { BottomSheet } from '../../../components/BottomSheet';
import { EmptyState } from '../../../components/EmptyState';
import { TickCircleIcon } from '../../../components/icons';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../data/useFormatters';
import { showToast } from '../../../services/showToast';
import { useOpenOrders } from '../useOpenOrders';
import { formatOrderDestination } from './formatOrderDestination';

interface RecallSheetProps {
  stationId: string | null;
  onClose: () => void;
}

/** Lists the dishes that were finished last, and returns one to Cooking. */
export function RecallSheet({ stationId, onClose }: RecallSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const recallableItems = listRecallableItems(useOpenOrders().data ?? [], stationId);

  function handleRecallSuccess(dish: string): void {
    onClose();
    showToast({ kind: 'success', message: t('kitchen.recall.success', { dish }) });
  }

  return (
    <BottomSheet title={t('kitchen.recall.title')} subtitle={t('kitchen.recall.subtitle')} onClose={onClose}>
      {recallableItems.length === 0 && (
        <EmptyState icon={TickCircleIcon} title={t('kitchen.recall.emptyTitle')} text={t('kitchen.recall.emptyText')} />
      )}
      {recallableItems.map(({ order, item, readyAt }) => {
        const dish = formatOrderItems([item]);
        const destination = formatOrderDestination(t, order);

        return (
          <ListRow
            key={`${order.id}/${item.id}`}
            title={dish}
            subtitle={`${destination} · ${formatRecentTime(readyAt)}`}
            trailing={
              <CommandButton
                command="revertOrderItem"
                input={{ orderId: order.id, itemId: item.id, fromStage: 'ready' }}
                label={t('kitchen.recall.action')}
                accessibilityLabel={`${t('kitchen.recall.action')}: ${dish}, ${destination}`}
                variant="secondary"
                size="compact"
                onSuccess={() => handleRecallSuccess(dish)}
              />
            }
          />
        );
      })}
    </BottomSheet>
  );
}
