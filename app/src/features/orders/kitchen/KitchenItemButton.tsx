import { formatOrderItems, sumQuantities, type KitchenStage, type OrderItem } from '@kezek/domain';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TickCircleIcon } from '../../../components/icons';
import { ScalePressable } from '../../../components/ScalePressable';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../data/connectivity/ConnectivityProvider';
import type { Tone } from '../../../theme/palettes';
import { createStylesHook, RADIUS, useTheme } from '../../../theme/theme';
import { formatAllergens } from '../formatAllergens';
import { useAdvanceItem } from './useAdvanceItem';

interface KitchenItemButtonProps {
  orderId: string;
  /** The order's table or delivery, for screen readers. */
  destination: string;
  item: OrderItem;
  stage: KitchenStage;
  isStopped: boolean;
  isPressed: boolean;
  onPress: (itemId: string) => void;
}

function listItemDetails(t: TFunction, item: OrderItem, isStopped: boolean): { tone: Tone; text: string }[] {
  const reason = item.voids.at(-1)?.reason;
  if (item.qty === 0) return [{ tone: 'danger', text: t('kitchen.voided', { reason }) }];

  const details: { tone: Tone; text: string }[] = [
    { tone: 'accent', text: item.note ?? '' },
    { tone: 'neutral', text: formatAllergens(t, item.allergens) },
    { tone: 'warning', text: isStopped ? t('kitchen.onStopList') : '' },
    { tone: 'danger', text: reason ? t('kitchen.partlyVoided', { qty: sumQuantities(item.voids), reason }) : '' },
  ];
  return details.filter(({ text }) => text !== '');
}

export const KitchenItemButton = memo(function KitchenItemButton(props: KitchenItemButtonProps): ReactNode {
  const { orderId, destination, item, stage } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { advanceItem, isPending } = useAdvanceItem(orderId, item, stage);

  const isVoided = item.qty === 0;
  const isAdvancing = props.isPressed || isPending;
  const dish = formatOrderItems([{ name: item.name, qty: isVoided ? sumQuantities(item.voids) : item.qty }]);
  const details = listItemDetails(t, item, props.isStopped);

  function handlePress(): void {
    props.onPress(item.id);
    advanceItem();
  }

  return (
    <ScalePressable
      aria-label={`${t(`kitchen.stages.${stage}.action`)}: ${dish}, ${destination}`}
      accessibilityHint={details.map(({ text }) => text).join('. ')}
      aria-busy={isAdvancing}
      disabled={isVoided || isAdvancing || !isOnline}
      onPress={handlePress}
      style={[styles.item, isVoided && styles.voidedItem, isAdvancing && styles.advancingItem]}
    >
      <Text variant="bodyStrong" tone={isOnline ? undefined : 'neutral'} style={isVoided && styles.voidedName}>
        {dish}
      </Text>
      {details.map(({ tone, text }) => (
        <Text key={tone} variant={tone === 'neutral' ? 'small' : 'label'} tone={tone}>
          {text}
        </Text>
      ))}
      {isAdvancing && (
        <View style={styles.advancingIcon}>
          <TickCircleIcon size={20} variant="Bold" color={colors.tones.success.foreground} />
        </View>
      )}
    </ScalePressable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  item: {
    justifyContent: 'center',
    gap: 1,
    minHeight: 52,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: RADIUS.icon,
    backgroundColor: colors.surfaceVariant,
  },
  voidedItem: { backgroundColor: colors.tones.danger.background },
  voidedName: { textDecorationLine: 'line-through', color: colors.tones.danger.foreground },
  advancingItem: { backgroundColor: colors.tones.success.background },
  // Out of the flow, so that a press never changes the row's height.
  advancingIcon: {
    position: 'absolute',
    right: -5,
    top: -5,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
}));
