import type { z } from 'zod';
import type { Permission } from './permissions';

export interface CommandContract {
  /** The caller needs this permission, or any one of a list. */
  permission: Permission | Permission[];
  input: z.ZodType;
  /** Declares the result's type; absent for a command that returns nothing. A stored result holds ids only. */
  result?: z.ZodType;
  /** Set for a command that only reads or that issues a secret: no idempotency record is stored. */
  skipsIdempotencyRecord?: true;
}

export type CommandContracts = Record<string, CommandContract>;
