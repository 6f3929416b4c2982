import { getDeliveryStage } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ActionItem } from '../../../common/ActionItem';
import { TruckIcon } from '../../../components/icons';
import { useSession } from '../../../data/session/sessionContexts';
import { TakeDeliveryButton } from './TakeDeliveryButton';
import { useOpenDeliveries } from './useOpenDeliveries';

/** The employee's own deliveries and, for a courier, the unclaimed ones. */
export function useDeliveryActionItems(): ActionItem[] {
  const { t } = useTranslation();
  const { employee } = useSession();
  const navigation = useNavigation();
  const deliveries = (useOpenDeliveries().data ?? []).filter(({ courierId }) =>
    courierId === null ? employee.roles.includes('courier') : courierId === employee.id,
  );

  return deliveries.map((delivery) => ({
    id: `delivery-${delivery.id}`,
    urgency: delivery.isReady ? 'high' : 'normal',
    since: delivery.createdAt,
    icon: TruckIcon,
    tone: delivery.status === 'new' ? 'accent' : 'info',
    title: t('deliveries.numberedTitle', { number: delivery.orderNumber }),
    subtitle: t(`deliveries.stages.${getDeliveryStage(delivery)}`),
    onPress: () => navigation.navigate('CourierOrder', { deliveryId: delivery.id }),
    action: delivery.status === 'new' ? <TakeDeliveryButton delivery={delivery} size="compact" /> : t('common.open'),
  }));
}
