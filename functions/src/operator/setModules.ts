import { getBusinessRef } from '../database/collections';
import { businessOptionsSchema, defineOperatorCommand, moduleListSchema, runOnBusiness } from './operatorCommand';

export const setModules = defineOperatorCommand({
  usage: '--business ID --modules MODULES',
  options: businessOptionsSchema.extend({ modules: moduleListSchema }),

  run(firestore, options) {
    return runOnBusiness(firestore, options.business, async ({ transaction, business }) => {
      transaction.update(getBusinessRef(firestore, business.id), { enabledModules: options.modules });
      return `Enabled modules of ${business.name}: ${options.modules.join(', ') || 'none'}`;
    });
  },
});
