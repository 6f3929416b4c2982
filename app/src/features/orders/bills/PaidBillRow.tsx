import { joinTableLabels, type Bill } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../data/useFormatters';
import { formatTableName } from '../orderText';
import { PAYMENT_METHOD_ICONS } from '../PaymentMethodPicker';

export const PaidBillRow = memo(function PaidBillRow({ bill }: { bill: Bill }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormatters();
  const navigation = useNavigation();
  const { method, paidAt } = bill;
  if (method === null || paidAt === null) return null;

  return (
    <Card variant="row" onPress={() => navigation.navigate('Bill', { billId: bill.id })}>
      <ListRow
        icon={PAYMENT_METHOD_ICONS[method]}
        tone="success"
        title={formatTableName(t, joinTableLabels(bill.tableLabels))}
        subtitle={`${formatTime(paidAt)} · ${t(`orders.paymentMethods.${method}`)}`}
        maxLineCount={1}
        trailing={
          <Text variant="bodyStrong" isTabular>
            {formatMoney(bill.total)}
          </Text>
        }
      />
    </Card>
  );
});
