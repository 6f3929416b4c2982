import { listRemainingItems, type Delivery } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryFallback } from '../../../common/QueryFallback';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { MessageIcon } from '../../../components/icons';
import { layoutStyles } from '../../../components/layoutStyles';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useLiveDocument } from '../../../data/queries/useLiveQuery';
import { useFormatters } from '../../../data/useFormatters';
import { AllergyNotice } from '../AllergyNotice';
import { formatAllergens } from '../formatAllergens';
import { OrderLineRow } from '../OrderLineRow';

export function DeliveryItemsCard({ delivery }: { delivery: Delivery }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const orderQuery = useLiveDocument('orders', delivery.id);
  const order = orderQuery.data;

  if (!order) return <QueryFallback query={orderQuery} skeletonShape="rows" />;
  if (order.status === 'cancelled') return null;

  return (
    <Card>
      <AllergyNotice allergy={order.guestAllergy} />
      {!!order.comment && <Notice tone="neutral" icon={MessageIcon} title={order.comment} />}
      {listRemainingItems(order).map((item) => (
        <OrderLineRow key={item.id} line={item}>
          {(item.note !== null || item.allergens.length > 0) && (
            <Text variant="caption" tone="neutral">
              {[item.note, formatAllergens(t, item.allergens)].filter(Boolean).join(' · ')}
            </Text>
          )}
        </OrderLineRow>
      ))}
      <Divider />
      <View style={layoutStyles.spacedRow}>
        <Text tone="neutral" style={layoutStyles.shrink}>
          {delivery.method
            ? t('deliveries.paidWith', { method: t(`orders.paymentMethods.${delivery.method}`) })
            : t('deliveries.amountDue')}
        </Text>
        <Text variant="headingLarge" isTabular>
          {formatMoney(delivery.total)}
        </Text>
      </View>
    </Card>
  );
}
