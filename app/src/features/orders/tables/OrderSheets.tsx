import {
  canActOnAssignment,
  canVoidItem,
  formatOrderItems,
  listRemainingItems,
  type Order,
  type OrderItem,
} from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HandoverSheet } from '../../../common/HandoverSheet';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { SwapIcon, TickCircleIcon, TrashIcon } from '../../../components/icons';
import { useOfflineReason } from '../../../data/connectivity/ConnectivityProvider';
import { useSession } from '../../../data/session/sessionContexts';
import { useServeItems } from './useServeItems';
import { VoidItemSheet } from './VoidItemSheet';

export type OrderSheet = { name: 'orderActions' | 'handover' } | { name: 'itemActions' | 'void'; item: OrderItem };

interface OrderSheetsProps {
  order: Order;
  sheet: OrderSheet | null;
  onChange: (sheet: OrderSheet | null) => void;
}

/** The rare actions on a confirmed order and on its lines. */
export function OrderSheets({ order, sheet, onChange }: OrderSheetsProps): ReactNode {
  const { t } = useTranslation();
  const { serveItems } = useServeItems(order.id);
  const session = useSession();
  const offlineReason = useOfflineReason();
  const title = t('orders.orderNumber', { number: order.number });
  const closeSheet = (): void => onChange(null);

  function buildVoidAction(item: OrderItem): SheetAction {
    const roleReason = canVoidItem(session, item) ? undefined : t('errors.void_needs_manager');
    return {
      icon: TrashIcon,
      label: t('orders.void.action', { name: item.name }),
      description: item.note ?? undefined,
      isDestructive: true,
      disabledReason: order.isPaid ? t('errors.bill_paid') : (roleReason ?? offlineReason),
      onPress: () => onChange({ name: 'void', item }),
    };
  }

  function buildItemActions(item: OrderItem): SheetAction[] {
    const serveAction: SheetAction = {
      icon: TickCircleIcon,
      label: t('orders.serve.item'),
      disabledReason: offlineReason,
      onPress: () => serveItems([item]),
    };
    return item.stage === 'ready' ? [serveAction, buildVoidAction(item)] : [buildVoidAction(item)];
  }

  const handoverAction: SheetAction = {
    icon: SwapIcon,
    label: t('orders.handOverOrder'),
    disabledReason: canActOnAssignment(session, order.waiterId) ? offlineReason : t('errors.not_assignee'),
    onPress: () => onChange({ name: 'handover' }),
  };

  switch (sheet?.name) {
    case 'orderActions':
      return (
        <ActionSheet
          title={title}
          actions={[handoverAction, ...listRemainingItems(order).map(buildVoidAction)]}
          onClose={closeSheet}
        />
      );
    case 'itemActions':
      return (
        <ActionSheet
          title={formatOrderItems([sheet.item])}
          subtitle={title}
          actions={buildItemActions(sheet.item)}
          onClose={closeSheet}
        />
      );
    case 'void':
      return <VoidItemSheet orderId={order.id} item={sheet.item} onClose={closeSheet} />;
    case 'handover':
      return (
        <HandoverSheet
          title={title}
          permission="orders.serve"
          assigneeId={order.waiterId}
          command="handOverOrder"
          buildInput={(colleagueId) => ({ orderId: order.id, colleagueId })}
          onClose={closeSheet}
        />
      );
    default:
      return null;
  }
}
