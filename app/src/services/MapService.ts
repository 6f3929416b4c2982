import type { Coordinates, MapBounds, Position } from '@kezek/domain';
import type { Icon } from 'iconsax-react-nativejs';
import type { ComponentType } from 'react';
import type { Tone } from '../theme/palettes';

/** The space, in points, that is left around `bounds` for pins and their captions. */
export const MAP_FIT_PADDING = { top: 28, right: 24, bottom: 28, left: 24 };

export interface MapPin extends Coordinates {
  id: string;
  /** Read by screen readers. */
  label: string;
  tone: Tone;
  /** A few characters inside the pin, such as `2/3`. */
  text?: string;
  /** Fills the pin if it has no `text`; otherwise it is a small badge. */
  icon?: Icon;
  /** Shown under the pin. */
  caption?: string;
  /** Draws a circle at true scale around the pin. */
  radiusM?: number;
  /** Enlarges the pin and draws it above the others. */
  isSelected?: boolean;
}

/** The heights, in points, of whatever covers the map's edges. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapViewProps {
  /**
   * The area to show, from `calculateMapBounds`. Each new object moves the camera, so keep it in state or memoize it.
   */
  bounds: MapBounds;
  pins: MapPin[];
  /** Drawn as a dot inside its circle of accuracy. */
  ownPosition: Position | null;
  insets?: MapInsets;
  /** A tap on the map itself, not on a pin. */
  onPress?: (point: Coordinates) => void;
  onPinPress?: (pinId: string) => void;
  /** Makes the pins draggable. Called when one is dropped. */
  onPinDrag?: (point: Coordinates) => void;
}

export interface MapService {
  /** False in a build with no Google Maps key, where `MapView` must not be rendered. */
  isAvailable: boolean;
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
}
