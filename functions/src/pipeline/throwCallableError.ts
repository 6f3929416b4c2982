import { CommandError } from '@kezek/domain';
import { HttpsError } from 'firebase-functions/https';

/**
 * Rethrows `error` with a serialized CommandError as `details`. The client SDK reports a refused connection
 * as `functions/internal` too, so `details` is what tells a reply from no reply.
 */
export function throwCallableError(error: unknown): never {
  if (error instanceof CommandError) {
    throw new HttpsError('failed-precondition', error.message, error.toJSON());
  }

  console.error(error);
  const internalError = new CommandError('internal', 'Unexpected server error.');
  throw new HttpsError('internal', internalError.message, internalError.toJSON());
}
