import { buildSalesReport, type DateRange, type SalesReport } from '@kezek/domain';
import { useMemo } from 'react';
import { combineQueries } from '../../../data/queries/combineQueries';
import { useLiveQuery, type LiveQuery } from '../../../data/queries/useLiveQuery';

/** Reads one summary for each day of `range` that had a sale. */
export function useSalesReport(range: DateRange): LiveQuery<SalesReport> {
  const summaries = useLiveQuery({
    collection: 'salesSummaries',
    where: [
      ['date', '>=', range.startDate],
      ['date', '<=', range.endDate],
    ],
    orderBy: ['date', 'asc'],
  });

  return useMemo(() => combineQueries([summaries], (data) => buildSalesReport(data, range)), [summaries, range]);
}
