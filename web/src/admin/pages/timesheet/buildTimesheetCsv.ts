import type { Locale, TimesheetEntry } from '@kezek/domain';
import Papa from 'papaparse';
import { timesheetMessages } from '../../i18n/staffMessages';
import { describeWorkDay } from './describeWorkDay';

// Without it, Excel reads the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';

const COLUMN_NAMES = ['employee', 'date', 'shift', 'marks', 'standard', 'worked', 'overtime', 'note'] as const;

/** One row for each employee and date, with durations in decimal hours so that they can be summed and multiplied. */
export function buildTimesheetCsv(entries: TimesheetEntry[], timezone: string, locale: Locale): string {
  // Where the decimal separator is a comma, Excel expects semicolons between columns.
  const hasDecimalComma = locale === 'ru' || locale === 'kk';
  const formatDecimalHours = (minutes: number): string =>
    (minutes / 60).toFixed(2).replace('.', hasDecimalComma ? ',' : '.');

  const fields = COLUMN_NAMES.map((name) => timesheetMessages.columns[name][locale]);
  const data = entries.flatMap(({ employee, days }) =>
    days.map((day) => {
      const { shiftText, marksText } = describeWorkDay(day, timezone);
      const hours = [day.shift?.standardMinutes ?? 0, day.workedMinutes, day.overtimeMinutes].map(formatDecimalHours);
      const note = day.hasIncompleteArrival ? timesheetMessages.incomplete[locale] : '';
      return [employee.name, day.date, shiftText, marksText, ...hours, note];
    }),
  );

  return (
    BYTE_ORDER_MARK +
    Papa.unparse({ fields, data }, { delimiter: hasDecimalComma ? ';' : ',', escapeFormulae: /^[=+\-@\t\r]/ })
  );
}
