import type { AdminErrorCode, ErrorCode, ErrorParams } from '@kezek/domain';
import type { TFunction } from 'i18next';

/** The phone sends no admin command, so it never receives their errors. */
type PhoneErrorCode = Exclude<ErrorCode, AdminErrorCode>;

export function formatError(t: TFunction, error: { code: ErrorCode; params?: ErrorParams }): string {
  return t(`errors.${error.code as PhoneErrorCode}`, { replace: error.params });
}
