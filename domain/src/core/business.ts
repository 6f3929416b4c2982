import type { CountryCode } from 'libphonenumber-js';
import type { Currency } from './money';

/** The region that the Cloud Functions are deployed to and called in. */
export const FUNCTIONS_REGION = 'europe-west3';

export const MODULE_NAMES = [
  'orders',
  'calls',
  'time',
  'checklists',
  'queue',
  'requests',
  'bookings',
  'passes',
  'tasks',
] as const;
export type ModuleName = (typeof MODULE_NAMES)[number];

export interface Business {
  id: string;
  name: string;
  /** The paid feature: only the operator's command line writes it. */
  enabledModules: ModuleName[];
  siteRemindersAllowed: boolean;
  /** IANA time zone name. */
  timezone: string;
  /** `HH:mm` at which the business day starts. */
  dayStartTime: string;
  currency: Currency;
  /** Default country for phone numbers typed without a country code. */
  country: CountryCode;
}
