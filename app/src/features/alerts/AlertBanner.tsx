import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSpringValue } from '../../components/animation';
import { IconButton } from '../../components/IconButton';
import { ChevronUpIcon, type Icon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import type { Tone } from '../../theme/palettes';
import { createStylesHook, FLOATING_SHADOW, GAP, RADIUS } from '../../theme/theme';

const VISIBLE_DURATION_MS = 5000;
const HIDDEN_OFFSET = -140;

export interface BannerContent {
  icon: Icon;
  tone: Tone;
  title: string;
  body: string;
  onPress: () => void;
}

export function AlertBanner({ content, onDismiss }: { content: BannerContent; onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const translateY = useSpringValue(0, HIDDEN_OFFSET);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(content.title);
    const timeout = setTimeout(onDismiss, VISIBLE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [content, onDismiss]);

  function handlePress(): void {
    onDismiss();
    content.onPress();
  }

  return (
    <Animated.View
      testID="alert-banner"
      style={[styles.banner, { top: Math.max(insets.top, GAP), transform: [{ translateY }] }]}
    >
      <ListRow
        icon={content.icon}
        tone={content.tone}
        title={content.title}
        subtitle={content.body}
        maxLineCount={2}
        onPress={handlePress}
        trailing={
          <IconButton icon={ChevronUpIcon} variant="secondary" label={t('alerts.banner.dismiss')} onPress={onDismiss} />
        }
      />
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    position: 'absolute',
    left: GAP,
    right: GAP,
    padding: 12,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
