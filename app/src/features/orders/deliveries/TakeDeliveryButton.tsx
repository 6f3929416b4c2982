import type { Delivery } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandButton } from '../../../common/CommandButton';
import type { ButtonProps } from '../../../components/Button';
import { showToast } from '../../../services/showToast';

interface TakeDeliveryButtonProps extends Pick<ButtonProps, 'size' | 'icon'> {
  delivery: Delivery;
}

export function TakeDeliveryButton({ delivery, ...buttonProps }: TakeDeliveryButtonProps): ReactNode {
  const { t } = useTranslation();
  const number = delivery.orderNumber;

  return (
    <CommandButton
      {...buttonProps}
      command="takeDelivery"
      input={{ deliveryId: delivery.id }}
      label={t('common.take')}
      accessibilityLabel={`${t('common.take')}: ${t('deliveries.numberedTitle', { number })}`}
      onSuccess={() => showToast({ kind: 'success', message: t('deliveries.takeSuccess', { number }) })}
    />
  );
}
