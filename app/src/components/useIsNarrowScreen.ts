import { useWindowDimensions } from 'react-native';

const NARROW_SCREEN_WIDTH = 350;

/** True on a small phone, or where enlarged text makes the screen as tight as one. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_SCREEN_WIDTH;
}
