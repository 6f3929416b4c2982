import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from './IconButton';
import { ChevronLeftIcon } from './icons';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';
import { useIsNarrowScreen } from './useIsNarrowScreen';

/** The width of a title character, and of what surrounds the title, in points. */
const TITLE_CHARACTER_WIDTH = 15;
const HEADER_CONTROLS_WIDTH = 150;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Replaces the back button. */
  leading?: ReactNode;
  /** `IconButton`s. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, leading, actions }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isCrowded = useIsNarrowScreen() && Boolean(actions);
  const isLongTitle = isCrowded || title.length * TITLE_CHARACTER_WIDTH > width - HEADER_CONTROLS_WIDTH;

  return (
    <View style={styles.header}>
      {leading ?? (onBack && <IconButton icon={ChevronLeftIcon} label={t('common.back')} onPress={onBack} />)}
      <View style={layoutStyles.fill}>
        <Text role="heading" variant={isLongTitle ? 'headingLarge' : 'title'} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="neutral" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 54 },
  actions: { flexDirection: 'row', gap: 8 },
});
