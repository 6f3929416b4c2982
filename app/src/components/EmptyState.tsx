import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { IconContainer } from './IconContainer';
import { SearchIcon, type Icon } from './icons';
import { Text } from './Text';

interface EmptyStateProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  /** What will appear here, or what to do next. */
  text: string;
  /** A button. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, text, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconContainer icon={icon} tone={tone} size={72} />
      <View style={styles.texts}>
        <Text variant="headingLarge" isCentered>
          {title}
        </Text>
        <Text tone="neutral" isCentered>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function NoSearchResults({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState icon={SearchIcon} title={t('common.states.noResultsTitle')} text={t('common.states.noResultsText')}>
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    paddingHorizontal: 12,
    paddingTop: 24,
    paddingBottom: 40,
  },
  texts: { gap: 6, maxWidth: 300 },
});
