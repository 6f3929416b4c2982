import { createRequestSearch } from './createRequestSearch';
import { createRequestValuesSchema } from './requestFieldValues';
import { requestTypeSchema } from './requestType';
import { getRequestUrgency, sortRequestsByUrgency } from './serviceRequest';

const FIELD = { key: 'answer', label: 'Answer', kind: 'text', isRequired: true, options: ['Airport'] };

function parseValues(fieldOverrides, values) {
  return createRequestValuesSchema([{ ...FIELD, ...fieldOverrides }], 'KZ').safeParse(values);
}

describe('createRequestValuesSchema', () => {
  test.each([
    ['number', ' 1 500,5 ', 1500.5],
    ['number', 0, 0],
    ['boolean', false, false],
    ['phone', '8 (701) 555-01-42', '+77015550142'],
    ['email', ' guest@example.com ', 'guest@example.com'],
  ])('reads the %s answer %p', (kind, answer, expected) => {
    expect(parseValues({ kind }, { answer }).data).toEqual({ answer: expected });
  });

  test.each([
    ['text', '  '],
    ['text', undefined],
    ['number', 'two'],
    ['choice', 'Station'],
    ['date', '2027-02-30'],
    ['time', '25:00'],
  ])('rejects the %s answer %p', (kind, answer) => {
    expect(parseValues({ kind }, { answer }).success).toBe(false);
  });

  test('accepts an absent optional answer', () => {
    expect(parseValues({ isRequired: false }, {}).success).toBe(true);
  });
});

describe('requestTypeSchema', () => {
  test.each([
    ['two fields with one key', [FIELD, FIELD]],
    ['a choice with no options', [{ ...FIELD, kind: 'choice', options: [] }]],
    ['an inherited property name as a key', [{ ...FIELD, key: 'constructor' }]],
  ])('rejects %s', (_description, fields) => {
    expect(requestTypeSchema.safeParse({ name: 'Taxi', dueMinutes: null, isArchived: false, fields }).success).toBe(
      false,
    );
  });
});

test.each([
  [999_999, 'overdue'],
  [1_900_000, 'due_soon'],
  [1_900_001, 'normal'],
  [null, 'normal'],
])('getRequestUrgency rates dueAt %p as %s at 1,000,000', (dueAt, expected) => {
  expect(getRequestUrgency(dueAt, 1_000_000)).toBe(expected);
});

test('sortRequestsByUrgency orders by due time, then by age', () => {
  const requests = [
    { id: 'recent', dueAt: null, createdAt: 4 },
    { id: 'old', dueAt: null, createdAt: 1 },
    { id: 'dueLater', dueAt: 20, createdAt: 2 },
    { id: 'dueFirst', dueAt: 10, createdAt: 3 },
  ];

  expect(sortRequestsByUrgency(requests).map(({ id }) => id)).toEqual(['dueFirst', 'dueLater', 'old', 'recent']);
});

test.each(['87015550163', '8 (701) 555-01-63', '0163'])('createRequestSearch finds a contact by "%s"', (query) => {
  const requests = [
    { id: 'irina', contactPhone: '+77015550163', details: [] },
    { id: 'chen', contactPhone: '+77015550188', details: [] },
  ];

  expect(createRequestSearch(requests, 'KZ')(query)).toMatchObject([{ id: 'irina' }]);
});
