import { randomUUID } from 'node:crypto';
import type { TestEmployee } from '../../dev/fixtures/TestEmployee';
import type { RouteRequest, ScenarioDriver } from './Scenario';

export interface HttpOperation extends RouteRequest {
  /** `/api/v1`, or a guest path. */
  pathPrefix: string;
  apiKey?: string;
}

interface Transport {
  sendCommand: (employee: TestEmployee, name: string, input: unknown) => Promise<unknown>;
  sendRequest: (operation: HttpOperation) => Promise<unknown>;
  getApiKey: () => Promise<string>;
}

export function getRouteName({ method, path }: Pick<RouteRequest, 'method' | 'path'>, isGuestRoute: boolean) {
  return `${isGuestRoute ? 'guest ' : ''}${method.toUpperCase()} ${path}`;
}

/** Resolves with the response body, or rejects with the API's error object. */
export async function fetchOperation(
  baseUrl: string,
  { method, path, pathPrefix, params, input, apiKey }: HttpOperation,
) {
  const filledPath = path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  const query = method === 'get' && input ? `?${new URLSearchParams(input as Record<string, string>)}` : '';
  const response = await fetch(`${baseUrl}${pathPrefix}${filledPath}${query}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      'Idempotency-Key': randomUUID(),
      ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
    },
    body: method === 'post' ? JSON.stringify(input ?? {}) : undefined,
  });

  const body = await response.json();
  return response.ok ? body : Promise.reject(body.error);
}

export function createDriver({ sendCommand, sendRequest, getApiKey }: Transport) {
  return {
    executeCommand: sendCommand,
    requestAsGuest: (pathPrefix, request) => sendRequest({ ...request, pathPrefix }),
    requestAsPlatform: async (request) => sendRequest({ ...request, pathPrefix: '/api/v1', apiKey: await getApiKey() }),
  } as ScenarioDriver;
}
