import type { MapService, MapViewProps } from '@kezek/app/src/services/MapService';
import type { Coordinates } from '@kezek/domain';
import { useIsFocused } from '@react-navigation/native';
import { createElement, useEffect, type ComponentType } from 'react';
import { FakeMapView } from './map/FakeMapView';

function createObservedMapView(onRender: (props: MapViewProps) => void): ComponentType<MapViewProps> {
  return function ObservedMapView(props) {
    const isFocused = useIsFocused();
    useEffect(() => {
      if (isFocused) onRender(props);
    }, [isFocused, props]);
    return createElement(FakeMapView, props);
  };
}

export class FakeMapService implements MapService {
  isAvailable = true;
  /** The props of the map that was last in view. */
  viewProps: MapViewProps | null = null;
  readonly MapView = createObservedMapView((props) => {
    this.viewProps = props;
  });

  pressMap(point: Coordinates): void {
    this.viewProps?.onPress?.(point);
  }

  dragPin(point: Coordinates): void {
    this.viewProps?.onPinDrag?.(point);
  }
}
