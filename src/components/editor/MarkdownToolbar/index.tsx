import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useStyles } from '@/hooks/useTheme';
import { radii, sizes, type Theme } from '@/theme';
import type { MarkdownFormat } from '@/utils/markdownEditing';

const FORMATS: MarkdownFormat[] = ['bold', 'italic', 'heading', 'list', 'quote', 'link'];

export function MarkdownToolbar({
  onFormat,
}: {
  onFormat: (format: MarkdownFormat) => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  // Ionicons has no text-formatting icons, so those buttons show letters.
  const symbols: Record<MarkdownFormat, ReactNode> = {
    bold: <Text variant="heading">B</Text>,
    italic: (
      <Text variant="subheading" weight="regular" style={styles.italic}>
        Aa
      </Text>
    ),
    heading: <Text variant="subheading">H2</Text>,
    list: <Icon name="list-outline" />,
    quote: <Text variant="subheading">« »</Text>,
    link: <Icon name="link-outline" />,
  };
  return (
    <Row role="toolbar" gap={0} style={styles.toolbar}>
      {FORMATS.map((format) => (
        <Touchable
          key={format}
          aria-label={t(`editorContent.markdown.${format}`)}
          onPress={() => onFormat(format)}
          style={styles.button}
        >
          {symbols[format]}
        </Touchable>
      ))}
    </Row>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    toolbar: { backgroundColor: colors.surfaceMuted, borderRadius: radii.field },
    button: {
      flex: 1,
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    italic: { transform: [{ skewX: '-14deg' }] },
  });
}
