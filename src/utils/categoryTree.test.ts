import { flattenCategoryTree, matchesCategory } from './categoryTree';

const CATEGORIES = [
  { id: 'pharmacies', parentId: 'health', nameRu: 'Аптеки', nameKk: 'Дәріханалар' },
  { id: 'health', parentId: null, nameRu: 'Здоровье', nameKk: 'Денсаулық' },
  { id: 'food', parentId: null, nameRu: 'Еда', nameKk: 'Тамақ' },
];

test.each([
  ['ru', ['food', 'health', 'pharmacies']],
  ['kk', ['health', 'pharmacies', 'food']],
])('in %s, children follow their parent and siblings are sorted', (language, expected) => {
  expect(flattenCategoryTree(CATEGORIES, language).map(({ id }) => id)).toEqual(expected);
});

test.each([
  ['', true],
  ['ДАРИХАНА', true],
  [' апт  дәрі', true],
  ['апт еда', false],
])('the query %j matches a pharmacy: %s', (query, expected) => {
  expect(matchesCategory(CATEGORIES[0], query)).toBe(expected);
});
