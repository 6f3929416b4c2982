import { calculateDistanceMeters, calculateMapBounds, type Coordinates, type Position } from '@kezek/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LocationProblemNotice } from '../../../common/location/LocationProblemNotice';
import { useLivePosition } from '../../../common/location/useLivePosition';
import { IconButton } from '../../../components/IconButton';
import { GpsIcon, HomeIcon } from '../../../components/icons';
import { useFormatters } from '../../../data/useFormatters';
import { useServices } from '../../../services/Services';
import { GAP, RADIUS } from '../../../theme/theme';

interface DeliveryMapProps {
  address: string;
  destination: Coordinates;
}

/** The destination and the courier's own position. Render it only where `map.isAvailable`. */
export function DeliveryMap({ address, destination }: DeliveryMapProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { MapView } = useServices().map;
  const livePosition = useLivePosition();
  const { position } = livePosition;
  // The camera fits the first position only, so that later ones do not undo the courier's panning.
  const [fittedPosition, setFittedPosition] = useState<Position | null>(null);
  if (position && !fittedPosition) setFittedPosition(position);

  const bounds = useMemo(
    () => calculateMapBounds(fittedPosition ? [destination, fittedPosition] : [destination]),
    [destination, fittedPosition],
  );
  const caption = position ? formatDistance(calculateDistanceMeters(position, destination)) : undefined;

  return (
    <>
      <View style={styles.map}>
        <MapView
          bounds={bounds}
          pins={[{ ...destination, id: 'destination', label: address, tone: 'accent', icon: HomeIcon, caption }]}
          ownPosition={position}
        />
        {position && (
          <View style={styles.control}>
            <IconButton
              icon={GpsIcon}
              label={t('deliveries.fitMap')}
              onPress={() => setFittedPosition({ ...position })}
            />
          </View>
        )}
      </View>
      <LocationProblemNotice livePosition={livePosition} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 230, borderRadius: RADIUS.card, overflow: 'hidden' },
  control: { position: 'absolute', top: GAP, right: GAP },
});
