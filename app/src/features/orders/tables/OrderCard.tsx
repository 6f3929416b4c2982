import {
  combineAllergyNotes,
  isUnconfirmedOrder,
  listReadyItems,
  listStoppedItems,
  type Order,
  type OrderItem,
  type Table,
} from '@kezek/domain';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { MessageIcon, MoreIcon, QrCodeIcon, TickCircleIcon } from '../../../components/icons';
import { layoutStyles } from '../../../components/layoutStyles';
import { Notice } from '../../../components/Notice';
import { ScalePressable } from '../../../components/ScalePressable';
import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../data/useFormatters';
import { MIN_TOUCH_SIZE } from '../../../theme/theme';
import { AllergyNotice } from '../AllergyNotice';
import { useStoppedDishes } from '../useMenu';
import { OrderItemRow } from './OrderItemRow';
import { OrderSheets, type OrderSheet } from './OrderSheets';
import { ServeButton } from './ServeButton';
import { UnconfirmedOrderActions } from './UnconfirmedOrderActions';

interface OrderCardProps {
  order: Order;
  rootTable: Table;
  /** The allergy of the table's current guests, which an unconfirmed order will inherit. */
  tableAllergy: string | null;
}

export const OrderCard = memo(function OrderCard({ order, rootTable, tableAllergy }: OrderCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const [sheet, setSheet] = useState<OrderSheet | null>(null);
  const stoppedItems = listStoppedItems(order, useStoppedDishes().data ?? []);
  const isConfirmed = !isUnconfirmedOrder(order);
  const sentText = t('orders.sentAt', { time: formatRecentTime(order.sentAt ?? order.createdAt) });

  function renderItem(item: OrderItem): ReactNode {
    const row = (
      <OrderItemRow key={item.id} item={item} isConfirmed={isConfirmed} isStopped={stoppedItems.includes(item)} />
    );

    if (!isConfirmed || item.qty === 0) return row;
    return (
      <ScalePressable
        key={item.id}
        style={styles.pressableItem}
        onPress={() => setSheet({ name: 'itemActions', item })}
      >
        {row}
      </ScalePressable>
    );
  }

  return (
    <Card>
      <View style={layoutStyles.row}>
        <Text role="heading" variant="heading" style={layoutStyles.grow}>
          {t('orders.orderNumber', { number: order.number })}
        </Text>
        {!isConfirmed && <StatusChip label={t('orders.qr.chip')} tone="warning" icon={QrCodeIcon} />}
        {order.isPaid && <StatusChip label={t('orders.bill.paid')} tone="success" icon={TickCircleIcon} />}
        {isConfirmed && !order.isPaid && (
          <Text variant="caption" tone="neutral" isTabular style={styles.sentText}>
            {order.waiterId === rootTable.waiterId ? sentText : `${sentText}\n${order.waiterName}`}
          </Text>
        )}
        {isConfirmed && (
          <View style={styles.moreButton}>
            <IconButton
              icon={MoreIcon}
              label={t('orders.orderActions', { number: order.number })}
              onPress={() => setSheet({ name: 'orderActions' })}
            />
          </View>
        )}
      </View>
      <AllergyNotice
        allergy={isConfirmed ? order.guestAllergy : combineAllergyNotes([tableAllergy, order.guestAllergy])}
      />
      {order.items.map(renderItem)}
      {order.comment !== null && <Notice tone="neutral" icon={MessageIcon} title={order.comment} />}
      {!isConfirmed && (
        <UnconfirmedOrderActions order={order} tableId={rootTable.id} hasStoppedDish={stoppedItems.length > 0} />
      )}
      {listReadyItems(order).length > 0 && <ServeButton order={order} label={t('orders.serve.readyItems')} />}
      <OrderSheets order={order} sheet={sheet} onChange={setSheet} />
    </Card>
  );
});

const styles = StyleSheet.create({
  sentText: { flexShrink: 1, textAlign: 'right' },
  moreButton: { margin: -10, marginLeft: -8 },
  pressableItem: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -3 },
});
