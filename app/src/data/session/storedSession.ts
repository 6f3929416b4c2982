import { CURRENCIES, MODULE_NAMES, ROLES, type Business } from '@kezek/domain';
import { z } from 'zod';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { readStoredValue, writeStoredValue } from '../storedValues';
import type { Session } from './sessionContexts';

const STORAGE_KEY = 'kezek/session';

const sessionSchema: z.ZodType<Session> = z.object({
  business: z.object({
    id: z.string(),
    name: z.string(),
    enabledModules: z.array(z.enum(MODULE_NAMES)),
    siteRemindersAllowed: z.boolean(),
    timezone: z.string(),
    dayStartTime: z.string(),
    currency: z.enum(CURRENCIES),
    country: z.custom<Business['country']>((country) => typeof country === 'string'),
  }),
  employee: z.object({
    id: z.string(),
    businessId: z.string(),
    name: z.string(),
    phone: z.string(),
    roles: z.array(z.enum(ROLES)),
    stationId: z.string().nullable(),
    taskServiceUserId: z.string().nullable(),
    isActive: z.boolean(),
    sessionVersion: z.number(),
  }),
});

/** Firebase can take a minute to restore its user on a dead link, so the app starts from this copy. */
export function loadStoredSession(storage: KeyValueStorage): Promise<Session | undefined> {
  return readStoredValue(storage, STORAGE_KEY, sessionSchema);
}

export function saveStoredSession(storage: KeyValueStorage, session: Session): Promise<void> {
  return writeStoredValue(storage, STORAGE_KEY, session);
}

export function removeStoredSession(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
