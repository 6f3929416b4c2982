import { z } from 'zod';
import { createTextSchema, idSchema, MAX_NAME_LENGTH, moneySchema, type CommandContracts } from '../core';
import { ALLERGENS } from '../orders/menu';
import { requestTypeSchema } from '../requests/requestType';
import { ARCHIVABLE_COLLECTION_NAMES } from './adminCollections';

const MAX_LABEL_LENGTH = 24;
const MAX_ID_COUNT = 200;

const nameSchema = createTextSchema(MAX_NAME_LENGTH);
const labelSchema = createTextSchema(MAX_LABEL_LENGTH);
const idListSchema = z.array(idSchema).min(1).max(MAX_ID_COUNT);

/** A null `id` creates the record. */
export const savedRecordSchema = z.object({ id: idSchema.nullable().default(null) });

export const saveRecordContract = { permission: 'business.administer', result: z.object({ id: idSchema }) } as const;

export const recordCommands = {
  saveCategory: { ...saveRecordContract, input: savedRecordSchema.extend({ name: nameSchema }) },
  saveStation: { ...saveRecordContract, input: savedRecordSchema.extend({ name: nameSchema }) },
  saveDish: {
    ...saveRecordContract,
    input: savedRecordSchema.extend({
      name: nameSchema,
      price: moneySchema,
      categoryId: idSchema,
      stationId: idSchema,
      allergens: z
        .array(z.enum(ALLERGENS))
        .max(ALLERGENS.length)
        .transform((allergens) => ALLERGENS.filter((allergen) => allergens.includes(allergen))),
    }),
  },
  saveTable: { ...saveRecordContract, input: savedRecordSchema.extend({ label: labelSchema }) },
  saveQueueService: { ...saveRecordContract, input: savedRecordSchema.extend({ name: nameSchema }) },
  saveServiceWindow: {
    ...saveRecordContract,
    input: savedRecordSchema.extend({ label: labelSchema, serviceIds: idListSchema }),
  },
  saveRequestType: {
    ...saveRecordContract,
    input: requestTypeSchema.omit({ isArchived: true }).extend(savedRecordSchema.shape),
  },
  reorderCategories: { permission: 'business.administer', input: z.object({ categoryIds: idListSchema }) },
  setRecordArchived: {
    permission: 'business.administer',
    input: z.object({ collectionName: z.enum(ARCHIVABLE_COLLECTION_NAMES), id: idSchema, isArchived: z.boolean() }),
  },
} satisfies CommandContracts;
