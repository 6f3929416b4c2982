import { useDeliveryCaption } from './deliveries/useDeliveryCaption';
import { useKitchenCaption } from './kitchen/useKitchenCaption';
import { useTableCaption } from './tables';

/** The caption of the first section that the employee works in. */
export function useOrderCaption(): string | undefined {
  return [useTableCaption(), useKitchenCaption(), useDeliveryCaption()].find((caption) => caption !== undefined);
}
