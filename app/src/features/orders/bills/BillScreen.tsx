import { buildBillLines, calculateBillTotal, isUnconfirmedOrder, joinTableLabels, type Bill } from '@kezek/domain';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandButton } from '../../../common/CommandButton';
import { QueryContent } from '../../../common/QueryContent';
import { Screen } from '../../../common/Screen';
import { Button } from '../../../components/Button';
import { CategoryIcon, RefreshIcon } from '../../../components/icons';
import { Notice } from '../../../components/Notice';
import { useLiveDocument } from '../../../data/queries/useLiveQuery';
import { useSession } from '../../../data/session/sessionContexts';
import { useFormatters } from '../../../data/useFormatters';
import { formatTableName } from '../orderText';
import { useTableGroup } from '../tables/useTableGroups';
import { BillLinesCard } from './BillLinesCard';
import { BillTotalCard } from './BillTotalCard';
import { CancelBillButton } from './CancelBillButton';
import { PaymentControls } from './PaymentControls';

export function BillScreen({ route }: StaticScreenProps<{ billId: string }>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { employee } = useSession();
  const navigation = useNavigation();
  const { billId } = route.params;
  const query = useLiveDocument('bills', billId);
  const tableGroup = useTableGroup(query.data?.tableIds[0]).data;

  // An open bill shows the table's live orders. Its stored total is what the guests were last told.
  const openGroup = tableGroup?.root.tableSession?.openBillId === billId ? tableGroup : undefined;
  const lines = openGroup ? buildBillLines(openGroup.orders, employee) : (query.data?.lines ?? []);
  const isOutdated = calculateBillTotal(lines) !== query.data?.total;

  function renderFooter(bill: Bill): ReactNode {
    if (bill.status === 'paid') {
      return (
        <Button
          label={t('orders.bill.backToTables')}
          icon={CategoryIcon}
          onPress={() => navigation.dispatch(StackActions.popTo('Orders', { section: 'tables' }))}
        />
      );
    }
    if (openGroup && isOutdated) {
      const input = { tableId: openGroup.root.id };
      return <CommandButton command="openBill" input={input} label={t('orders.bill.update')} icon={RefreshIcon} />;
    }
    return <PaymentControls bill={bill} hasUnconfirmedOrder={openGroup?.orders.some(isUnconfirmedOrder) ?? false} />;
  }

  return (
    <Screen
      title={t('orders.bill.title')}
      subtitle={query.data ? formatTableName(t, joinTableLabels(query.data.tableLabels)) : undefined}
      actions={query.data?.status === 'open' && <CancelBillButton billId={billId} />}
      footer={query.data && renderFooter(query.data)}
    >
      <QueryContent query={query}>
        {(bill) => (
          <>
            {isOutdated && (
              <Notice
                tone="warning"
                title={t('orders.bill.changedTitle')}
                text={t('orders.bill.changedText', { total: formatMoney(bill.total) })}
              />
            )}
            <BillTotalCard bill={bill} lines={lines} />
            {lines.length > 0 && <BillLinesCard lines={lines} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
