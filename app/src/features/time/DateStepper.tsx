import { addDays } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ChevronLeftIcon, ChevronRightIcon } from '../../components/icons';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { useFormatters } from '../../data/useFormatters';

export function DateStepper({ date, onChange }: { date: string; onChange: (date: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <View style={layoutStyles.row}>
      <IconButton icon={ChevronLeftIcon} label={t('time.previousDay')} onPress={() => onChange(addDays(date, -1))} />
      <Text aria-live="polite" variant="bodyStrong" isCentered style={layoutStyles.fill}>
        {formatDate(date, 'long')}
      </Text>
      <IconButton icon={ChevronRightIcon} label={t('time.nextDay')} onPress={() => onChange(addDays(date, 1))} />
    </View>
  );
}
