import { CommandError } from '@kezek/domain';
import { z } from 'zod';
import { replacePin } from '../admin/employees/pins';
import { parsePhoneNumber } from '../common/parsePhoneNumber';
import { queryDocuments } from '../database/documents';
import { businessOptionsSchema, defineOperatorCommand, runOnBusiness } from './operatorCommand';

export const resetAdminPin = defineOperatorCommand({
  usage: '--business ID --admin-phone PHONE',
  options: businessOptionsSchema.extend({ 'admin-phone': z.string() }),

  run(firestore, options) {
    return runOnBusiness(firestore, options.business, async (context) => {
      const { transaction, collections, business } = context;
      const phone = parsePhoneNumber(options['admin-phone'], business.country);
      const employees = await queryDocuments(transaction, collections.employees.where('phone', '==', phone));
      const admin = employees.find(({ isActive, roles }) => isActive && roles.includes('admin'));

      if (!admin)
        throw new CommandError('not_found', `Business ${business.id} has no active admin with phone ${phone}.`);
      return `Admin phone: ${phone}\nAdmin PIN (shown once): ${await replacePin(context, admin)}`;
    });
  },
});
