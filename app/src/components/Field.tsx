import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, RADIUS } from '../theme/theme';
import { Text } from './Text';

interface FieldProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A form control with its label above and its error below. */
export function Field({ label, error, children }: FieldProps): ReactNode {
  const styles = useFieldStyles();

  return (
    <View style={styles.field}>
      <Text variant="label" tone="neutral">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="label" tone="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

export const useFieldStyles = createStylesHook(({ colors, typography }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 13,
    borderRadius: RADIUS.row,
    borderWidth: 1.5,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  focusedBox: { borderColor: colors.brand },
  invalidBox: { borderColor: colors.tones.danger.foreground },
  input: {
    ...typography.body,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    fontSize: 16,
    paddingVertical: 12,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 88, maxHeight: 180, textAlignVertical: 'top' },
}));
