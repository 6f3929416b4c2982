import { calculateUnpaidTotal, isBillableOrder, type TableGroupState } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CommandButton } from '../../../common/CommandButton';
import { Button } from '../../../components/Button';
import { AddSquareIcon } from '../../../components/icons';
import { layoutStyles } from '../../../components/layoutStyles';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { useFormatters } from '../../../data/useFormatters';

export function TableFooter({ group }: { group: TableGroupState }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const { id: tableId, tableSession } = group.root;

  function renderBillButton(): ReactNode {
    const label = `${t('orders.bill.title')} · ${formatMoney(calculateUnpaidTotal(group.orders))}`;
    const billId = tableSession?.openBillId;

    if (billId)
      return <Button label={label} variant="surface" onPress={() => navigation.navigate('Bill', { billId })} />;
    if (!group.orders.some(isBillableOrder)) return null;
    return (
      <CommandButton
        command="openBill"
        input={{ tableId }}
        label={label}
        variant="surface"
        onSuccess={(result) => navigation.navigate('Bill', result)}
      />
    );
  }

  return (
    <View style={layoutStyles.row}>
      {renderBillButton()}
      <Button
        label={t('orders.newOrder')}
        icon={isNarrowScreen ? undefined : AddSquareIcon}
        style={layoutStyles.fill}
        onPress={() => navigation.navigate('OrderEditor', { tableId })}
      />
    </View>
  );
}
