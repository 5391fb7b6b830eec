import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryTile } from '@/components/organizations/CategoryTile';
import { type CategoryNode, getNodeIcon } from '@/hooks/editorDirectory/useCategoryTree';
import { spacing } from '@/theme';

const MAX_INDENT_LEVEL = 3;

/** A category's icon, indented by its depth in the tree. */
export function CategoryNodeTile({ node }: { node: CategoryNode }): ReactNode {
  const level = Math.min(node.ancestors.length, MAX_INDENT_LEVEL);
  return (
    <View style={{ marginLeft: level * spacing.xxl }}>
      <CategoryTile icon={getNodeIcon(node)} size={level === 0 ? 40 : 32} />
    </View>
  );
}
