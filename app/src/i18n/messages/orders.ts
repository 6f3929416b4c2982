import type { MessageCatalog, OrderErrorCode, Translation } from '@kezek/domain';

export const orderMessages = {} satisfies MessageCatalog;

export const orderErrorMessages = {} satisfies Record<OrderErrorCode, Translation>;
