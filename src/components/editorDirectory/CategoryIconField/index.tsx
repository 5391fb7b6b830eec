import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryTile } from '@/components/organizations/CategoryTile';
import { CATEGORY_STYLES } from '@/components/organizations/categoryStyles';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { useDevice } from '@/device';
import type { CategoryValues } from '@/hooks/editorDirectory/useCategoryForm';
import { useStyles } from '@/hooks/useTheme';
import type { CategoryIcon } from '@/services/generated';
import { radii, spacing, type Theme } from '@/theme';

const ICON_CHOICES = [null, ...(Object.keys(CATEGORY_STYLES) as CategoryIcon[])];
const TILE_SIZE = 40;

export function CategoryIconField({ control }: { control: Control<CategoryValues> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { haptics } = useDevice();
  const { field } = useController({ control, name: 'icon' });
  const hasParent = useWatch({ control, name: 'parentId' }) !== null;

  function getIconName(icon: CategoryIcon | null): string {
    if (icon) return t(`editorDirectory.icons.${icon}`);
    return t(`editorDirectory.categories.${hasParent ? 'inheritedIcon' : 'defaultIcon'}`);
  }

  return (
    <Field label={`${t('editorDirectory.categories.icon')} · ${getIconName(field.value)}`}>
      <Card role="radiogroup" style={styles.grid}>
        {ICON_CHOICES.map((icon) => (
          <Touchable
            key={String(icon)}
            role="radio"
            aria-checked={icon === field.value}
            aria-label={getIconName(icon)}
            onPress={() => {
              haptics.playSelection();
              field.onChange(icon);
            }}
            style={styles.choice}
          >
            <View style={[styles.ring, icon === field.value && styles.checked]}>
              {icon ? (
                <CategoryTile icon={icon} size={TILE_SIZE} />
              ) : (
                <IconTile icon="remove" hue="slate" size={TILE_SIZE} />
              )}
            </View>
          </Touchable>
        ))}
      </Card>
    </Field>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm, rowGap: spacing.xs },
    choice: { width: '20%', alignItems: 'center' },
    ring: { padding: 2, borderWidth: 2, borderColor: colors.surface, borderRadius: radii.card },
    checked: { borderColor: colors.primary },
  });
}
