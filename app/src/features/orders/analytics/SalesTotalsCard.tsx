import type { SalesReport } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { layoutStyles } from '../../../components/layoutStyles';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../data/useFormatters';
import type { TextVariant } from '../../../theme/theme';

function Metric({ label, value, variant }: { label: string; value: string; variant: TextVariant }): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={layoutStyles.grow}>
      <Text variant="label" tone="neutral">
        {label}
      </Text>
      <Text variant={variant} isTabular>
        {value}
      </Text>
    </View>
  );
}

export function SalesTotalsCard({ report }: { report: SalesReport }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return (
    <Card>
      <Metric label={t('analytics.revenue')} value={formatMoney(report.revenue)} variant="figure" />
      <Divider />
      <View style={layoutStyles.wrappingRow}>
        <Metric label={t('analytics.bills')} value={String(report.billCount)} variant="headingLarge" />
        <Metric label={t('analytics.averageBill')} value={formatMoney(report.averageBill)} variant="headingLarge" />
      </View>
    </Card>
  );
}
