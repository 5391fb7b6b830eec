import kk from './kk.json';
import ru from './ru.json';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(translations) {
  const keys = listEntries(translations).map(([key]) => key.replace(PLURAL_SUFFIX, ''));
  return [...new Set(keys)].sort();
}

function listPlaceholders(translations) {
  const placeholders = listEntries(translations).flatMap(([key, text]) =>
    (text.match(/{{\w+/g) ?? []).map((name) => `${key.replace(PLURAL_SUFFIX, '')} ${name}`),
  );
  return [...new Set(placeholders)].sort();
}

test('Russian and Kazakh have the same keys', () => {
  expect(listKeys(kk)).toEqual(listKeys(ru));
});

test('Russian and Kazakh have the same placeholders', () => {
  expect(listPlaceholders(kk)).toEqual(listPlaceholders(ru));
});

test.each([
  ['ru', ru],
  ['kk', kk],
])('every plural in %s has all forms of the language', (language, translations) => {
  const keys = listEntries(translations).map(([key]) => key);
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;

  const requiredKeys = keys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));

  expect(requiredKeys.filter((key) => !keys.includes(key))).toEqual([]);
});
