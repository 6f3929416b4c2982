import { sortByName, type Business } from '@kezek/domain';
import { z } from 'zod';
import { queryDocumentsUnlocked } from '../database/documents';
import { defineOperatorCommand } from './operatorCommand';

export const listBusinesses = defineOperatorCommand({
  usage: '',
  options: z.object({}),

  async run(firestore) {
    const businesses = (await queryDocumentsUnlocked(firestore.collection('businesses'))) as Business[];
    const rows = sortByName(businesses).map(
      ({ id, name, enabledModules }) => `${id}\t${name}\t${enabledModules.join(',')}`,
    );
    return rows.join('\n') || 'The project has no businesses.';
  },
});
