import type { Delivery } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandButton } from '../../../common/CommandButton';
import { Button } from '../../../components/Button';
import { BagIcon, TickCircleIcon, TruckIcon } from '../../../components/icons';
import { useOfflineReason } from '../../../data/connectivity/ConnectivityProvider';
import { useFormatters } from '../../../data/useFormatters';
import { DeliveryPaymentSheet } from './DeliveryPaymentSheet';
import { TakeDeliveryButton } from './TakeDeliveryButton';

/** An open delivery's next step: Take, then Picked up, then Delivered. */
export function DeliveryActionButton({ delivery }: { delivery: Delivery }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const offlineReason = useOfflineReason();
  const [isPaymentOpen, setIsPaymentOpen] = useState(false);

  if (delivery.status === 'new') return <TakeDeliveryButton delivery={delivery} icon={TruckIcon} />;
  if (delivery.status === 'taken') {
    return (
      <CommandButton
        command="pickUpDelivery"
        input={{ deliveryId: delivery.id }}
        label={t('deliveries.pickUp')}
        icon={BagIcon}
        disabledReason={delivery.isReady ? undefined : t('errors.delivery_not_ready')}
      />
    );
  }
  return (
    <>
      <Button
        label={`${t('deliveries.complete')} · ${formatMoney(delivery.total)}`}
        icon={TickCircleIcon}
        disabledReason={offlineReason}
        onPress={() => setIsPaymentOpen(true)}
      />
      {isPaymentOpen && <DeliveryPaymentSheet delivery={delivery} onClose={() => setIsPaymentOpen(false)} />}
    </>
  );
}
