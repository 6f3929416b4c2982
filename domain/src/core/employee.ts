import type { Locale } from './messages';
import type { Role } from './permissions';

/** Readable by the employee and by admins. Security rules read it, so it holds nothing that changes often. */
export interface Employee {
  id: string;
  businessId: string;
  name: string;
  phone: string;
  roles: Role[];
  stationId: string | null;
  taskServiceUserId: string | null;
  isActive: boolean;
  /** Incremented by a role change, PIN reset or deactivation, which invalidates earlier tokens. */
  sessionVersion: number;
}

/** The part of an employee that every colleague may read. Its id is the employee's. */
export interface StaffProfile {
  id: string;
  name: string;
  roles: Role[];
  stationId: string | null;
  isActive: boolean;
  /** The instant at which the open arrival becomes incomplete; null with no open arrival. */
  onShiftUntil: number | null;
}

/** Written by the employee. A field is absent until it is first set. */
export interface Preferences {
  locale?: Locale;
  lastSection?: string;
  siteRemindersOn?: boolean;
  keepScreenOn?: boolean;
}
