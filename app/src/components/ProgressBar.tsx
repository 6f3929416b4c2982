import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { createStylesHook, RADIUS, useTheme } from '../theme/theme';

interface ProgressBarProps {
  /** From 0; the part above 1 is drawn as a separate segment. */
  ratio: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ ratio, label, tone }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const isExceeded = ratio > 1;
  const filledPercent = 100 * (isExceeded ? 1 / ratio : ratio);
  const backgroundColor = tone ? colors.tones[tone].foreground : colors.brand;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * Math.min(ratio, 1))}
      style={styles.track}
    >
      <View style={[!isExceeded && styles.roundedFill, { width: `${filledPercent}%`, backgroundColor }]} />
      {isExceeded && <View style={styles.excess} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    gap: 2,
    height: 10,
    borderRadius: RADIUS.full,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  roundedFill: { borderRadius: RADIUS.full },
  excess: { flex: 1, backgroundColor: colors.tones.warning.foreground },
}));
