import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook, RADIUS } from '../theme/theme';
import { IconButton } from './IconButton';
import { AddIcon, MinusIcon } from './icons';
import { Text } from './Text';

interface StepperProps {
  /** What is counted, for screen readers. */
  name: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
}

export function Stepper({ name, value, minimum, maximum, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={MinusIcon}
        variant="secondary"
        label={t('common.decrease', { name })}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="heading" isTabular isCentered aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={AddIcon}
        variant="secondary"
        label={t('common.increase', { name })}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceVariant,
  },
  value: { minWidth: 24 },
}));
