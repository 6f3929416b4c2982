import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import type { Icon } from './icons';

interface IconContainerProps {
  icon: Icon;
  tone?: Tone;
  size?: number;
}

export function IconContainer({ icon: ContainedIcon, tone = 'accent', size = 40 }: IconContainerProps): ReactNode {
  const { background, foreground } = useTheme().colors.tones[tone];

  return (
    <View
      aria-hidden
      style={[styles.container, { width: size, height: size, borderRadius: size * 0.3, backgroundColor: background }]}
    >
      <ContainedIcon size={Math.round(size * 0.53)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', justifyContent: 'center' } });
