import type { MessageCatalog, SiteErrorCode, Translation } from '@kezek/domain';

export const siteMessages = {} satisfies MessageCatalog;

export const siteErrorMessages = {} satisfies Record<SiteErrorCode, Translation>;
