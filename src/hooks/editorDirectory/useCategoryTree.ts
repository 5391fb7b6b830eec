import { useMemo } from 'react';

import { api, type CategoryIcon, type EditorCategory } from '@/services/generated';
import { flattenCategoryTree, type TreeNode } from '@/utils/categoryTree';

import { type QueryState, useCachedQuery } from '../useCachedQuery';
import { useLanguage } from '../useLanguage';

export type CategoryNode = TreeNode<EditorCategory>;

/** All categories in tree order. */
export function useCategoryTree(): QueryState<CategoryNode[]> {
  const language = useLanguage();
  const query = useCachedQuery(api.endpoints.listEditorCategories, undefined, { persist: false });
  const categories = query.data?.items;
  const nodes = useMemo(
    () => categories && flattenCategoryTree(categories, language),
    [categories, language],
  );
  return { ...query, data: nodes };
}

/** The category's own icon, else that of its nearest ancestor. */
export function getNodeIcon(node: CategoryNode): CategoryIcon {
  return node.icon ?? node.ancestors.findLast(({ icon }) => icon)?.icon ?? 'other';
}
