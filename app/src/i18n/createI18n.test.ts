let createI18n;

beforeAll(() => {
  // As on Hermes.
  delete Intl.PluralRules;
  delete Intl.Locale;
  ({ createI18n } = jest.requireActual('./createI18n'));
});

test.each([
  [1, '1 заказ'],
  [2, '2 заказа'],
  [5, '5 заказов'],
  [21, '21 заказ'],
])('writes %i orders in Russian as "%s" on an engine without Intl.PluralRules', (count, expectedText) => {
  expect(createI18n('ru').t('alerts.banner.waitingOrders', { count })).toBe(expectedText);
});

test.each(['<b>Плов</b>', '{{name}}', '$t(common.back)'])('inserts the user text %s unchanged', (name) => {
  expect(createI18n('en').t('home.greeting', { name })).toBe(`Hello, ${name}`);
});
