import { CommandError, type SerializedError } from '@kezek/domain';
import { TimeoutError } from 'p-timeout';

/** Every reply from the functions carries `details`, so an error without them means that no reply arrived. */
export function toCommandError(error: unknown): CommandError {
  if (error instanceof CommandError) return error;

  const { code, message, details } = error as Error & { code?: string; details?: SerializedError };
  if (details) return new CommandError(details.code, details.message, details.params);

  const isTimeout = error instanceof TimeoutError || code === 'functions/deadline-exceeded';
  return new CommandError(isTimeout ? 'timeout' : 'no_connection', message);
}
