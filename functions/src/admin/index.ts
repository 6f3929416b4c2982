import type { adminCommands } from '@kezek/domain';
import type { CommandHandlers } from '../pipeline/context';
import { deleteCheckPoint, getCheckPointCodes, replaceCheckPointCode, saveCheckPoint } from './codes/checkPoints';
import { ensureGuestCodes, replaceGuestCode } from './codes/guestCodes';
import { createEmployee } from './employees/createEmployee';
import { deactivateEmployee } from './employees/deactivateEmployee';
import { reactivateEmployee } from './employees/reactivateEmployee';
import { resetEmployeePin } from './employees/resetEmployeePin';
import { updateEmployee } from './employees/updateEmployee';
import { reorderCategories } from './records/reorderCategories';
import { saveCategory } from './records/saveCategory';
import { saveRecord } from './records/saveRecord';
import { setRecordArchived } from './records/setRecordArchived';
import { getApiKeyStatus, replaceApiKey, updateBusinessSettings } from './settings';
import { copyPreviousWeekShifts } from './shifts/copyPreviousWeekShifts';
import { deleteShift } from './shifts/deleteShift';
import { saveShift } from './shifts/saveShift';

export const adminHandlers: CommandHandlers<typeof adminCommands> = {
  createEmployee,
  updateEmployee,
  resetEmployeePin,
  deactivateEmployee,
  reactivateEmployee,

  saveCategory,
  saveStation: (context, input) => saveRecord(context, 'stations', input, {}),
  saveDish: (context, input) =>
    saveRecord(context, 'dishes', input, { onStop: false, stoppedByName: null, stoppedAt: null }),
  saveTable: (context, input) =>
    saveRecord(context, 'tables', input, { waiterId: null, mergedIntoId: null, tableSession: null }),
  saveQueueService: (context, input) => saveRecord(context, 'queueServices', input, {}),
  saveServiceWindow: (context, input) => saveRecord(context, 'windows', input, { operatorId: null }),
  saveRequestType: (context, input) => saveRecord(context, 'requestTypes', input, {}),
  reorderCategories,
  setRecordArchived,

  saveShift,
  deleteShift,
  copyPreviousWeekShifts,
  saveCheckPoint,
  deleteCheckPoint,
  replaceCheckPointCode,
  getCheckPointCodes,

  updateBusinessSettings,
  getApiKeyStatus,
  replaceApiKey,
  ensureGuestCodes,
  replaceGuestCode,
};
