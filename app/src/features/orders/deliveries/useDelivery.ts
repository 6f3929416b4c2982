import type { Delivery } from '@kezek/domain';
import { useEffect } from 'react';
import { useLiveDocument, type LiveQuery } from '../../../data/queries/useLiveQuery';
import { useOpenDeliveries } from './useOpenDeliveries';

/** Prefers the list's copy, so that the address opens at once and without a connection. */
export function useDelivery(deliveryId: string): LiveQuery<Delivery | null> {
  const deliveryDocument = useLiveDocument('deliveries', deliveryId);
  const listedDelivery = useOpenDeliveries().data?.find(({ id }) => id === deliveryId);
  const { retry } = deliveryDocument;

  // The rules end the document's listener while a colleague holds the delivery; it restarts once the delivery is back.
  useEffect(() => {
    if (listedDelivery) retry();
  }, [listedDelivery, retry]);

  return listedDelivery ? { data: listedDelivery, status: 'ready', retry } : deliveryDocument;
}
