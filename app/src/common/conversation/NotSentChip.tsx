import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WarningIcon } from '../../components/icons';
import { layoutStyles } from '../../components/layoutStyles';
import { StatusChip } from '../../components/StatusChip';

export function NotSentChip(): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={layoutStyles.row}>
      <StatusChip label={t('conversations.notSent')} tone="danger" icon={WarningIcon} />
    </View>
  );
}
