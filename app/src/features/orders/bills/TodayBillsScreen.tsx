import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList } from '../../../common/QueryList';
import { Screen } from '../../../common/Screen';
import { EmptyState } from '../../../components/EmptyState';
import { BillIcon } from '../../../components/icons';
import { useFormatters } from '../../../data/useFormatters';
import { useBusinessDate } from '../../../data/useNow';
import { PaidBillRow } from './PaidBillRow';
import { usePaidBills } from './usePaidBills';

export function TodayBillsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const businessDate = useBusinessDate();
  const bills = usePaidBills(businessDate);

  return (
    <Screen title={t('orders.bill.today')} subtitle={formatDate(businessDate, 'long')}>
      <QueryList
        query={bills}
        renderItem={(bill) => <PaidBillRow bill={bill} />}
        onEndReached={bills.loadMore}
        emptyState={
          <EmptyState icon={BillIcon} title={t('orders.bill.emptyTitle')} text={t('orders.bill.emptyText')} />
        }
      />
    </Screen>
  );
}
