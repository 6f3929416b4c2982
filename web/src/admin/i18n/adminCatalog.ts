import { allergenMessages } from '@kezek/app/src/i18n/messages/allergens';
import {
  commonMessages,
  coreErrorMessages,
  moduleMessages,
  roleMessages,
  validationMessages,
} from '@kezek/app/src/i18n/messages/common';
import { authMessages } from '@kezek/app/src/i18n/messages/shell';
import { apiKeyMessages, consoleMessages, overviewMessages, recordMessages, settingsMessages } from './consoleMessages';
import { errorMessages } from './errorMessages';
import { checkPointMessages, employeeMessages, shiftMessages, timesheetMessages } from './staffMessages';
import {
  categoryMessages,
  codeMessages,
  dishMessages,
  queueServiceMessages,
  requestTypeMessages,
  stationMessages,
  tableMessages,
  windowMessages,
} from './venueMessages';

/** Roles, modules and allergens come from the phone app, so that both use the same words. */
export const adminCatalog = {
  common: commonMessages,
  modules: moduleMessages,
  roles: roleMessages,
  validation: validationMessages,
  auth: authMessages,
  allergens: allergenMessages,
  errors: { ...coreErrorMessages, ...errorMessages },
  console: consoleMessages,
  records: recordMessages,
  overview: overviewMessages,
  employees: employeeMessages,
  shifts: shiftMessages,
  timesheet: timesheetMessages,
  checkPoints: checkPointMessages,
  dishes: dishMessages,
  categories: categoryMessages,
  stations: stationMessages,
  tables: tableMessages,
  codes: codeMessages,
  queueServices: queueServiceMessages,
  windows: windowMessages,
  requestTypes: requestTypeMessages,
  settings: settingsMessages,
  apiKey: apiKeyMessages,
};
