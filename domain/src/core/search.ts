const RUSSIAN_BY_KAZAKH_LETTER: Record<string, string> = {
  ә: 'а',
  ғ: 'г',
  қ: 'к',
  ң: 'н',
  ө: 'о',
  ұ: 'у',
  ү: 'у',
  һ: 'х',
  і: 'и',
};

const nameCollator = new Intl.Collator('kk', { numeric: true, sensitivity: 'base' });

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[әғқңөұүһі]/g, (letter) => RUSSIAN_BY_KAZAKH_LETTER[letter] ?? letter);
}

/** Normalizes each item's text once, and returns a function that filters `items` by a query. */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (query: string) => Item[] {
  const entries = items.map((item) => ({ item, text: normalizeSearchText(getText(item)) }));

  return (query) => {
    const terms = normalizeSearchText(query).split(/\s+/);
    return entries.filter(({ text }) => terms.every((term) => text.includes(term))).map(({ item }) => item);
  };
}

/** Ignores case, extra spaces, word order and accents, and matches Kazakh letters typed on a Russian keyboard. */
export function matchesSearchQuery(text: string, query: string): boolean {
  return createSearchIndex([text], String)(query).length > 0;
}

export function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}

export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => compareNames(first.name, second.name));
}
