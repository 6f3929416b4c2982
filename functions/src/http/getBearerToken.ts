import type { Request } from 'express';

/** Returns an empty string if the request has no bearer token. */
export function getBearerToken(request: Request): string {
  return /^Bearer\s+(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
}
