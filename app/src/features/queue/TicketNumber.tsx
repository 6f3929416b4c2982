import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';

/** Large enough for a guest to read across a counter. */
export function TicketNumber({ number }: { number: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <Text
      role="heading"
      aria-label={t('queue.ticket', { number })}
      variant="display"
      isCentered
      isTabular
      allowFontScaling={false}
      style={styles.number}
    >
      {number}
    </Text>
  );
}

const styles = StyleSheet.create({ number: { fontSize: 76, lineHeight: 84, letterSpacing: -2 } });
