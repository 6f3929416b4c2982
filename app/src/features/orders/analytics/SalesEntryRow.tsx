import type { RankedSalesEntry, SalesDimension } from '@kezek/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../data/useFormatters';
import { formatEntryName } from './formatEntryName';

interface SalesEntryRowProps extends RankedSalesEntry {
  dimension: SalesDimension;
  /** The revenue that fills the bar. */
  maxRevenue: number;
}

export const SalesEntryRow = memo(function SalesEntryRow(props: SalesEntryRowProps): ReactNode {
  const { dimension, maxRevenue, ...entry } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const name = formatEntryName(t, dimension, entry);

  return (
    <Card variant="row">
      <ListRow
        title={name}
        subtitle={t(dimension === 'dishes' ? 'analytics.portionCount' : 'analytics.billCount', { count: entry.count })}
        trailing={
          <Text variant="bodyStrong" isTabular>
            {formatMoney(entry.revenue)}
          </Text>
        }
      />
      <ProgressBar label={name} ratio={entry.revenue / Math.max(maxRevenue, 1)} />
    </Card>
  );
});
