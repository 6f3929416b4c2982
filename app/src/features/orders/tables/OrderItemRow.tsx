import type { OrderItem, OrderItemStage } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ForbiddenIcon, TickCircleIcon, TimerIcon, type Icon } from '../../../components/icons';
import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import type { Tone } from '../../../theme/palettes';
import { OrderLineDetails } from '../OrderLineDetails';
import { OrderLineRow } from '../OrderLineRow';

const STAGE_CHIPS: Record<OrderItemStage | 'voided', { tone: Tone; icon?: Icon }> = {
  new: { tone: 'info' },
  cooking: { tone: 'accent', icon: TimerIcon },
  ready: { tone: 'success', icon: TickCircleIcon },
  served: { tone: 'neutral' },
  voided: { tone: 'neutral' },
};

interface OrderItemRowProps {
  item: OrderItem;
  /** An unconfirmed item shows its amount; a confirmed one shows its stage. */
  isConfirmed: boolean;
  isStopped: boolean;
}

export function OrderItemRow({ item, isConfirmed, isStopped }: OrderItemRowProps): ReactNode {
  const { t } = useTranslation();
  const stage = item.qty > 0 ? item.stage : 'voided';

  return (
    <OrderLineRow
      line={item}
      trailing={isConfirmed ? <StatusChip label={t(`orders.stages.${stage}`)} {...STAGE_CHIPS[stage]} /> : undefined}
    >
      <OrderLineDetails allergens={item.allergens} note={item.note} />
      {item.voids.map(({ qty, reason, employeeName }, index) => (
        <Text key={index} variant="caption" tone="danger">
          {t('orders.void.record', { qty, reason, name: employeeName })}
        </Text>
      ))}
      {isStopped && (
        <View style={styles.stopFlag}>
          <StatusChip label={t('orders.stopped')} tone="warning" icon={ForbiddenIcon} />
        </View>
      )}
    </OrderLineRow>
  );
}

const styles = StyleSheet.create({ stopFlag: { alignItems: 'flex-start', paddingTop: 4 } });
