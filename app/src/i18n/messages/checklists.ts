import type { MessageCatalog, ChecklistErrorCode, Translation } from '@kezek/domain';

export const checklistMessages = {} satisfies MessageCatalog;

export const checklistErrorMessages = {} satisfies Record<ChecklistErrorCode, Translation>;
