import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../../../components/layoutStyles';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../data/useFormatters';

export function DeliveryAmountRow({ label, amount }: { label: string; amount: number }): ReactNode {
  const formattedAmount = useFormatters().formatMoney(amount);

  return (
    <View accessible aria-label={`${label}: ${formattedAmount}`} style={layoutStyles.spacedRow}>
      <Text tone="neutral" style={layoutStyles.shrink}>
        {label}
      </Text>
      <Text variant="headingLarge" isTabular>
        {formattedAmount}
      </Text>
    </View>
  );
}
