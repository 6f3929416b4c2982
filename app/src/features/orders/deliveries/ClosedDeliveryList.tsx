import { sumCollectedCash } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList } from '../../../common/QueryList';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { TickCircleIcon } from '../../../components/icons';
import { DeliveryAmountRow } from './DeliveryAmountRow';
import { DeliveryCard } from './DeliveryCard';
import { useClosedDeliveries } from './useClosedDeliveries';

export function ClosedDeliveryList(): ReactNode {
  const { t } = useTranslation();
  const closedDeliveries = useClosedDeliveries();
  const deliveries = closedDeliveries.data ?? [];

  const cashCard = (
    <Card>
      <DeliveryAmountRow label={t('deliveries.collectedCash')} amount={sumCollectedCash(deliveries)} />
    </Card>
  );

  return (
    <QueryList
      query={closedDeliveries}
      skeletonShape="cards"
      header={deliveries.length > 0 ? cashCard : undefined}
      renderItem={(delivery) => <DeliveryCard delivery={delivery} />}
      emptyState={
        <EmptyState
          icon={TickCircleIcon}
          title={t('deliveries.closedEmptyTitle')}
          text={t('deliveries.closedEmptyText')}
        />
      }
    />
  );
}
