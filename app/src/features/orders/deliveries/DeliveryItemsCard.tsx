import { sumQuantities, type Delivery } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../../common/QueryFallback';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { MessageIcon } from '../../../components/icons';
import { Notice } from '../../../components/Notice';
import { useLiveDocument } from '../../../data/queries/useLiveQuery';
import { AllergyNotice } from '../AllergyNotice';
import { OrderLineDetails } from '../OrderLineDetails';
import { OrderLineRow } from '../OrderLineRow';
import { DeliveryAmountRow } from './DeliveryAmountRow';

/** Lists the dishes as ordered, also after a failure or cancellation has voided them. */
export function DeliveryItemsCard({ delivery }: { delivery: Delivery }): ReactNode {
  const { t } = useTranslation();
  const orderQuery = useLiveDocument('orders', delivery.id);
  const order = orderQuery.data;

  if (!order) return <QueryFallback query={orderQuery} skeletonShape="rows" />;

  const amountLabel = delivery.method
    ? t('deliveries.paidWith', { method: t(`orders.paymentMethods.${delivery.method}`) })
    : t(delivery.closedAt === null ? 'deliveries.amountDue' : 'deliveries.unpaid');

  return (
    <Card>
      <AllergyNotice allergy={order.guestAllergy} />
      {!!order.comment && <Notice tone="neutral" icon={MessageIcon} title={order.comment} />}
      {order.items.map((item) => (
        <OrderLineRow key={item.id} line={{ ...item, qty: item.qty + sumQuantities(item.voids) }}>
          <OrderLineDetails allergens={item.allergens} note={item.note} />
        </OrderLineRow>
      ))}
      <Divider />
      <DeliveryAmountRow label={amountLabel} amount={delivery.total} />
    </Card>
  );
}
