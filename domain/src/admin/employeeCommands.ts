import { z } from 'zod';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  phoneInputSchema,
  ROLES,
  type CommandContracts,
} from '../core';

const employeeDetailsSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH),
  phone: phoneInputSchema,
  roles: z
    .array(z.enum(ROLES))
    .max(ROLES.length)
    .transform((roles) => ROLES.filter((role) => roles.includes(role))),
  stationId: idSchema.nullable().default(null),
  taskServiceUserId: createOptionalTextSchema(MAX_NAME_LENGTH),
});

const employeeReferenceSchema = z.object({ employeeId: idSchema });

const pinIssuingContract = {
  permission: 'business.administer',
  result: employeeReferenceSchema.extend({ pin: z.string() }),
  skipsIdempotencyRecord: true,
} as const;

export const employeeCommands = {
  createEmployee: { ...pinIssuingContract, input: employeeDetailsSchema },
  resetEmployeePin: { ...pinIssuingContract, input: employeeReferenceSchema },
  reactivateEmployee: { ...pinIssuingContract, input: employeeReferenceSchema },
  updateEmployee: { permission: 'business.administer', input: employeeDetailsSchema.extend({ employeeId: idSchema }) },
  deactivateEmployee: { permission: 'business.administer', input: employeeReferenceSchema },
} satisfies CommandContracts;
