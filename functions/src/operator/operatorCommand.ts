import { CommandError, idSchema, MODULE_NAMES } from '@kezek/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getBusinessCollections, getBusinessRef } from '../database/collections';
import { getOptionalDocument } from '../database/documents';
import type { BusinessContext } from '../pipeline/context';

export interface OperatorCommand<Schema extends z.ZodObject = z.ZodObject> {
  usage: string;
  /** Each key is the name of a `--option` that takes a value. */
  options: Schema;
  /** Returns the text to print. */
  run(firestore: Firestore, options: z.output<Schema>): Promise<string>;
}

export function defineOperatorCommand<Schema extends z.ZodObject>(command: OperatorCommand<Schema>): OperatorCommand {
  return command;
}

export const businessOptionsSchema = z.object({ business: idSchema });

/** `all`, `none`, or module names separated by commas. */
export const moduleListSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .transform((text) => {
    if (text === 'all') return [...MODULE_NAMES];
    return text === 'none' ? [] : [...new Set(text.split(/[\s,]+/))];
  })
  .pipe(z.array(z.enum(MODULE_NAMES)));

export function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new CommandError('invalid_input', `The environment variable ${name} is missing.`);
  return value;
}

export function runOnBusiness<Result>(
  firestore: Firestore,
  businessId: string,
  execute: (context: BusinessContext) => Promise<Result>,
): Promise<Result> {
  const collections = getBusinessCollections(firestore, businessId);

  return firestore.runTransaction(async (transaction) => {
    const business = await getOptionalDocument(transaction, getBusinessRef(firestore, businessId));

    if (!business)
      throw new CommandError('not_found', `No business has the id "${businessId}". Run "list" for the ids.`);
    return execute({ firestore, transaction, collections, business, nowMs: Date.now() });
  });
}
