import { PAYMENT_METHODS, type PaymentMethod } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BankIcon, CardIcon, CashIcon, WalletIcon, type Icon } from '../../components/icons';
import { ScalePressable } from '../../components/ScalePressable';
import { Text } from '../../components/Text';
import { createStylesHook, RADIUS, useTheme } from '../../theme/theme';

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, Icon> = {
  cash: CashIcon,
  card: CardIcon,
  transfer: BankIcon,
  other: WalletIcon,
};

interface PaymentMethodPickerProps {
  value: PaymentMethod | null;
  onChange: (method: PaymentMethod) => void;
}

export function PaymentMethodPicker({ value, onChange }: PaymentMethodPickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View role="radiogroup" style={styles.options}>
      {PAYMENT_METHODS.map((method) => {
        const MethodIcon = PAYMENT_METHOD_ICONS[method];
        const isSelected = method === value;
        const tone = isSelected ? 'accent' : 'neutral';

        return (
          <ScalePressable
            key={method}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(method)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <MethodIcon size={22} color={colors.tones[tone].foreground} variant={isSelected ? 'Bold' : 'Linear'} />
            <Text variant="chip" tone={tone} isCentered>
              {t(`orders.paymentMethods.${method}`)}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 4,
    minWidth: '20%',
    paddingVertical: 10,
    paddingHorizontal: 2,
    borderRadius: RADIUS.row,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.brand, backgroundColor: colors.tones.accent.background },
}));
