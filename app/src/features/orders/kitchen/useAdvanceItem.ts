import { formatOrderItems, NEXT_KITCHEN_STAGES, type KitchenStage, type OrderItem } from '@kezek/domain';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/commands/useCommand';
import { showToast } from '../../../services/showToast';

interface AdvanceItem {
  advanceItem: () => void;
  isPending: boolean;
}

/** Moves one line to its next stage, then offers Undo. */
export function useAdvanceItem(orderId: string, item: OrderItem, stage: KitchenStage): AdvanceItem {
  const { t } = useTranslation();
  const advance = useCommand('advanceOrderItem');
  const revert = useCommand('revertOrderItem');
  const input = { orderId, itemId: item.id, fromStage: stage };

  function showUndoToast(): void {
    showToast({
      kind: 'success',
      message: t(`kitchen.stages.${stage}.advanced`, { dish: formatOrderItems([item]) }),
      action: {
        label: t('common.undo'),
        onPress: () => revert.execute({ ...input, fromStage: NEXT_KITCHEN_STAGES[stage] }),
      },
    });
  }

  return {
    advanceItem: () => advance.execute(input, { onSuccess: showUndoToast }),
    isPending: advance.isPendingFor(input),
  };
}
