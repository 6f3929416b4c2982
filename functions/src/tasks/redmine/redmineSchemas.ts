import { z } from 'zod';

// Parsing drops every field that is not listed here, such as a user's `api_key`.

const referenceSchema = z.object({ id: z.number(), name: z.string() });
const statusSchema = referenceSchema.extend({ is_closed: z.boolean() });

export const issueSchema = z.object({
  id: z.number(),
  project: referenceSchema,
  subject: z.string(),
  description: z.string().nullish(),
  status: statusSchema,
  priority: referenceSchema,
  author: referenceSchema,
  assigned_to: referenceSchema.optional(),
  due_date: z.string().nullish(),
  custom_fields: z.array(referenceSchema.extend({ value: z.unknown() })).default([]),
});

const journalSchema = z.object({
  id: z.number(),
  user: referenceSchema,
  notes: z.string().nullish(),
  created_on: z.string(),
  details: z.array(z.object({ property: z.string(), name: z.string() })),
});

const attachmentSchema = z.object({
  id: z.number(),
  filename: z.string(),
  filesize: z.number(),
  content_type: z.string().nullish(),
});

const issueDetailSchema = issueSchema.extend({
  journals: z.array(journalSchema),
  attachments: z.array(attachmentSchema),
  allowed_statuses: z.array(referenceSchema),
});

const prioritySchema = z.object({ id: z.number(), is_default: z.boolean(), active: z.boolean() });

export const userSchema = z.object({ id: z.number(), login: z.string() });
/** `user` is absent from a group's membership; each of the group's users has a membership too. */
export const membershipSchema = z.object({
  project: referenceSchema,
  user: referenceSchema.optional(),
  roles: z.array(referenceSchema),
});

export const responseSchemas = {
  currentUser: z.object({ user: userSchema.extend({ admin: z.boolean(), memberships: z.array(membershipSchema) }) }),
  project: z.object({ project: referenceSchema }),
  priorities: z.object({ issue_priorities: z.array(prioritySchema) }),
  statuses: z.object({ issue_statuses: z.array(statusSchema) }),
  role: z.object({ role: z.object({ id: z.number(), assignable: z.boolean(), permissions: z.array(z.string()) }) }),
  customFields: z.object({ custom_fields: z.array(referenceSchema.extend({ customized_type: z.string() })) }),
  issueDetail: z.object({ issue: issueDetailSchema }),
  createdIssue: z.object({ issue: z.object({ id: z.number() }) }),
  upload: z.object({ upload: z.object({ token: z.string() }) }),
};

export type RedmineIssue = z.infer<typeof issueSchema>;
export type RedmineIssueDetail = z.infer<typeof issueDetailSchema>;
export type RedminePriority = z.infer<typeof prioritySchema>;
export type RedmineUser = z.infer<typeof userSchema>;
export type RedmineMembership = z.infer<typeof membershipSchema>;
export type RedmineRole = z.infer<typeof responseSchemas.role>['role'];
