import type { MessageCatalog, RequestErrorCode, Translation } from '@kezek/domain';

export const requestMessages = {} satisfies MessageCatalog;

export const requestErrorMessages = {} satisfies Record<RequestErrorCode, Translation>;
