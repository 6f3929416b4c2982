import type { Delivery, PaymentMethod } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useCommand } from '../../../data/commands/useCommand';
import { useOfflineReason } from '../../../data/connectivity/ConnectivityProvider';
import { useFormatters } from '../../../data/useFormatters';
import { showToast } from '../../../services/showToast';
import { PaymentMethodPicker } from '../PaymentMethodPicker';

interface DeliveryPaymentSheetProps {
  delivery: Delivery;
  onClose: () => void;
}

export function DeliveryPaymentSheet({ delivery, onClose }: DeliveryPaymentSheetProps): ReactNode {
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(delivery.total);
  const offlineReason = useOfflineReason();
  const completeDelivery = useCommand('completeDelivery');
  const [method, setMethod] = useState<PaymentMethod | null>(null);

  function handleSuccess(): void {
    onClose();
    showToast({ kind: 'success', message: t('deliveries.payment.success', { amount }) });
  }

  function handleSubmit(): void {
    if (method) completeDelivery.execute({ deliveryId: delivery.id, method }, { onSuccess: handleSuccess });
  }

  return (
    <BottomSheet
      title={t('deliveries.payment.title')}
      subtitle={t('deliveries.numberedTitle', { number: delivery.orderNumber })}
      onClose={onClose}
      footer={
        <Button
          label={t('deliveries.payment.confirm')}
          isLoading={completeDelivery.isPending}
          disabledReason={offlineReason ?? (method ? undefined : t('orders.bill.chooseMethod'))}
          onPress={handleSubmit}
        />
      }
    >
      <Text variant="display" isTabular>
        {amount}
      </Text>
      <PaymentMethodPicker value={method} onChange={setMethod} />
    </BottomSheet>
  );
}
