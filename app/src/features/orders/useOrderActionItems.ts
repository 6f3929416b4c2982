import type { ActionItem } from '../../common/ActionItem';
import { useDeliveryActionItems } from './deliveries/useDeliveryActionItems';
import { useKitchenActionItems } from './kitchen/useKitchenActionItems';
import { useTableActionItems } from './tables';

export function useOrderActionItems(): ActionItem[] {
  return [...useTableActionItems(), ...useKitchenActionItems(), ...useDeliveryActionItems()];
}
