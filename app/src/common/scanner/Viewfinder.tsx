import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { CameraOffIcon, ScanIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { useDevicePermission } from '../../data/useDevicePermission';
import type { CameraPreviewProps } from '../../services/ScannerService';
import { useServices } from '../../services/Services';
import { DARK_PALETTE } from '../../theme/palettes';
import { createStylesHook, RADIUS } from '../../theme/theme';

const FRAME_CORNERS_PATH =
  'M2 24V14A12 12 0 0 1 14 2H24M76 2H86A12 12 0 0 1 98 14V24M98 76V86A12 12 0 0 1 86 98H76M24 98H14A12 12 0 0 1 2 86V76';

/** The camera preview, or what to do when the camera is not allowed. */
export function Viewfinder({ onScan }: CameraPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { scanner, device } = useServices();
  const { status, requestPermission } = useDevicePermission('camera', scanner);
  const isFocused = useIsFocused();
  const styles = useStyles();

  if (status === 'requestable') {
    return (
      <Card>
        <EmptyState icon={ScanIcon} title={t('scanner.allowTitle')} text={t('scanner.allowText')}>
          <Button label={t('scanner.allow')} size="compact" onPress={requestPermission} />
        </EmptyState>
      </Card>
    );
  }
  if (status === 'denied') {
    return (
      <Card>
        <EmptyState icon={CameraOffIcon} tone="warning" title={t('scanner.deniedTitle')} text={t('scanner.deniedText')}>
          <Button
            label={t('common.openSettings')}
            variant="secondary"
            size="compact"
            onPress={() => device.openSettings()}
          />
        </EmptyState>
      </Card>
    );
  }
  return (
    <View style={styles.viewfinder}>
      {status === 'granted' && isFocused && <scanner.CameraPreview onScan={onScan} />}
      <View style={styles.frame}>
        <Svg viewBox="0 0 100 100" width="100%" height="100%">
          <Path
            d={FRAME_CORNERS_PATH}
            stroke={DARK_PALETTE.brand}
            strokeWidth={2.5}
            strokeLinecap="round"
            fill="none"
          />
        </Svg>
      </View>
      <Text variant="label" isCentered style={styles.hint}>
        {t('scanner.hint')}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  viewfinder: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: DARK_PALETTE.surfaceVariant,
  },
  frame: { width: '60%', aspectRatio: 1 },
  hint: {
    position: 'absolute',
    bottom: 14,
    maxWidth: '92%',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.row,
    overflow: 'hidden',
    color: DARK_PALETTE.textPrimary,
    backgroundColor: colors.scrim,
  },
}));
