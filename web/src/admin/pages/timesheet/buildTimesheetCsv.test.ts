import { buildShiftFromPlan, buildTimesheet, summarizeWorkDays } from '@kezek/domain';
import Papa from 'papaparse';
import { buildTimesheetCsv } from './buildTimesheetCsv';

const WORK_DAY = { employeeId: 'employee', date: '2027-01-08' };
const SHIFT = buildShiftFromPlan({ ...WORK_DAY, startTime: '18:00', endTime: '02:00', breakMinutes: 0 }, 'Asia/Almaty');
const ARRIVAL = { ...WORK_DAY, kind: 'arrival', at: Date.parse('2027-01-08T18:00+05:00'), incompleteAt: null };
const DEPARTURE = { ...ARRIVAL, kind: 'departure', at: Date.parse('2027-01-09T03:30+05:00') };

function buildCsv({ name = 'Әйгерім', locale = 'en', marks = [ARRIVAL, DEPARTURE] }) {
  const workDays = summarizeWorkDays(marks, [SHIFT], Date.parse('2027-02-01'));
  return buildTimesheetCsv(buildTimesheet([{ id: 'employee', name }], workDays), 'Asia/Almaty', locale);
}

function parseFirstRow(csv) {
  return Papa.parse(csv, { header: true, delimiter: ',' }).data[0];
}

test('starts with a byte order mark and the header', () => {
  expect(buildCsv({})).toMatch(/^\uFEFFEmployee,Date,/);
});

test.each([
  ['en', 'Әйгерім,2027-01-08,18:00–02:00,18:00–03:30,8.00,9.50,1.50,'],
  ['ru', 'Әйгерім;2027-01-08;18:00–02:00;18:00–03:30;8,00;9,50;1,50;'],
])("uses Excel's separators for the locale %s", (locale, expectedRow) => {
  expect(buildCsv({ locale }).split('\r\n')[1]).toBe(expectedRow);
});

test.each([
  ['=1+1', "'=1+1"],
  ['+7 Marat', "'+7 Marat"],
  ['@Dana', "'@Dana"],
  ['=1+1\nDana', "'=1+1\nDana"],
  ['Kim, "Danik"', 'Kim, "Danik"'],
])('writes the name %j as the text cell %j', (name, expectedCell) => {
  expect(parseFirstRow(buildCsv({ name })).Employee).toBe(expectedCell);
});

test('notes an arrival with no departure, and counts no hours for it', () => {
  const csv = buildCsv({ marks: [{ ...ARRIVAL, incompleteAt: DEPARTURE.at }] });

  expect(parseFirstRow(csv)).toMatchObject({ Marks: '18:00–?', 'Worked, h': '0.00', Note: 'No departure' });
});
