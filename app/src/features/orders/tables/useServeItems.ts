import { formatOrderItems, type OrderItem } from '@kezek/domain';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/commands/useCommand';
import { showToast } from '../../../services/showToast';

interface ServeItemsCommand {
  /** Offers Undo on success. */
  serveItems: (items: OrderItem[]) => void;
  isPending: boolean;
}

export function useServeItems(orderId: string): ServeItemsCommand {
  const { t } = useTranslation();
  const serve = useCommand('serveOrderItems');
  const undoServe = useCommand('undoServeOrderItems');

  function serveItems(items: OrderItem[]): void {
    const input = { orderId, itemIds: items.map((item) => item.id) };

    serve.execute(input, {
      onSuccess: () =>
        showToast({
          kind: 'success',
          message: t('orders.serve.success', { dishes: formatOrderItems(items) }),
          action: { label: t('common.undo'), onPress: () => undoServe.execute(input) },
        }),
    });
  }

  return { serveItems, isPending: serve.isPending };
}
