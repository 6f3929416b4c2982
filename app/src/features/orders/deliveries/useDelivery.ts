import type { Delivery } from '@kezek/domain';
import { useLiveDocument, type LiveQuery } from '../../../data/queries/useLiveQuery';
import { useOpenDeliveries } from './useOpenDeliveries';

/** Prefers the list's copy, so that the address opens at once and without a connection. */
export function useDelivery(deliveryId: string): LiveQuery<Delivery | null> {
  const deliveryDocument = useLiveDocument('deliveries', deliveryId);
  const listedDelivery = useOpenDeliveries().data?.find(({ id }) => id === deliveryId);

  return listedDelivery ? { data: listedDelivery, status: 'ready', retry: deliveryDocument.retry } : deliveryDocument;
}
