import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { useFormatters } from '../../data/useFormatters';
import { useNow } from '../../data/useNow';
import { createStylesHook } from '../../theme/theme';

export function CurrentTimeMarker(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const styles = useStyles();

  return (
    <View style={[layoutStyles.row, styles.marker]}>
      <Text variant="label" tone="accent" isTabular>
        {formatTime(useNow())}
      </Text>
      <View style={styles.line} />
      <Text variant="label" tone="accent">
        {t('bookings.now')}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  marker: { paddingHorizontal: 4 },
  line: { flex: 1, height: 2, borderRadius: 1, backgroundColor: colors.brand },
}));
