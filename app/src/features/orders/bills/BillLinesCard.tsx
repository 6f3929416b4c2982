import type { BillLine } from '@kezek/domain';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Text } from '../../../components/Text';
import { OrderLineRow } from '../OrderLineRow';
import { formatTableName } from '../orderText';

/** `lines` of one order are adjacent, and get one heading. */
export function BillLinesCard({ lines }: { lines: BillLine[] }): ReactNode {
  const { t } = useTranslation();
  const hasSeveralTables = new Set(lines.map((line) => line.tableId)).size > 1;

  function formatOrderHeading({ orderNumber, tableLabel, employeeName }: BillLine): string {
    const tableName = hasSeveralTables && formatTableName(t, tableLabel);
    return [t('orders.orderNumber', { number: orderNumber }), tableName, employeeName].filter(Boolean).join(' · ');
  }

  return (
    <Card>
      {lines.map((line, index) => {
        const isFirstOfOrder = line.orderId !== lines[index - 1]?.orderId;
        return (
          <Fragment key={`${line.orderId}/${line.itemId}`}>
            {isFirstOfOrder && index > 0 && <Divider />}
            {isFirstOfOrder && (
              <Text role="heading" variant="label" tone="neutral">
                {formatOrderHeading(line)}
              </Text>
            )}
            <OrderLineRow line={line} />
          </Fragment>
        );
      })}
    </Card>
  );
}
