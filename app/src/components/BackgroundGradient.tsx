import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/theme';

const GRADIENTS = [
  { cx: '85%', cy: '4%', opacity: 0.36 },
  { cx: '15%', cy: '82%', opacity: 0.2 },
];

export const BackgroundGradient = memo(function BackgroundGradient(): ReactNode {
  const { colors } = useTheme();
  const idPrefix = useId();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {GRADIENTS.map(({ cx, cy, opacity }, index) => (
            <RadialGradient key={index} id={`${idPrefix}${index}`} cx={cx} cy={cy} r="60%">
              <Stop offset={0} stopColor={colors.backgroundGradient} stopOpacity={opacity} />
              <Stop offset={1} stopColor={colors.backgroundGradient} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GRADIENTS.map((_, index) => (
          <Rect key={index} width={100} height={100} fill={`url(#${idPrefix}${index})`} />
        ))}
      </Svg>
    </View>
  );
});
