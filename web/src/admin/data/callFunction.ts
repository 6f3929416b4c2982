import { toCommandError } from '@kezek/app/src/data/commands/toCommandError';
import { httpsCallable, type Functions } from 'firebase/functions';

const CALL_TIMEOUT_MS = 30_000;

/** Rejects with a CommandError. */
export async function callFunction<Result>(
  functions: Functions,
  functionName: 'signIn' | 'executeCommand',
  request: object,
): Promise<Result> {
  try {
    const response = await httpsCallable<object, Result>(functions, functionName, { timeout: CALL_TIMEOUT_MS })(
      request,
    );
    return response.data;
  } catch (error) {
    throw toCommandError(error);
  }
}
