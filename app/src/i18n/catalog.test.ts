import { LOCALES } from '@kezek/domain';
import { catalog } from './catalog';

function listTranslations(node, path = '') {
  if (typeof node.zh === 'string') return [{ path, translation: node }];
  return Object.entries(node).flatMap(([key, child]) => listTranslations(child, `${path}.${key}`));
}

function listTexts(translation) {
  return LOCALES.flatMap((locale) =>
    typeof translation[locale] === 'string' ? translation[locale] : Object.values(translation[locale]),
  );
}

function findPaths(isFaulty) {
  return listTranslations(catalog)
    .filter(({ translation }) => isFaulty(listTexts(translation)))
    .map(({ path }) => path);
}

test('no translation is blank', () => {
  expect(findPaths((texts) => texts.some((text) => text.trim() === ''))).toEqual([]);
});

test('every language of a message has the same placeholders', () => {
  // A singular form may spell its count out.
  const getPlaceholders = (text) => [...new Set(text.match(/{{(?!count)\w+}}/g))].sort().join();

  expect(findPaths((texts) => new Set(texts.map(getPlaceholders)).size > 1)).toEqual([]);
});
