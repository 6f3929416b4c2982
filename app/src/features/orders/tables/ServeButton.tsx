import { listReadyItems, type Order } from '@kezek/domain';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../../components/Button';
import { useOfflineReason } from '../../../data/connectivity/ConnectivityProvider';
import { useServeItems } from './useServeItems';

interface ServeButtonProps extends Pick<ButtonProps, 'label' | 'accessibilityLabel'> {
  order: Order;
}

/** Marks every ready dish of `order` as served. */
export function ServeButton({ order, ...buttonProps }: ServeButtonProps): ReactNode {
  const { serveItems, isPending } = useServeItems(order.id);

  return (
    <Button
      {...buttonProps}
      variant="secondary"
      size="compact"
      isLoading={isPending}
      disabledReason={useOfflineReason()}
      onPress={() => serveItems(listReadyItems(order))}
    />
  );
}
