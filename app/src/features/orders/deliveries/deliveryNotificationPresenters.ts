import type { DeliveryNotificationParams } from '@kezek/domain';
import type { Navigator, NotificationPresenters } from '../../../common/NotificationPresenter';
import { BagIcon, CloseCircleIcon, SwapIcon, TruckIcon } from '../../../components/icons';

function openRecord(navigator: Navigator, { refId }: { refId: string }): void {
  navigator.navigate('CourierOrder', { deliveryId: refId });
}

export const deliveryNotificationPresenters: NotificationPresenters<DeliveryNotificationParams> = {
  'orders.deliveryCreated': {
    icon: TruckIcon,
    tone: 'accent',
    labelKey: 'deliveries.notifications.createdLabel',
    formatText: ({ orderNumber, dishCount, total }, t, { formatMoney }) => ({
      title: t('deliveries.notifications.unclaimedTitle', { number: orderNumber }),
      body: `${t('orders.dishCount', { count: dishCount })} · ${formatMoney(total)}`,
    }),
    openRecord,
  },
  'orders.deliveryReady': {
    icon: BagIcon,
    tone: 'success',
    labelKey: 'deliveries.notifications.readyLabel',
    formatText: ({ orderNumber }, t) => ({
      title: t('deliveries.notifications.readyTitle', { number: orderNumber }),
      body: t('deliveries.notifications.readyBody'),
    }),
    openRecord,
  },
  'orders.deliveryHandedOver': {
    icon: SwapIcon,
    tone: 'info',
    labelKey: 'deliveries.notifications.handedOverLabel',
    formatText: ({ orderNumber, colleagueName }, t) => ({
      title: t('deliveries.takeSuccess', { number: orderNumber }),
      body: t('deliveries.notifications.handedOverBody', { name: colleagueName }),
    }),
    openRecord,
  },
  'orders.deliveryReturned': {
    icon: TruckIcon,
    tone: 'warning',
    labelKey: 'deliveries.notifications.returnedLabel',
    formatText: ({ orderNumber, colleagueName }, t) => ({
      title: t('deliveries.notifications.unclaimedTitle', { number: orderNumber }),
      body: t('deliveries.notifications.returnedBody', { name: colleagueName }),
    }),
    openRecord,
  },
  'orders.deliveryAborted': {
    icon: CloseCircleIcon,
    tone: 'danger',
    labelKey: 'deliveries.notifications.abortedLabel',
    formatText: ({ orderNumber, reason }, t) => ({
      title: t('deliveries.notifications.abortedTitle', { number: orderNumber }),
      body: reason,
    }),
    openRecord,
  },
};
