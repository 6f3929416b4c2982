import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** A label and its value, on one line of a card. */
export function DetailRow({ label, value }: { label: string; value: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <Text tone="neutral" style={styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 16 },
  label: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
