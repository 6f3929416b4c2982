import type { MessageCatalog, DeliveryErrorCode, Translation } from '@kezek/domain';

export const deliveryMessages = {} satisfies MessageCatalog;

export const deliveryErrorMessages = {} satisfies Record<DeliveryErrorCode, Translation>;
