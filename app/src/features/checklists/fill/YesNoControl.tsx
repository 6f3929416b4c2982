import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CloseCircleIcon, TickCircleIcon } from '../../../components/icons';
import { layoutStyles } from '../../../components/layoutStyles';
import { ScalePressable } from '../../../components/ScalePressable';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/Services';
import { RADIUS, useTheme } from '../../../theme/theme';

export const YES_OPTION = { answer: true, labelKey: 'common.yes', icon: TickCircleIcon, tone: 'success' } as const;
export const NO_OPTION = { answer: false, labelKey: 'common.no', icon: CloseCircleIcon, tone: 'danger' } as const;

interface YesNoControlProps {
  /** The question, for screen readers. */
  label: string;
  value: boolean | undefined;
  isDisabled: boolean;
  onChange: (value: boolean) => void;
}

export function YesNoControl({ label, value, isDisabled, onChange }: YesNoControlProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { device } = useServices();

  function handlePress(answer: boolean): void {
    device.playHaptic('selection');
    onChange(answer);
  }

  return (
    <View role="radiogroup" style={layoutStyles.row}>
      {[YES_OPTION, NO_OPTION].map(({ answer, labelKey, icon: OptionIcon, tone: selectedTone }) => {
        const isSelected = value === answer;
        const tone = isSelected ? selectedTone : 'neutral';
        const { background, foreground } = colors.tones[tone];

        return (
          <ScalePressable
            key={labelKey}
            role="radio"
            aria-label={`${t(labelKey)}: ${label}`}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => handlePress(answer)}
            style={[styles.option, { backgroundColor: background, borderColor: isSelected ? foreground : background }]}
          >
            <OptionIcon size={20} color={foreground} variant={isSelected ? 'Bold' : 'Linear'} />
            <Text variant="bodyStrong" tone={tone}>
              {t(labelKey)}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    flexDirection: 'row',
    gap: 8,
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.row,
  },
});
