import { formatOrderItems, getFirstReadyAt, listReadyItems, sumQuantities, type Order } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ActionItem } from '../../../common/ActionItem';
import { DishIcon, QrCodeIcon, WarningIcon } from '../../../components/icons';
import { useDrafts } from '../../../data/drafts/useDraft';
import { useHasPermission } from '../../../data/session/sessionContexts';
import { ORDER_DRAFT } from '../editor/orderDraft';
import { formatOrderSize, formatTableName } from '../orderText';
import { ServeButton } from './ServeButton';
import { useOrdersToServe } from './useOrdersToServe';
import { useUnconfirmedOrders } from './useUnconfirmedOrders';

/** QR orders to confirm, dishes to serve, and orders sent from this phone that got no reply. */
export function useTableActionItems(): ActionItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unconfirmedOrders = useUnconfirmedOrders();
  const ordersToServe = useOrdersToServe();
  const drafts = useDrafts(ORDER_DRAFT);
  if (!useHasPermission('orders.serve')) return [];

  function openTable({ tableId }: Order): void {
    if (tableId) navigation.navigate('TableDetail', { tableId });
  }

  const confirmItems = unconfirmedOrders.map((order): ActionItem => ({
    id: `unconfirmed-order-${order.id}`,
    urgency: 'critical',
    since: order.createdAt,
    icon: QrCodeIcon,
    tone: 'warning',
    title: t('orders.qr.title', { label: order.tableLabel }),
    subtitle: formatOrderSize(t, sumQuantities(order.items), order.guestAllergy !== null),
    onPress: () => openTable(order),
    action: t('orders.qr.review'),
  }));

  const serveItems = ordersToServe.map((order): ActionItem => ({
    id: `ready-order-${order.id}`,
    urgency: 'high',
    since: getFirstReadyAt(order) ?? order.createdAt,
    icon: DishIcon,
    tone: 'success',
    title: t('orders.serve.title', { label: order.tableLabel }),
    subtitle: formatOrderItems(listReadyItems(order)),
    onPress: () => openTable(order),
    action: (
      <ServeButton
        order={order}
        label={t('orders.stages.served')}
        accessibilityLabel={`${t('orders.stages.served')}: ${formatTableName(t, order.tableLabel)}`}
      />
    ),
  }));

  const retryItems = Object.values(drafts).flatMap(({ submission }): ActionItem[] => {
    if (!submission) return [];
    return [
      {
        id: `unsettled-order-${submission.commandId}`,
        urgency: 'critical',
        since: 0,
        icon: WarningIcon,
        tone: 'warning',
        title: t('orders.editor.unsettledTitle'),
        subtitle: formatOrderItems(submission.lines),
        onPress: () => navigation.navigate('OrderEditor', submission.target),
        action: t('common.open'),
      },
    ];
  });

  return [...retryItems, ...confirmItems, ...serveItems];
}
