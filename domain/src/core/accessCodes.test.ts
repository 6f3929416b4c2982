import { formatAccessCode, normalizeAccessCode } from './accessCodes';

test.each(['K7M294QX', 'k7m2-94qx', ' K7M2 94QX\n', 'K7M2—94QX', 'К7М2-94QХ'])('normalizes %j', (input) => {
  expect(normalizeAccessCode(input)).toBe('K7M294QX');
});

test('groups a code by four characters', () => {
  expect(formatAccessCode('K7M294QX')).toBe('K7M2-94QX');
});
