import { toCommandError } from '@kezek/app/src/data/commands/toCommandError';
import { formatPhoneNumber, type AdminErrorCode, type CoreErrorCode } from '@kezek/domain';
import type { TFunction } from 'i18next';

/** The console sends only admin commands, so it never receives another module's errors. */
export type ConsoleErrorCode = CoreErrorCode | AdminErrorCode;

export function formatError(t: TFunction, error: unknown): string {
  const { code, params } = toCommandError(error);
  const phone = params.phone && formatPhoneNumber(String(params.phone));
  const minutes = Math.ceil(Number(params.remainingMs) / 60_000);
  return t(`errors.${code as ConsoleErrorCode}`, { replace: { ...params, phone, minutes } });
}
