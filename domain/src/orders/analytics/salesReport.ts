import { getWeekRange, listDates, type DateRange } from '../../core';
import {
  sumBillTotals,
  sumSalesTotals,
  type SalesBreakdown,
  type SalesDimension,
  type SalesEntry,
  type SalesSummary,
} from './salesSummary';

/** More bars than this are too thin to read or tap on a phone. */
const MAX_PERIOD_COUNT = 31;
const MAX_WEEKLY_DAY_COUNT = 7 * (MAX_PERIOD_COUNT - 1);

const MINOR_UNITS_PER_MAJOR_UNIT = 100;
/** In minor units. Below it a fraction is significant, as in 12.50 €; no average in tenge is this low. */
const MIN_WHOLE_AVERAGE = 100 * MINOR_UNITS_PER_MAJOR_UNIT;

type SalesPeriodUnit = 'day' | 'week' | 'month';

const PERIOD_KEY_GETTERS: Record<SalesPeriodUnit, (date: string) => string> = {
  day: (date) => date,
  week: (date) => getWeekRange(date).startDate,
  month: (date) => date.slice(0, 'YYYY-MM'.length),
};

interface SalesPeriod extends DateRange {
  revenue: number;
  billCount: number;
}

export interface RankedSalesEntry extends SalesEntry {
  id: string;
}

/** Each dimension is sorted by revenue, highest first. */
export interface SalesReport extends Record<SalesDimension, RankedSalesEntry[]> {
  revenue: number;
  billCount: number;
  averageBill: number;
  periodUnit: SalesPeriodUnit;
  /** Cover the whole range, including periods with no sales. */
  periods: SalesPeriod[];
}

function selectPeriodUnit(dayCount: number): SalesPeriodUnit {
  if (dayCount <= MAX_PERIOD_COUNT) return 'day';
  return dayCount <= MAX_WEEKLY_DAY_COUNT ? 'week' : 'month';
}

function buildPeriods(summaries: readonly SalesSummary[], dates: string[], unit: SalesPeriodUnit): SalesPeriod[] {
  const rangesByKey = new Map<string, DateRange>();

  for (const date of dates) {
    const key = PERIOD_KEY_GETTERS[unit](date);
    rangesByKey.set(key, { startDate: rangesByKey.get(key)?.startDate ?? date, endDate: date });
  }
  return [...rangesByKey.values()].map((range) => ({
    ...range,
    ...sumBillTotals(summaries.filter(({ date }) => date >= range.startDate && date <= range.endDate)),
  }));
}

function calculateAverageBill(revenue: number, billCount: number): number {
  if (billCount === 0) return 0;

  const average = revenue / billCount;
  const roundingStep = average < MIN_WHOLE_AVERAGE ? 1 : MINOR_UNITS_PER_MAJOR_UNIT;
  return Math.round(average / roundingStep) * roundingStep;
}

function rankEntries(breakdown: SalesBreakdown): RankedSalesEntry[] {
  return Object.entries(breakdown)
    .map(([id, entry]) => ({ id, ...entry }))
    .sort((first, second) => second.revenue - first.revenue);
}

/** `summaries` are those within `range`, oldest first. */
export function buildSalesReport(summaries: readonly SalesSummary[], range: DateRange): SalesReport {
  const { revenue, billCount, dishes, tables, staff } = sumSalesTotals(summaries);
  const dates = listDates(range);
  const periodUnit = selectPeriodUnit(dates.length);

  return {
    revenue,
    billCount,
    averageBill: calculateAverageBill(revenue, billCount),
    periodUnit,
    periods: buildPeriods(summaries, dates, periodUnit),
    dishes: rankEntries(dishes),
    tables: rankEntries(tables),
    staff: rankEntries(staff),
  };
}
