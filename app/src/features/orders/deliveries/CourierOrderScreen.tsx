import { canActOnAssignment, OPEN_DELIVERY_STATUSES } from '@kezek/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../../common/QueryContent';
import { Screen } from '../../../common/Screen';
import { EmptyState } from '../../../components/EmptyState';
import { ProfileTickIcon } from '../../../components/icons';
import { useSession } from '../../../data/session/sessionContexts';
import { useFormatters } from '../../../data/useFormatters';
import { useMarkReadWhileFocused } from '../../../data/useUnreadNotifications';
import { useServices } from '../../../services/Services';
import { DeliveryActionButton } from './DeliveryActionButton';
import { DeliveryClientCard } from './DeliveryClientCard';
import { DeliveryItemsCard } from './DeliveryItemsCard';
import { DeliveryMap } from './DeliveryMap';
import { DeliveryMenu } from './DeliveryMenu';
import { useDelivery } from './useDelivery';

export function CourierOrderScreen({ route }: StaticScreenProps<{ deliveryId: string }>): ReactNode {
  const { deliveryId } = route.params;
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const { map } = useServices();
  const session = useSession();
  const deliveryQuery = useDelivery(deliveryId);
  useMarkReadWhileFocused(({ refId }) => refId === deliveryId);

  // The rules end a courier's access as soon as a colleague holds the delivery.
  if (deliveryQuery.errorCode === 'permission-denied') {
    return (
      <Screen title={t('kitchen.sections.deliveries')}>
        <EmptyState icon={ProfileTickIcon} title={t('errors.not_assignee')} text={t('deliveries.colleagueText')} />
      </Screen>
    );
  }

  const { data } = deliveryQuery;
  const openDelivery = data && OPEN_DELIVERY_STATUSES.includes(data.status) ? data : null;

  return (
    <Screen
      title={data ? t('deliveries.numberedTitle', { number: data.orderNumber }) : t('kitchen.sections.deliveries')}
      subtitle={data ? t('deliveries.orderedAt', { time: formatRecentTime(data.createdAt) }) : undefined}
      actions={
        openDelivery && canActOnAssignment(session, openDelivery.courierId) && <DeliveryMenu delivery={openDelivery} />
      }
      footer={openDelivery && <DeliveryActionButton delivery={openDelivery} />}
    >
      <QueryContent query={deliveryQuery}>
        {(delivery) => (
          <>
            <DeliveryClientCard delivery={delivery} />
            {openDelivery?.coordinates && map.isAvailable && (
              <DeliveryMap address={delivery.address} destination={openDelivery.coordinates} />
            )}
            <DeliveryItemsCard delivery={delivery} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
