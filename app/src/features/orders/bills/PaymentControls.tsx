import type { Bill, CommandError, PaymentMethod } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { TickCircleIcon } from '../../../components/icons';
import { useCommand } from '../../../data/commands/useCommand';
import { useOfflineReason } from '../../../data/connectivity/ConnectivityProvider';
import { useFormatters } from '../../../data/useFormatters';
import { formatError } from '../../../i18n/formatError';
import { showToast } from '../../../services/showToast';
import { PaymentMethodPicker } from '../PaymentMethodPicker';

export function PaymentControls({
  bill,
  hasUnconfirmedOrder,
}: {
  bill: Bill;
  hasUnconfirmedOrder: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const offlineReason = useOfflineReason();
  const payBill = useCommand('payBill');
  const [method, setMethod] = useState<PaymentMethod | null>(null);

  function handleError({ code, params }: CommandError): void {
    const shownParams = code === 'bill_changed' ? { total: formatMoney(Number(params.total)) } : params;
    showToast({ kind: 'error', message: formatError(t, { code, params: shownParams }) });
  }

  function getDisabledReason(): string | undefined {
    if (hasUnconfirmedOrder) return t('errors.order_unconfirmed');
    return method ? undefined : t('orders.bill.chooseMethod');
  }

  return (
    <>
      <PaymentMethodPicker value={method} onChange={setMethod} />
      <Button
        label={t('orders.bill.markPaid')}
        icon={TickCircleIcon}
        isLoading={payBill.isPending}
        disabledReason={offlineReason ?? getDisabledReason()}
        onPress={() =>
          method && payBill.execute({ billId: bill.id, method, expectedTotal: bill.total }, { onError: handleError })
        }
      />
    </>
  );
}
