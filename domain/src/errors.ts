import type { z } from 'zod';
import type { AdminErrorCode } from './admin';
import type { BookingErrorCode } from './bookings';
import type { ChecklistErrorCode } from './checklists';
import type { SiteErrorCode } from './checklists/sites';
import type { OrderErrorCode } from './orders';
import type { DeliveryErrorCode } from './orders/deliveries';
import type { KitchenErrorCode } from './orders/kitchen';
import type { PassErrorCode } from './passes';
import type { PhotoErrorCode } from './photos';
import type { QueueErrorCode } from './queue';
import type { RequestErrorCode } from './requests';
import type { TaskErrorCode } from './tasks';
import type { TimeErrorCode } from './time';

export type CoreErrorCode =
  | 'wrong_credentials'
  | 'account_locked'
  | 'unauthenticated'
  | 'session_ended'
  | 'module_disabled'
  | 'permission_denied'
  | 'invalid_input'
  | 'input_too_large'
  | 'invalid_phone'
  | 'idempotency_key_reused'
  | 'not_found'
  | 'already_taken'
  | 'status_changed'
  | 'not_assignee'
  | 'colleague_unavailable'
  | 'no_connection'
  | 'timeout'
  | 'internal';

export type ErrorCode =
  | CoreErrorCode
  | AdminErrorCode
  | BookingErrorCode
  | ChecklistErrorCode
  | DeliveryErrorCode
  | KitchenErrorCode
  | OrderErrorCode
  | PassErrorCode
  | PhotoErrorCode
  | QueueErrorCode
  | RequestErrorCode
  | SiteErrorCode
  | TaskErrorCode
  | TimeErrorCode;

export type ErrorParams = Record<string, string | number>;

/** The wire format of a CommandError: `details` of a callable's error, and `error` of an HTTP response. */
export interface SerializedError {
  code: ErrorCode;
  message: string;
  params: ErrorParams;
}

/** A refusal. `message` is for logs; clients translate `code` with `params`. */
export class CommandError extends Error {
  readonly code: ErrorCode;
  readonly params: ErrorParams;

  constructor(code: ErrorCode, message: string, params: ErrorParams = {}) {
    super(message);
    this.name = 'CommandError';
    this.code = code;
    this.params = params;
  }

  toJSON(): SerializedError {
    return { code: this.code, message: this.message, params: this.params };
  }
}

/**
 * True if the command may have committed, so that a retry must reuse its `commandId`. `unauthenticated` counts,
 * because the SDK sends a retry with no token when it cannot refresh one.
 */
export function isOutcomeUnknown({ code }: CommandError): boolean {
  return code === 'no_connection' || code === 'timeout' || code === 'internal' || code === 'unauthenticated';
}

/** Text cut in the middle of an emoji is not valid Unicode, and Firestore fails the write that holds it. */
function replaceLoneSurrogates(value: unknown): unknown {
  if (typeof value === 'string') return value.replace(/[\uD800-\uDFFF]/gu, '\uFFFD');
  if (Array.isArray(value)) return value.map(replaceLoneSurrogates);
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(Object.entries(value).map(([key, child]) => [key, replaceLoneSurrogates(child)]));
}

/** Parses `input`, or throws a CommandError that names the first invalid field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return replaceLoneSurrogates(result.data) as z.output<Schema>;

  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || 'input';
  const message = `Field "${field}" is invalid. ${issue?.message}`;
  if (issue?.code === 'too_big') {
    throw new CommandError('input_too_large', message, { field, maximum: Number(issue.maximum) });
  }
  const refinementCode: ErrorCode | undefined = issue?.code === 'custom' ? issue.params?.errorCode : undefined;
  throw new CommandError(refinementCode ?? 'invalid_input', message, { field });
}
