import type { MarkReceipt } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useSpringValue } from '../../components/animation';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { TickCircleIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { useFormatters } from '../../data/useFormatters';
import { useTheme } from '../../theme/theme';

const INITIAL_ICON_SCALE = 0.4;
const ICON_DELAY_MS = 120;

export function MarkSuccessSheet({ receipt, onClose }: { receipt: MarkReceipt; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { colors } = useTheme();
  const scale = useSpringValue(1, INITIAL_ICON_SCALE, ICON_DELAY_MS);

  return (
    <BottomSheet
      title={t(`time.marked.${receipt.kind}`)}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <View style={styles.content}>
        <Animated.View style={{ transform: [{ scale }] }}>
          <TickCircleIcon size={84} color={colors.tones.success.foreground} variant="Bold" />
        </Animated.View>
        <Text variant="display" isTabular>
          {formatTime(receipt.at)}
        </Text>
        <Text tone="neutral" isCentered>
          {t(`time.greetings.${receipt.kind}`)}
        </Text>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center', gap: 4, paddingVertical: 12 } });
