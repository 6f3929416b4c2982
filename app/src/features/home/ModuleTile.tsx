import type { ModuleName } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MODULE_ICONS, openModule } from '../../common/modules';
import { Badge } from '../../components/Badge';
import { IconContainer } from '../../components/IconContainer';
import { ScalePressable } from '../../components/ScalePressable';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { createStylesHook, RADIUS } from '../../theme/theme';
import { useBookingCaption } from '../bookings';
import { useCallCaption } from '../calls';
import { useChecklistCaption } from '../checklists';
import { useOrderCaption } from '../orders';
import { usePassCaption } from '../passes';
import { useQueueCaption } from '../queue';
import { useRequestCaption } from '../requests';
import { useTaskCaption } from '../tasks';
import { useTimeCaption } from '../time';

/** Each returns undefined until its data has loaded. A tile is keyed by its module, so its hook never changes. */
const CAPTION_HOOKS: Record<ModuleName, () => string | undefined> = {
  orders: useOrderCaption,
  calls: useCallCaption,
  time: useTimeCaption,
  checklists: useChecklistCaption,
  queue: useQueueCaption,
  requests: useRequestCaption,
  bookings: useBookingCaption,
  passes: usePassCaption,
  tasks: useTaskCaption,
};

/** The fewer the modules, the larger their tiles. */
const TILE_METRICS = {
  small: { iconSize: 40, paddingVertical: 11, titleVariant: 'bodyStrong', captionVariant: 'small' },
  medium: { iconSize: 56, paddingVertical: 22, titleVariant: 'heading', captionVariant: 'caption' },
  large: { iconSize: 88, paddingVertical: 48, titleVariant: 'title', captionVariant: 'body' },
} as const;

export type TileSize = keyof typeof TILE_METRICS;

interface ModuleTileProps {
  moduleName: ModuleName;
  unreadCount: number;
  size: TileSize;
}

export function ModuleTile({ moduleName, unreadCount, size }: ModuleTileProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const useCaption = CAPTION_HOOKS[moduleName];
  const caption = useCaption();
  const title = t(`modules.${moduleName}`);
  const hint = [caption, unreadCount > 0 && t('common.unreadCount', { count: unreadCount })].filter(Boolean).join(', ');
  const { iconSize, paddingVertical, titleVariant, captionVariant } = TILE_METRICS[size];

  return (
    <ScalePressable
      role="link"
      aria-label={title}
      accessibilityHint={hint}
      onPress={() => openModule(navigation, moduleName)}
      style={[styles.tile, { paddingVertical, gap: iconSize / 6 }]}
    >
      <IconContainer icon={MODULE_ICONS[moduleName]} size={iconSize} />
      <View style={styles.texts}>
        <Text
          variant={titleVariant}
          isCentered
          numberOfLines={1}
          style={size === 'small' && { fontSize: isNarrowScreen ? 13 : 14 }}
        >
          {title}
        </Text>
        <Text variant={captionVariant} tone="neutral" isCentered numberOfLines={2}>
          {caption ?? '…'}
        </Text>
      </View>
      <Badge count={unreadCount} style={size === 'small' ? styles.smallBadge : styles.badge} />
    </ScalePressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  texts: { alignSelf: 'stretch' },
  smallBadge: { position: 'absolute', top: 8, right: 8 },
  badge: { position: 'absolute', top: 14, right: 14 },
}));
