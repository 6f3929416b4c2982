import { z } from 'zod';
import { coordinatesSchema, createTextSchema, idSchema, MAX_NAME_LENGTH, type CommandContracts } from '../../core';
import { checklistDefinitionSchema } from './checklistTemplate';
import { MAX_CHECKLISTS_PER_SITE, MAX_SITE_RADIUS_METERS, MIN_SITE_RADIUS_METERS } from './site';

export type SiteErrorCode = 'site_is_archived' | 'site_limit_reached' | 'template_limit_reached';

export const siteDetailsSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH),
  center: coordinatesSchema,
  radiusM: z.int().min(MIN_SITE_RADIUS_METERS).max(MAX_SITE_RADIUS_METERS),
  /** The templates assigned to the site. Null leaves its checklists unchanged, as when Checklists is disabled. */
  templateIds: z.array(idSchema).max(MAX_CHECKLISTS_PER_SITE).nullable(),
});
export type SiteDetails = z.output<typeof siteDetailsSchema>;

/** A `save` command creates the record if its id is null. */
export const siteCommands = {
  saveSite: {
    permission: 'sites.manage',
    input: siteDetailsSchema.extend({ siteId: idSchema.nullable() }),
    result: z.object({ siteId: idSchema }),
  },
  archiveSite: { permission: 'sites.manage', input: z.object({ siteId: idSchema }) },
  saveChecklistTemplate: {
    permission: 'checklists.manage',
    input: z.object({ templateId: idSchema.nullable(), definition: checklistDefinitionSchema }),
    result: z.object({ templateId: idSchema }),
  },
  deleteChecklistTemplate: { permission: 'checklists.manage', input: z.object({ templateId: idSchema }) },
} satisfies CommandContracts;
