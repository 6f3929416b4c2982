import { useTranslation } from 'react-i18next';
import { useOpenDeliveries } from './useOpenDeliveries';

export function useDeliveryCaption(): string | undefined {
  const { t } = useTranslation();
  const deliveries = useOpenDeliveries().data;
  if (!deliveries) return undefined;

  const unclaimedCount = deliveries.filter((delivery) => delivery.status === 'new').length;

  if (unclaimedCount > 0) return t('deliveries.unclaimedCount', { count: unclaimedCount });
  return deliveries.length > 0 ? t('deliveries.activeCount', { count: deliveries.length }) : t('deliveries.emptyTitle');
}
