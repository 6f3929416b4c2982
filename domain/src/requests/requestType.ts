import { z } from 'zod';
import { createTextSchema, MAX_NAME_LENGTH } from '../core';

export const REQUEST_FIELD_KINDS = ['text', 'number', 'boolean', 'choice', 'date', 'time', 'phone', 'email'] as const;
type RequestFieldKind = (typeof REQUEST_FIELD_KINDS)[number];

export const MAX_REQUEST_FIELD_COUNT = 20;
const MAX_OPTION_COUNT = 30;
const MAX_DUE_MINUTES = 365 * 24 * 60;

export interface RequestField {
  /** Names the field in the HTTP API. Staff never see it. */
  key: string;
  label: string;
  kind: RequestFieldKind;
  isRequired: boolean;
  /** The answers of a `choice` field; other kinds ignore it. */
  options: string[];
}

export interface RequestType {
  id: string;
  name: string;
  /** A request with no due time of its own is due this long after it is created. */
  dueMinutes: number | null;
  fields: RequestField[];
  /** An archived type accepts no new requests. */
  isArchived: boolean;
}

/** Values are looked up by key in a plain object, so an inherited name such as `constructor` is refused. */
export const requestFieldKeySchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z][\w-]{0,63}$/)
  .refine((key) => !(key in Object.prototype));

const requestFieldSchema = z
  .object({
    key: requestFieldKeySchema,
    label: createTextSchema(MAX_NAME_LENGTH),
    kind: z.enum(REQUEST_FIELD_KINDS),
    isRequired: z.boolean(),
    options: z
      .array(createTextSchema(MAX_NAME_LENGTH))
      .max(MAX_OPTION_COUNT)
      .overwrite((options) => [...new Set(options)]),
  })
  .refine(({ kind, options }) => kind !== 'choice' || options.length > 0, { path: ['options'] });

/** The editable part of a `RequestType`. */
export const requestTypeSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH),
  dueMinutes: z.int().min(1).max(MAX_DUE_MINUTES).nullable(),
  fields: z
    .array(requestFieldSchema)
    .max(MAX_REQUEST_FIELD_COUNT)
    .superRefine((fields, context) => {
      const keys = fields.map(({ key }) => key);
      const duplicateIndex = keys.findIndex((key, index) => keys.indexOf(key) < index);
      if (duplicateIndex >= 0) context.addIssue({ code: 'custom', path: [duplicateIndex, 'key'] });
    }),
  isArchived: z.boolean(),
});
