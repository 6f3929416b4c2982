import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { createStylesHook, RADIUS, useTheme } from '../theme/theme';
import { useFieldStyles } from './Field';
import { IconButton } from './IconButton';
import { CloseCircleIcon, SearchIcon } from './icons';
import { MAX_FONT_SCALE } from './Text';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** The placeholder and accessibility label; "Search" by default. */
  label?: string;
  isOnCard?: boolean;
}

export function SearchField({ value, onChangeText, label, isOnCard = false }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();

  return (
    <View style={[styles.box, isOnCard && styles.boxOnCard]}>
      <SearchIcon size={20} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={label ?? t('common.search')}
        placeholder={label ?? t('common.search')}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        style={fieldStyles.input}
      />
      {value !== '' && (
        <IconButton
          icon={CloseCircleIcon}
          label={t('common.clearSearch')}
          variant={isOnCard ? 'secondary' : 'surface'}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: RADIUS.row,
    backgroundColor: colors.surface,
  },
  boxOnCard: { backgroundColor: colors.surfaceVariant },
}));
