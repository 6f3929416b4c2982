import { MAX_SITE_RADIUS_METERS, MIN_SITE_RADIUS_METERS } from '@kezek/domain';
import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../../../components/layoutStyles';
import { Text } from '../../../../components/Text';
import { useFormatters } from '../../../../data/useFormatters';
import { MIN_TOUCH_SIZE, useTheme } from '../../../../theme/theme';

const RADIUS_STEP_METERS = 10;

interface RadiusSliderProps {
  radiusM: number;
  onChange: (radiusM: number) => void;
  onRelease: (radiusM: number) => void;
}

export function RadiusSlider({ radiusM, onChange, onRelease }: RadiusSliderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  // Slider is uncontrolled: passing each change back as `value` would move the thumb under the finger.
  const [initialRadiusM] = useState(radiusM);

  return (
    <View>
      <View style={layoutStyles.spacedRow}>
        <Text variant="label" tone="neutral">
          {t('sites.editor.radius')}
        </Text>
        <Text variant="headingLarge" isTabular>
          {formatDistance(radiusM)}
        </Text>
      </View>
      <View style={layoutStyles.row}>
        <Text variant="small" tone="neutral">
          {formatDistance(MIN_SITE_RADIUS_METERS)}
        </Text>
        <Slider
          accessibilityLabel={t('sites.editor.radius')}
          accessibilityValue={{ text: formatDistance(radiusM) }}
          minimumValue={MIN_SITE_RADIUS_METERS}
          maximumValue={MAX_SITE_RADIUS_METERS}
          step={RADIUS_STEP_METERS}
          value={initialRadiusM}
          tapToSeek
          minimumTrackTintColor={colors.brand}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.brand}
          onValueChange={(value) => onChange(Math.round(value))}
          onSlidingComplete={onRelease}
          style={styles.slider}
        />
        <Text variant="small" tone="neutral">
          {formatDistance(MAX_SITE_RADIUS_METERS)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: MIN_TOUCH_SIZE, marginVertical: -4 } });
