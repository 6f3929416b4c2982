import type { MessageCatalog, PhotoErrorCode, Translation } from '@kezek/domain';

export const photoMessages = {} satisfies MessageCatalog;

export const photoErrorMessages = {} satisfies Record<PhotoErrorCode, Translation>;
