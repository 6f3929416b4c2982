import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList } from '../../../common/QueryList';
import { Screen } from '../../../common/Screen';
import { EmptyState } from '../../../components/EmptyState';
import { TruckIcon } from '../../../components/icons';
import { useMarkReadWhileFocused } from '../../../data/useUnreadNotifications';
import type { SectionProps } from '../SectionProps';
import { DeliveryCard } from './DeliveryCard';
import { deliveryNotificationPresenters } from './deliveryNotificationPresenters';
import { useDeliveryCaption } from './useDeliveryCaption';
import { useOpenDeliveries } from './useOpenDeliveries';

export function DeliveriesSection({ sectionSwitch, actions }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const caption = useDeliveryCaption();
  const openDeliveries = useOpenDeliveries();
  useMarkReadWhileFocused(({ type }) => type in deliveryNotificationPresenters);

  return (
    <Screen
      title={t('kitchen.sections.deliveries')}
      subtitle={openDeliveries.data?.length ? caption : undefined}
      actions={actions}
      toolbar={sectionSwitch}
    >
      <QueryList
        query={openDeliveries}
        skeletonShape="cards"
        renderItem={(delivery) => <DeliveryCard delivery={delivery} />}
        emptyState={<EmptyState icon={TruckIcon} title={t('deliveries.emptyTitle')} text={t('deliveries.emptyText')} />}
      />
    </Screen>
  );
}
