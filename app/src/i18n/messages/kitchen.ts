import type { MessageCatalog, KitchenErrorCode, Translation } from '@kezek/domain';

export const kitchenMessages = {} satisfies MessageCatalog;

export const kitchenErrorMessages = {} satisfies Record<KitchenErrorCode, Translation>;
