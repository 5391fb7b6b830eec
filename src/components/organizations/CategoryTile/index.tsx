import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import type { CategoryIcon } from '@/services/generated';

import { CATEGORY_STYLES } from '../categoryStyles';

export function CategoryTile({ icon, size }: { icon: CategoryIcon; size?: number }): ReactNode {
  return <IconTile {...CATEGORY_STYLES[icon]} size={size} />;
}
