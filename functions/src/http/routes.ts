import type { ModuleName } from '@kezek/domain';
import type { z } from 'zod';
import type { BusinessContext } from '../pipeline/context';

export interface GuestContext extends BusinessContext {
  /** The table that the guest's token belongs to; null for the business's own token. */
  tableId: string | null;
}

export interface Route<Context extends BusinessContext, Schema extends z.ZodType = z.ZodType> {
  method: 'get' | 'post';
  /** An Express path, relative to the guest or the platform API. */
  path: string;
  /** At least one must be enabled for the business. */
  modules: ModuleName[];
  /** Parses the path parameters merged with the JSON body (POST) or the query string (GET). */
  input: Schema;
  /** Returns the JSON response. A POST's response is stored in its idempotency record. */
  handle(context: Context, input: z.output<Schema>): Promise<object>;
}

export type GuestRoute = Route<GuestContext>;
export type PlatformRoute = Route<BusinessContext>;

/** A route under `/api/v1/guest/:businessId/:guestToken`. A POST may carry an `Idempotency-Key` header. */
export function defineGuestRoute<Schema extends z.ZodType>(route: Route<GuestContext, Schema>): GuestRoute {
  return route;
}

/** A route under `/api/v1`, for the business's API key. A POST must carry an `Idempotency-Key` header. */
export function definePlatformRoute<Schema extends z.ZodType>(route: Route<BusinessContext, Schema>): PlatformRoute {
  return route;
}
