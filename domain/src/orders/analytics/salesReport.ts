import { getWeekRange, listDates, type DateRange } from '../../core';
import {
  sumSalesTotals,
  type SalesBreakdown,
  type SalesDimension,
  type SalesEntry,
  type SalesSummary,
} from './salesSummary';

/** More bars than this are too thin to read or tap on a phone. */
const MAX_PERIOD_COUNT = 31;
const MAX_WEEKLY_DAY_COUNT = 7 * (MAX_PERIOD_COUNT - 1);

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
  const summariesByDate = new Map(summaries.map((summary) => [summary.date, summary]));
  const periodsByKey = new Map<string, SalesPeriod>();

  for (const date of dates) {
    const key = PERIOD_KEY_GETTERS[unit](date);
    const period = periodsByKey.get(key) ?? { startDate: date, revenue: 0, billCount: 0 };
    const summary = summariesByDate.get(date) ?? { revenue: 0, billCount: 0 };

    periodsByKey.set(key, {
      startDate: period.startDate,
      endDate: date,
      revenue: period.revenue + summary.revenue,
      billCount: period.billCount + summary.billCount,
    });
  }
  return [...periodsByKey.values()];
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
    averageBill: billCount === 0 ? 0 : Math.round(revenue / billCount),
    periodUnit,
    periods: buildPeriods(summaries, dates, periodUnit),
    dishes: rankEntries(dishes),
    tables: rankEntries(tables),
    staff: rankEntries(staff),
  };
}
