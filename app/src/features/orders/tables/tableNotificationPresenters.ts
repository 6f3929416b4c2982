import type { OrderNotificationParams } from '@kezek/domain';
import type { Navigator, NotificationPresenters } from '../../../common/NotificationPresenter';
import { DishIcon, QrCodeIcon, SwapIcon, TrashIcon } from '../../../components/icons';
import { formatOrderSize, formatTableName } from '../orderText';

function openTable(navigator: Navigator, { params }: { params: { tableId: string } }): void {
  navigator.navigate('TableDetail', { tableId: params.tableId });
}

function openKitchen(navigator: Navigator): void {
  navigator.navigate('Orders', { section: 'kitchen' });
}

export const tableNotificationPresenters: NotificationPresenters<OrderNotificationParams> = {
  'orders.guestOrdered': {
    icon: QrCodeIcon,
    tone: 'warning',
    labelKey: 'orders.notifications.guestOrdered',
    formatText: ({ tableLabel, dishCount, hasAllergy }, t) => ({
      title: t('orders.qr.title', { label: tableLabel }),
      body: formatOrderSize(t, dishCount, hasAllergy),
    }),
    openRecord: openTable,
  },
  'orders.sentToStation': {
    icon: DishIcon,
    tone: 'accent',
    labelKey: 'orders.newOrder',
    formatText: ({ orderNumber, tableLabel, dishes }, t) => ({
      title: t('orders.notifications.sentTitle', { number: orderNumber }),
      body: `${formatTableName(t, tableLabel)} · ${dishes}`,
    }),
    openRecord: openKitchen,
  },
  'orders.itemsVoided': {
    icon: TrashIcon,
    tone: 'danger',
    labelKey: 'orders.notifications.itemsVoided',
    formatText: ({ orderNumber, tableLabel, dishes, reason }, t) => ({
      title: t('orders.notifications.voidedTitle', { number: orderNumber }),
      body: `${formatTableName(t, tableLabel)} · ${dishes} · ${reason}`,
    }),
    openRecord: openKitchen,
  },
  'orders.tableHandedOver': {
    icon: SwapIcon,
    tone: 'info',
    labelKey: 'orders.notifications.tableHandedOver',
    formatText: ({ tableLabel, colleagueName }, t) => ({
      title: t('orders.notifications.tableHandedOverTitle', { label: tableLabel }),
      body: t('orders.notifications.handedOverBy', { name: colleagueName }),
    }),
    openRecord: openTable,
  },
  'orders.orderHandedOver': {
    icon: SwapIcon,
    tone: 'info',
    labelKey: 'orders.notifications.orderHandedOver',
    formatText: ({ orderNumber, tableLabel, colleagueName }, t) => ({
      title: t('orders.notifications.orderHandedOverTitle', { number: orderNumber }),
      body: `${formatTableName(t, tableLabel)} · ${t('orders.notifications.handedOverBy', { name: colleagueName })}`,
    }),
    openRecord: openTable,
  },
};
