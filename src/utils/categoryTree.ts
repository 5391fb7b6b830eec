import { getLocalName, type Language } from '@/locales';

import { containsWords } from './textFilter';

interface Category {
  id: string;
  parentId: string | null;
  nameRu: string;
  nameKk: string;
}

export type TreeNode<Item> = Item & {
  /** From the root down to the parent. */
  ancestors: Item[];
};

/** Orders `categories` depth first, with siblings sorted by their name in `language`. */
export function flattenCategoryTree<Item extends Category>(
  categories: Item[],
  language: Language,
): TreeNode<Item>[] {
  const collator = new Intl.Collator(language);
  const sortedCategories = [...categories].sort((first, second) =>
    collator.compare(getLocalName(first, language), getLocalName(second, language)),
  );
  const childrenByParentId = new Map<string | null, Item[]>();
  for (const category of sortedCategories) {
    const siblings = childrenByParentId.get(category.parentId) ?? [];
    siblings.push(category);
    childrenByParentId.set(category.parentId, siblings);
  }

  function listDescendants(ancestors: Item[]): TreeNode<Item>[] {
    const children = childrenByParentId.get(ancestors.at(-1)?.id ?? null) ?? [];
    return children.flatMap((child) => [
      { ...child, ancestors },
      ...listDescendants([...ancestors, child]),
    ]);
  }
  return listDescendants([]);
}

export function matchesCategory({ nameRu, nameKk }: Category, query: string): boolean {
  return containsWords(`${nameRu} ${nameKk}`, query);
}

export function isInSubtree(node: TreeNode<Category>, rootId: string | undefined): boolean {
  return node.id === rootId || node.ancestors.some(({ id }) => id === rootId);
}
