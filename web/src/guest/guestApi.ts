import { CommandError, isOutcomeUnknown } from '@kezek/domain';

const REQUEST_TIMEOUT_MS = 20_000;

const pageParameters = new URLSearchParams(location.search);

/** Identifies the scanned code: `<businessId>/<guestToken>`. */
export const GUEST_CODE = ['business', 'token']
  .map((name) => encodeURIComponent(pageParameters.get(name) || 'missing'))
  .join('/');

async function sendRequest<Result>(path: string, options: RequestInit): Promise<Result> {
  try {
    // The address is relative, because the page and the API share a path prefix that depends on the deployment.
    const response = await fetch(`api/v1/guest/${GUEST_CODE}${path}`, {
      ...options,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.json();

    if (!response.ok) throw new CommandError(body.error.code, body.error.message, body.error.params);
    return body;
  } catch (error) {
    throw error instanceof CommandError ? error : new CommandError('no_connection', `No API response for ${path}.`);
  }
}

/** True if repeating the request cannot succeed. For a guest, `unauthenticated` means that the code was revoked. */
export function isRefusal(error: Error | null): boolean {
  return error instanceof CommandError && (error.code === 'unauthenticated' || !isOutcomeUnknown(error));
}

export function fetchFromApi<Result>(path: string): Promise<Result> {
  return sendRequest(path, { method: 'GET' });
}

export function postToApi<Result>(path: string, body: object, idempotencyKey: string): Promise<Result> {
  const headers = { 'Content-Type': 'application/json', 'Idempotency-Key': idempotencyKey };
  return sendRequest(path, { method: 'POST', headers, body: JSON.stringify(body) });
}
