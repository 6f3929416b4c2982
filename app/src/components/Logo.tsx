import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { DARK_PALETTE, LIGHT_PALETTE } from '../theme/palettes';

/** The same drawing as assets/icon.png. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={LIGHT_PALETTE.primary} />
      <Path
        d="M34 28V72M34 56L51 42M47 52L66 72"
        stroke={LIGHT_PALETTE.onPrimary}
        strokeWidth={11}
        strokeLinecap="round"
        fill="none"
      />
      <Circle cx={66} cy={30} r={8} fill={DARK_PALETTE.brand} />
    </Svg>
  );
}
