import { z } from 'zod';
import { ROLES } from './permissions';
import { createPhoneSchema } from './phoneNumbers';

export const SIGN_IN_DEFAULT_COUNTRY = 'KZ';
export const MAX_SIGN_IN_FAILURE_COUNT = 5;
export const SIGN_IN_LOCKOUT_MS = 5 * 60_000;

const pinSchema = z
  .string()
  .trim()
  .regex(/^\d{4,6}$/);

export const signInInputSchema = z.object({ phone: createPhoneSchema(SIGN_IN_DEFAULT_COUNTRY), pin: pinSchema });
export type SignInInput = z.infer<typeof signInInputSchema>;

export interface SignInResult {
  customToken: string;
  businessId: string;
  employeeId: string;
}

/** The claims of a verified ID token. `uid` is the employee's id. */
export const sessionClaimsSchema = z.object({
  uid: z.string(),
  businessId: z.string(),
  roles: z.array(z.enum(ROLES)),
  sessionVersion: z.number(),
});
export type SessionClaims = z.infer<typeof sessionClaimsSchema>;
