import type { ModuleName } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MODULE_ICONS, openModule } from '../../common/modules';
import { Badge } from '../../components/Badge';
import { IconContainer } from '../../components/IconContainer';
import { ChevronRightIcon } from '../../components/icons';
import { layoutStyles } from '../../components/layoutStyles';
import { ScalePressable } from '../../components/ScalePressable';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { createStylesHook, RADIUS, useTheme } from '../../theme/theme';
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

interface ModuleTileProps {
  moduleName: ModuleName;
  unreadCount: number;
  isFullWidth: boolean;
}

export function ModuleTile({ moduleName, unreadCount, isFullWidth }: ModuleTileProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const useCaption = CAPTION_HOOKS[moduleName];
  const caption = useCaption();
  const title = t(`modules.${moduleName}`);
  const hint = [caption, unreadCount > 0 && t('common.unreadCount', { count: unreadCount })].filter(Boolean).join(', ');

  return (
    <ScalePressable
      role="link"
      aria-label={title}
      accessibilityHint={hint}
      onPress={() => openModule(navigation, moduleName)}
      style={[styles.tile, isFullWidth && styles.fullWidthTile]}
    >
      <IconContainer icon={MODULE_ICONS[moduleName]} size={isFullWidth ? 60 : 40} />
      <View style={isFullWidth ? layoutStyles.fill : styles.centeredTexts}>
        <Text
          variant={isFullWidth ? 'headingLarge' : 'bodyStrong'}
          isCentered={!isFullWidth}
          numberOfLines={1}
          style={!isFullWidth && { fontSize: isNarrowScreen ? 13 : 14 }}
        >
          {title}
        </Text>
        <Text variant={isFullWidth ? 'body' : 'small'} tone="neutral" isCentered={!isFullWidth} numberOfLines={2}>
          {caption ?? '…'}
        </Text>
      </View>
      <Badge count={unreadCount} style={!isFullWidth && styles.cornerBadge} />
      {isFullWidth && <ChevronRightIcon size={20} color={colors.textSecondary} />}
    </ScalePressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 7,
    paddingVertical: 11,
    paddingHorizontal: 4,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  fullWidthTile: { flexDirection: 'row', gap: 14, paddingVertical: 20, paddingHorizontal: 16 },
  centeredTexts: { alignSelf: 'stretch' },
  cornerBadge: { position: 'absolute', top: 8, right: 8 },
}));
