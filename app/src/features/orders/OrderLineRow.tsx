import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { useFormatters } from '../../data/useFormatters';

interface OrderLineRowProps {
  line: { name: string; qty: number; price: number };
  /** Replaces the line's amount. */
  trailing?: ReactNode;
  /** Details under the name. */
  children?: ReactNode;
}

/** Quantity, name and amount: one line of an order, a draft or a bill. */
export function OrderLineRow({ line: { name, qty, price }, trailing, children }: OrderLineRowProps): ReactNode {
  const { formatMoney } = useFormatters();
  const tone = qty === 0 ? 'neutral' : undefined;

  return (
    <View style={styles.row}>
      <Text variant="bodyStrong" tone={tone} isTabular style={styles.quantity}>
        {qty}×
      </Text>
      <View style={layoutStyles.fill}>
        <Text variant="bodyStrong" tone={tone} style={qty === 0 && styles.voidedName}>
          {name}
        </Text>
        {children}
      </View>
      {trailing ?? (
        <Text variant="bodyStrong" isTabular>
          {formatMoney(price * qty)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  quantity: { minWidth: 26 },
  voidedName: { textDecorationLine: 'line-through' },
});
