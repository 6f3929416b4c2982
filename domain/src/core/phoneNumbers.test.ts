import { normalizePhoneNumber } from './phoneNumbers';

test.each([
  '+77470000001',
  '8 (747) 000-00-01',
  '87470000001',
  '77470000001',
  '747 000 00 01',
  ' +7 747 000–00–01\n',
  '\u202A+7\u00A0747\u00A0000\u201100\u201101\u202C',
  '＋７７４７００００００１',
  'tel:+77470000001',
])('normalizes %j', (input) => {
  expect(normalizePhoneNumber(input, 'KZ')).toBe('+77470000001');
});

test('keeps the country code of a foreign number', () => {
  expect(normalizePhoneNumber('+86 138 0013 8000', 'KZ')).toBe('+8613800138000');
});

test.each(['', '8 747', 'Aigerim', '+7747000000123456789'])('rejects %j', (input) => {
  expect(normalizePhoneNumber(input, 'KZ')).toBeUndefined();
});
