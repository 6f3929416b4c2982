import { formatOrderItems, type KitchenNotificationParams } from '@kezek/domain';
import type { NotificationPresenters } from '../../../common/NotificationPresenter';
import { DishIcon, UndoIcon } from '../../../components/icons';

export const kitchenNotificationPresenters: NotificationPresenters<KitchenNotificationParams> = {
  'orders.itemReady': {
    icon: DishIcon,
    tone: 'success',
    labelKey: 'kitchen.notifications.readyLabel',
    formatText: ({ tableLabel, dishName, qty }, t) => ({
      title: t('kitchen.notifications.readyTitle', { label: tableLabel }),
      body: formatOrderItems([{ name: dishName, qty }]),
    }),
    openRecord: (navigator, { params }) => navigator.navigate('TableDetail', { tableId: params.tableId }),
  },
  'orders.itemRecalled': {
    icon: UndoIcon,
    tone: 'warning',
    labelKey: 'kitchen.notifications.recalledLabel',
    formatText: ({ tableLabel, dishName, qty }, t) => ({
      title: t('kitchen.notifications.recalledTitle', { label: tableLabel }),
      body: formatOrderItems([{ name: dishName, qty }]),
    }),
    openRecord: (navigator, { params }) => navigator.navigate('TableDetail', { tableId: params.tableId }),
  },
};
