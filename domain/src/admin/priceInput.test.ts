import { createPriceInputSchema, formatPriceInput } from './priceInput';

const priceSchema = createPriceInputSchema('KZT');

test.each([
  ['1 500', 150000],
  ['1500,50', 150050],
  ['1500.5', 150050],
  ['1500', 150000],
  ['  1500\t\n', 150000],
  ['1\u00A0500,50', 150050],
  ['1\u202F500', 150000],
  ["1'500", 150000],
  ['1,500.50', 150050],
  ['1.500,50', 150050],
  ['1,500,000', 150000000],
  ['1 500 ₸', 150000],
  ['1500тг.', 150000],
  ['KZT 1500', 150000],
  ['１５００，５', 150050],
  ['\u200E1500', 150000],
  ['19.99', 1999],
  [',5', 50],
  ['1500.', 150000],
  ['0', 0],
])('parses %j as %i minor units', (input, expectedMinorUnits) => {
  expect(priceSchema.parse(input)).toBe(expectedMinorUnits);
});

test.each(['1,500', '1.500', '12.345 ₸'])('refuses %j as ambiguous', (input) => {
  expect(priceSchema.safeParse(input).error.issues).toMatchObject([{ params: { errorCode: 'ambiguous_price' } }]);
});

test.each(['', ',', 'free', '-1500', '15 00', '1500,505', '1,500,50', '1e3', '$15', '1500-2000', '9'.repeat(20)])(
  'refuses %j as invalid',
  (input) => {
    expect(priceSchema.safeParse(input).error.issues).toMatchObject([{ params: { errorCode: 'invalid_price' } }]);
  },
);

test.each([
  [150000, '1500'],
  [150050, '1500.50'],
])('formats %i minor units for editing as %j', (minorUnits, expectedText) => {
  expect(formatPriceInput(minorUnits)).toBe(expectedText);
});
