import { buildSalesReport } from './salesReport';

const RANGE = { startDate: '2027-03-01', endDate: '2027-03-03' };

function buildSummary(date, overrides) {
  return { id: date, date, revenue: 0, billCount: 0, dishes: {}, tables: {}, staff: {}, ...overrides };
}

test('adds up the revenue and the bills of all days', () => {
  const summaries = [
    buildSummary('2027-03-01', { revenue: 600, billCount: 1 }),
    buildSummary('2027-03-02', { revenue: 400, billCount: 2 }),
  ];

  expect(buildSalesReport(summaries, RANGE)).toMatchObject({ revenue: 1000, billCount: 3 });
});

test.each([
  [292_010_000, 228, 1_280_700],
  [500_000, 3, 166_700],
  [2500, 2, 1250],
  [1000, 3, 333],
  [0, 0, 0],
])('rounds the average of %i minor units over %i bills to %i', (revenue, billCount, averageBill) => {
  expect(buildSalesReport([buildSummary('2027-03-01', { revenue, billCount })], RANGE)).toMatchObject({ averageBill });
});

test('adds two summaries of one date to the same period', () => {
  const summaries = [400, 600].map((revenue) => buildSummary('2027-03-01', { revenue, billCount: 1 }));

  expect(buildSalesReport(summaries, RANGE).periods[0]).toMatchObject({ revenue: 1000, billCount: 2 });
});

test('includes the days with no sales', () => {
  const { periods } = buildSalesReport([buildSummary('2027-03-02', { revenue: 400 })], RANGE);

  expect(periods.map(({ revenue }) => revenue)).toEqual([0, 400, 0]);
});

test('ranks dishes by total revenue, under their latest names', () => {
  const summaries = [
    buildSummary('2027-03-01', {
      dishes: { tea: { name: 'Tea', revenue: 500, count: 5 }, soup: { name: 'Soup', revenue: 300, count: 1 } },
    }),
    buildSummary('2027-03-02', { dishes: { soup: { name: 'Sorpa', revenue: 300, count: 1 } } }),
  ];

  expect(buildSalesReport(summaries, RANGE).dishes).toEqual([
    { id: 'soup', name: 'Sorpa', revenue: 600, count: 2 },
    { id: 'tea', name: 'Tea', revenue: 500, count: 5 },
  ]);
});

test.each([
  ['2027-01-31', 'day', 31],
  ['2027-02-01', 'week', 6],
  ['2028-01-01', 'month', 13],
])('divides the range from 2027-01-01 to %s by %s into %i periods', (endDate, periodUnit, periodCount) => {
  const report = buildSalesReport([], { startDate: '2027-01-01', endDate });

  expect([report.periodUnit, report.periods.length]).toEqual([periodUnit, periodCount]);
});

test('sums a partial first week from the start of the range to its Sunday', () => {
  const summaries = ['2027-01-01', '2027-01-03', '2027-01-04'].map((date) => buildSummary(date, { revenue: 100 }));

  const { periods } = buildSalesReport(summaries, { startDate: '2027-01-01', endDate: '2027-03-01' });

  expect(periods[0]).toMatchObject({ startDate: '2027-01-01', endDate: '2027-01-03', revenue: 200 });
});
