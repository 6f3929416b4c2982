import {
  createPhoneSchema,
  createRequestValuesSchema,
  dateSchema,
  getInstant,
  newRequestSchema,
  timeOfDaySchema,
  type Business,
  type CommandInput,
  type RequestField,
} from '@kezek/domain';
import { z } from 'zod';

export interface RequestFormValues extends Omit<
  CommandInput<'createRequest'>,
  'typeId' | 'fields' | 'photoIds' | 'dueAt'
> {
  fields?: Record<string, unknown>;
  contactPhone: string;
  hasDueTime: boolean;
  dueDate: string;
  dueTime: string;
}

export type RequestFormOutput = Omit<CommandInput<'createRequest'>, 'typeId' | 'photoIds'>;

export function createRequestFormSchema(
  fields: RequestField[],
  { country, timezone }: Business,
): z.ZodType<RequestFormOutput, RequestFormValues> {
  return newRequestSchema
    .omit({ typeId: true, photoIds: true, dueAt: true })
    .extend({
      fields: createRequestValuesSchema(fields, country).prefault({}),
      contactPhone: z
        .string()
        .transform((text) => text.trim() || null)
        .pipe(createPhoneSchema(country).nullable()),
      hasDueTime: z.boolean(),
      dueDate: dateSchema,
      dueTime: timeOfDaySchema,
    })
    .transform(({ hasDueTime, dueDate, dueTime, ...values }) => ({
      ...values,
      dueAt: hasDueTime ? getInstant(dueDate, dueTime, timezone) : null,
    }));
}
