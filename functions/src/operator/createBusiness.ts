import {
  createTextSchema,
  CURRENCIES,
  isValidTimezone,
  MAX_NAME_LENGTH,
  countrySchema,
  type Business,
} from '@kezek/domain';
import { z } from 'zod';
import { generatePin } from '../admin/employees/pins';
import { createAccount } from '../auth/createAccount';
import { hashPin } from '../auth/pinHash';
import { parsePhoneNumber } from '../common/parsePhoneNumber';
import { getBusinessCollections, getBusinessRef } from '../database/collections';
import { defineOperatorCommand, moduleListSchema } from './operatorCommand';

export const createBusiness = defineOperatorCommand({
  usage:
    '--name NAME --timezone Asia/Almaty --currency KZT --country KZ --modules MODULES --admin-name NAME --admin-phone PHONE',
  options: z.object({
    name: createTextSchema(MAX_NAME_LENGTH),
    timezone: z.string().refine(isValidTimezone, 'Expected an IANA time zone, such as Asia/Almaty.'),
    currency: z.string().toUpperCase().pipe(z.enum(CURRENCIES)),
    country: countrySchema,
    modules: moduleListSchema,
    'admin-name': createTextSchema(MAX_NAME_LENGTH),
    'admin-phone': z.string(),
  }),

  async run(firestore, { modules, 'admin-name': adminName, 'admin-phone': adminPhone, ...settings }) {
    const { id } = firestore.collection('businesses').doc();
    const business: Business = {
      ...settings,
      id,
      enabledModules: modules,
      siteRemindersAllowed: false,
      dayStartTime: '00:00',
    };
    const collections = getBusinessCollections(firestore, id);
    const phone = parsePhoneNumber(adminPhone, business.country);
    const pin = generatePin();
    const pinHash = await hashPin(pin);

    await firestore.runTransaction(async (transaction) => {
      await createAccount(
        { firestore, transaction, collections, business, nowMs: Date.now() },
        { name: adminName, phone, roles: ['admin'], stationId: null, taskServiceUserId: null },
        pinHash,
      );
      transaction.create(getBusinessRef(firestore, id), business);
    });
    return `Business id: ${id}\nAdmin phone: ${phone}\nAdmin PIN (shown once): ${pin}`;
  },
});
