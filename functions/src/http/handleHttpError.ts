import { CommandError, type ErrorCode } from '@kezek/domain';
import type { NextFunction, Request, Response } from 'express';

const CONFLICT_STATUS = 409;

/** Every other refusal is a conflict with the record's current state. */
const HTTP_STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, number>> = {
  invalid_input: 400,
  invalid_phone: 400,
  unauthenticated: 401,
  session_ended: 401,
  module_disabled: 403,
  permission_denied: 403,
  not_found: 404,
  input_too_large: 413,
  idempotency_key_reused: 422,
  internal: 500,
};

function toCommandError(error: Error & { status?: number }): CommandError {
  if (error instanceof CommandError) return error;
  // Express sets `status` for a body or URL that it cannot parse.
  if (error.status === 413) return new CommandError('input_too_large', error.message);
  if (error.status && error.status < 500) return new CommandError('invalid_input', error.message);

  console.error(error);
  return new CommandError('internal', 'Unexpected server error.');
}

/** Express recognizes an error handler by its four parameters. */
export function handleHttpError(error: Error, _request: Request, response: Response, _next: NextFunction): void {
  const commandError = toCommandError(error);
  response.status(HTTP_STATUS_BY_ERROR_CODE[commandError.code] ?? CONFLICT_STATUS).json({ error: commandError });
}
