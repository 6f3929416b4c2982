import { z } from 'zod';
import {
  createPhoneSchema,
  createTextSchema,
  dateSchema,
  MAX_NOTE_LENGTH,
  timeOfDaySchema,
  type Business,
} from '../core';
import type { RequestField } from './requestType';
import type { RequestDetail, RequestFieldValue } from './serviceRequest';

export const MAX_EMAIL_LENGTH = 254;
const MAX_NUMBER_VALUE = 1_000_000_000_000;

/** By field key. Null is an optional field that was left blank. */
type RequestFieldValues = Record<string, RequestFieldValue | null>;

/** Accepts spaces between digits and a decimal comma. Returns any other `value` unchanged. */
function parseTypedNumber(value: unknown): unknown {
  const text = typeof value === 'string' ? value.replace(/\s/g, '').replace(',', '.') : '';
  return /^-?\d+(\.\d+)?$/.test(text) ? Number(text) : value;
}

function convertBlankToNull(value: unknown): unknown {
  return typeof value === 'string' ? value.trim() || null : (value ?? null);
}

function createValueSchema(field: RequestField, country: Business['country']): z.ZodType<RequestFieldValue> {
  switch (field.kind) {
    case 'text':
      return createTextSchema(MAX_NOTE_LENGTH);
    case 'number':
      return z.preprocess(parseTypedNumber, z.number().min(-MAX_NUMBER_VALUE).max(MAX_NUMBER_VALUE));
    case 'boolean':
      return z.boolean();
    case 'choice':
      return z.literal(field.options);
    case 'date':
      return dateSchema;
    case 'time':
      return timeOfDaySchema;
    case 'phone':
      return createPhoneSchema(country);
    case 'email':
      return z.email().max(MAX_EMAIL_LENGTH);
  }
}

/** Validates the answers to a type's `fields`, for the form and the server. An unknown key is refused. */
export function createRequestValuesSchema(
  fields: RequestField[],
  country: Business['country'],
): z.ZodType<RequestFieldValues, Record<string, unknown>> {
  const entries = fields.map((field) => {
    const schema = createValueSchema(field, country);
    return [field.key, z.preprocess(convertBlankToNull, field.isRequired ? schema : schema.nullable())] as const;
  });
  return z.strictObject(Object.fromEntries(entries));
}

/** Pairs each answered field with its label, in the type's order. */
export function buildRequestDetails(fields: RequestField[], values: RequestFieldValues): RequestDetail[] {
  return fields.flatMap(({ key, label, kind }) => {
    const value = values[key] ?? null;
    return value === null ? [] : [{ key, label, kind, value }];
  });
}
