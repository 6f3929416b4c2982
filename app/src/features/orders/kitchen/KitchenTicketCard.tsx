import type { KitchenStage, KitchenTicket } from '@kezek/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { AgeChip } from '../../../common/AgeChip';
import { Card } from '../../../components/Card';
import { layoutStyles } from '../../../components/layoutStyles';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { formatOrderDestination } from './formatOrderDestination';
import { KitchenItemButton } from './KitchenItemButton';

const WARNING_AGE_MINUTES = 12;
const DANGER_AGE_MINUTES = 20;

interface KitchenTicketCardProps extends KitchenTicket {
  stage: KitchenStage;
  stoppedDishIds: ReadonlySet<string>;
  pressedItemIds: string[];
  onItemPress: (itemId: string) => void;
}

/** Tickets are rebuilt on every snapshot, so their arrays are compared by element. */
function arePropsEqual(previous: KitchenTicketCardProps, next: KitchenTicketCardProps): boolean {
  const { items, pressedItemIds } = previous;
  return (
    shallow(items, next.items) &&
    shallow(pressedItemIds, next.pressedItemIds) &&
    shallow(previous, { ...next, items, pressedItemIds })
  );
}

export const KitchenTicketCard = memo(function KitchenTicketCard(props: KitchenTicketCardProps): ReactNode {
  const { order, sentAt, items, stage, stoppedDishIds, pressedItemIds, onItemPress } = props;
  const { t } = useTranslation();
  const destination = formatOrderDestination(t, order);

  return (
    <Card variant="row" style={styles.card}>
      <View style={styles.header}>
        <Text variant="bodyStrong" style={layoutStyles.shrink}>
          {destination}
        </Text>
        <AgeChip since={sentAt} warningMinutes={WARNING_AGE_MINUTES} dangerMinutes={DANGER_AGE_MINUTES} />
      </View>
      {!!order.guestAllergy && <Notice tone="danger" title={t('kitchen.allergy', { allergy: order.guestAllergy })} />}
      {items.map((item) => (
        <KitchenItemButton
          key={item.id}
          orderId={order.id}
          destination={destination}
          item={item}
          stage={stage}
          isStopped={stoppedDishIds.has(item.dishId)}
          isPressed={pressedItemIds.includes(item.id)}
          onPress={onItemPress}
        />
      ))}
      {!!order.comment && (
        <Text variant="caption" style={styles.comment}>
          {t('kitchen.comment', { comment: order.comment })}
        </Text>
      )}
    </Card>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  card: { gap: 7, paddingHorizontal: 9, paddingVertical: 10 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    paddingLeft: 2,
  },
  comment: { paddingHorizontal: 2 },
});
