import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../theme/theme';
import { Field, useFieldStyles } from './Field';
import type { Icon } from './icons';
import { MAX_FONT_SCALE } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  icon?: Icon;
  ref?: Ref<TextInput>;
}

/** Sits on a card or in a sheet. */
export function TextField({ label, error, icon: FieldIcon, ...inputProps }: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} error={error}>
      <View style={[styles.box, isFocused && styles.focusedBox, error !== undefined && styles.invalidBox]}>
        {FieldIcon && <FieldIcon size={20} color={colors.textSecondary} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.brand}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
      </View>
    </Field>
  );
}
