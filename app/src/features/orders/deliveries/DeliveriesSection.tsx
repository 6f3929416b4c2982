import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList } from '../../../common/QueryList';
import { Screen } from '../../../common/Screen';
import { ChipGroup } from '../../../components/ChipGroup';
import { EmptyState } from '../../../components/EmptyState';
import { TruckIcon } from '../../../components/icons';
import { useMarkReadWhileFocused } from '../../../data/useUnreadNotifications';
import type { SectionProps } from '../SectionProps';
import { ClosedDeliveryList } from './ClosedDeliveryList';
import { DeliveryCard } from './DeliveryCard';
import { deliveryNotificationPresenters } from './deliveryNotificationPresenters';
import { useDeliveryCaption } from './useDeliveryCaption';
import { useOpenDeliveries } from './useOpenDeliveries';

const LIST_NAMES = ['open', 'closed'] as const;

export function DeliveriesSection({ sectionSwitch, actions }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const caption = useDeliveryCaption();
  const openDeliveries = useOpenDeliveries();
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('open');
  useMarkReadWhileFocused(({ type }) => type in deliveryNotificationPresenters);

  return (
    <Screen
      title={t('kitchen.sections.deliveries')}
      subtitle={openDeliveries.data?.length ? caption : undefined}
      actions={actions}
      toolbar={
        <>
          {sectionSwitch}
          <ChipGroup
            options={LIST_NAMES.map((value) => ({ value, label: t(`deliveries.lists.${value}`) }))}
            value={listName}
            onChange={setListName}
          />
        </>
      }
    >
      {listName === 'closed' ? (
        <ClosedDeliveryList />
      ) : (
        <QueryList
          query={openDeliveries}
          skeletonShape="cards"
          renderItem={(delivery) => <DeliveryCard delivery={delivery} />}
          emptyState={
            <EmptyState icon={TruckIcon} title={t('deliveries.emptyTitle')} text={t('deliveries.emptyText')} />
          }
        />
      )}
    </Screen>
  );
}
