import { countKitchenItems } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ActionItem } from '../../../common/ActionItem';
import { DishIcon } from '../../../components/icons';
import { useFormatters } from '../../../data/useFormatters';
import { useNow } from '../../../data/useNow';
import { formatOrderDestination } from './formatOrderDestination';
import { useOwnKitchenBoard } from './useOwnKitchenBoard';

/** One row for all the dishes that the cook has not started. */
export function useKitchenActionItems(): ActionItem[] {
  const { t } = useTranslation();
  const { formatElapsed } = useFormatters();
  const navigation = useNavigation();
  const nowMs = useNow();
  const newTickets = useOwnKitchenBoard()?.new ?? [];
  const oldestTicket = newTickets.find((ticket) => countKitchenItems([ticket]) > 0);
  if (!oldestTicket) return [];

  return [
    {
      id: 'kitchen-new',
      urgency: 'high',
      since: oldestTicket.sentAt,
      icon: DishIcon,
      tone: 'accent',
      title: t('kitchen.itemsToStart', { count: countKitchenItems(newTickets) }),
      subtitle: `${formatOrderDestination(t, oldestTicket.order)} · ${formatElapsed(nowMs - oldestTicket.sentAt)}`,
      onPress: () => navigation.navigate('Orders', { section: 'kitchen' }),
      action: t('common.open'),
    },
  ];
}
