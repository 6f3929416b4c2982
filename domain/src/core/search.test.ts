import { compareNames, matchesSearchQuery } from './search';

test.each([
  ['Свёкла', 'СВЕКЛА'],
  ['Қазы', 'казы'],
  ['Қуырдақ', 'куырдак'],
  ['Чай с молоком', '  молоком   чай '],
  ['Crème brûlée', 'creme brulee'],
  ['手抓饭', '抓饭'],
  ['Plov', ''],
])('finds "%s" by the query "%s"', (text, query) => {
  expect(matchesSearchQuery(text, query)).toBe(true);
});

test.each([
  ['Плов', 'плов манты'],
  ['Plov', '.*'],
])('does not find "%s" by the query "%s"', (text, query) => {
  expect(matchesSearchQuery(text, query)).toBe(false);
});

test('sorts numbers in names numerically', () => {
  expect(['10', '2', '1'].sort(compareNames)).toEqual(['1', '2', '10']);
});
