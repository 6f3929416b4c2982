import type { siteCommands } from '@kezek/domain';
import type { CommandHandlers } from '../../pipeline/context';
import { archiveSite } from './archiveSite';
import { deleteChecklistTemplate } from './deleteChecklistTemplate';
import { saveChecklistTemplate } from './saveChecklistTemplate';
import { saveSite } from './saveSite';

export const siteHandlers: CommandHandlers<typeof siteCommands> = {
  saveSite,
  archiveSite,
  saveChecklistTemplate,
  deleteChecklistTemplate,
};
