import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../../../../common/OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from '../../../../components/ScreenHeader';
import { useIsKeyboardVisible } from '../../../../components/useIsKeyboardVisible';
import type { MapViewProps } from '../../../../services/MapService';
import { useServices } from '../../../../services/Services';
import { GAP, GUTTER, useTheme } from '../../../../theme/theme';

/** The height of map that the panel always leaves visible. */
const MIN_MAP_HEIGHT = 150;

interface MapScreenProps extends Omit<ScreenHeaderProps, 'onBack'> {
  map: Omit<MapViewProps, 'insets'>;
  /** `MapButton`s, in a row above the panel. */
  controls?: ReactNode;
  /** A `MapPanel`. */
  children: ReactNode;
}

/** The frame of a screen whose map fills the display, under the header and a floating panel. */
export function MapScreen({ map, controls, children, ...headerProps }: MapScreenProps): ReactNode {
  const { MapView } = useServices().map;
  const { background } = useTheme().colors;
  const navigation = useNavigation();
  const safeArea = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const isKeyboardVisible = useIsKeyboardVisible();
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);

  return (
    <View style={styles.screen}>
      <MapView {...map} insets={{ top, bottom }} />
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View
          onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.height)}
          style={[styles.top, { paddingTop: Math.max(safeArea.top, GAP) + 6 }]}
        >
          <LinearGradient
            colors={[background, `${background}E6`, `${background}00`]}
            locations={[0, 0.66, 1]}
            style={styles.gradient}
          />
          <OfflineBanner />
          <ScreenHeader {...headerProps} onBack={navigation.goBack} />
        </View>
        <View
          onLayout={({ nativeEvent }) => setBottom(nativeEvent.layout.height)}
          style={[
            styles.bottom,
            { maxHeight: windowHeight - top - MIN_MAP_HEIGHT, paddingBottom: Math.max(safeArea.bottom, 12) },
          ]}
        >
          {!isKeyboardVisible && <View style={styles.controls}>{controls}</View>}
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
  top: { gap: GAP, paddingHorizontal: GUTTER },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -36, pointerEvents: 'none' },
  bottom: { flexShrink: 1, gap: GAP, paddingHorizontal: 12, pointerEvents: 'box-none' },
  controls: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: 6,
    paddingHorizontal: 4,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
});
