import type { CategoryIcon, CategoryItem } from '@/services/generated';

/** Everyday needs, in the order of the grid. */
const FEATURED_ICONS: CategoryIcon[] = [
  'pharmacy',
  'food',
  'exchange',
  'shop',
  'clinic',
  'car',
  'beauty',
];

/** The broadest category of each everyday need, at any depth, then the largest top-level ones. */
export function pickFeaturedCategories(categories: CategoryItem[], count: number): CategoryItem[] {
  const largestFirst = categories
    .filter(({ organizationCount }) => organizationCount > 0)
    .sort(
      (first, second) =>
        second.organizationCount - first.organizationCount ||
        Number(first.parentId !== null) - Number(second.parentId !== null),
    );
  const featured = FEATURED_ICONS.flatMap(
    (icon) => largestFirst.find((category) => category.icon === icon) ?? [],
  );
  const topLevel = largestFirst.filter(({ parentId }) => parentId === null);
  return [...new Set([...featured, ...topLevel])].slice(0, count);
}
