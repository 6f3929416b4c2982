import { DAY_MS } from '@kezek/domain';
import { createRestaurantFixture } from '../support/orderFixtures';
import { launchApp } from '../support/TestPhone';

/** Bills of 1 500 ₸ and 2 500 ₸ were paid yesterday, and one of 500 ₸ ten days ago. */
async function openAnalytics() {
  const fixture = await createRestaurantFixture();
  for (const [tableId, quantities, daysAgo] of [
    ['table-2', { soup: 1 }, 1],
    ['table-3', { lagman: 1 }, 1],
    ['table-4', { tea: 1 }, 10],
  ]) {
    await fixture.sendOrder(tableId, quantities);
    await fixture.payTable(tableId, Date.now() - daysAgo * DAY_MS);
  }

  const phone = await launchApp(fixture.manager);
  await phone.pressControl('Orders');
  await phone.pressControl('Analytics');
  return { ...fixture, phone };
}

async function enterDateRange(phone, startDate, endDate) {
  await phone.pressControl('Dates');
  await phone.pressControl(/^From:/);
  await phone.fillField('YYYY-MM-DD', startDate);
  await phone.pressControl(/^To:/);
  await phone.fillField('YYYY-MM-DD', endDate);
}

test('shows the revenue, bill count and average bill of the last 7 days', async () => {
  const { phone } = await openAnalytics();

  expect(await phone.screen.findByLabelText('Revenue: 4 000 ₸')).toBeOnTheScreen();
  expect(phone.screen.getByLabelText('Bills: 2')).toBeOnTheScreen();
  expect(phone.screen.getByLabelText('Average bill: 2 000 ₸')).toBeOnTheScreen();
});

test('includes an older bill in the last 30 days', async () => {
  const { phone } = await openAnalytics();

  await phone.pressControl('30 days');

  expect(await phone.screen.findByLabelText('Revenue: 4 500 ₸')).toBeOnTheScreen();
});

test.each([
  ['Dishes', ['Lagman', 'Soup']],
  ['Tables', ['Table 2', 'Table 3']],
  ['Staff', ['Aigerim']],
])('breaks the revenue down by %s', async (dimension, expectedNames) => {
  const { phone } = await openAnalytics();
  await phone.screen.findByLabelText('Bills: 2');

  await phone.pressControl(dimension);

  const bars = phone.screen.getAllByRole('progressbar');
  expect(bars.map((bar) => bar.props['aria-label']).sort()).toEqual(expectedNames);
});

test('shows the sales of a chosen range', async () => {
  const { phone, sendOrder, payTable } = await openAnalytics();
  await sendOrder('table-5', { kazy: 1 });
  await payTable('table-5', Date.parse('2026-03-05T20:00:00+05:00'));

  await enterDateRange(phone, '2026-03-01', '2026-03-05');
  await phone.pressControl('Show');

  expect(await phone.screen.findByLabelText('Revenue: 3 000 ₸')).toBeOnTheScreen();
});

test.each([
  ['2025-01-01', '2026-01-02', /Choose a year or less/],
  ['2026-03-05', '2026-03-01', /The end is before the start/],
])('refuses the range from %s to %s', async (startDate, endDate, expectedReason) => {
  const { phone } = await openAnalytics();

  await enterDateRange(phone, startDate, endDate);

  expect(phone.screen.getByRole('button', { name: 'Show', disabled: true })).toHaveTextContent(expectedReason);
});
