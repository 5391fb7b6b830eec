import MarkdownIt from 'markdown-it';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { useLinks } from '@/hooks/useLinks';
import { useStyles } from '@/hooks/useTheme';
import { radii, spacing, type Theme, typography } from '@/theme';
import { fontFamilies } from '@/theme/typography';

import { Picture } from '../Picture';

const parser = new MarkdownIt({ html: false, linkify: true, breaks: true });

const rules: RenderRules = {
  image: ({ key, attributes, content }) => (
    <Picture
      key={key}
      url={/^https?:/.test(attributes.src) ? attributes.src : null}
      alt={content}
      contentFit="contain"
      style={imageStyles.image}
    />
  ),
};

export function MarkdownBody({ children }: { children: string }): ReactNode {
  const styles = useStyles(createStyles);
  const { openLink } = useLinks();

  function handleLinkPress(url: string): boolean {
    void openLink(url);
    // True would make the library open the link itself, whatever its scheme.
    return false;
  }

  return (
    <Markdown markdownit={parser} rules={rules} style={styles} onLinkPress={handleLinkPress}>
      {children}
    </Markdown>
  );
}

const imageStyles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 1.6, borderRadius: radii.field },
});

function createStyles({ colors }: Theme) {
  const heading = { ...typography.heading, marginTop: spacing.xs, marginBottom: spacing.sm };
  const subheading = { ...heading, ...typography.subheading };
  const code = { backgroundColor: colors.surfaceMuted, borderWidth: 0 };
  const list = { marginBottom: spacing.md, gap: spacing.xs };
  return StyleSheet.create({
    body: { ...typography.article, color: colors.text },
    paragraph: { marginTop: 0, marginBottom: spacing.md },
    heading1: heading,
    heading2: heading,
    heading3: subheading,
    heading4: subheading,
    heading5: subheading,
    heading6: subheading,
    // Android falls back to the system font when a custom family is combined with a weight.
    strong: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    link: { color: colors.primary },
    blockquote: {
      color: colors.textSecondary,
      backgroundColor: 'transparent',
      borderColor: colors.accent,
      borderLeftWidth: 3,
      marginLeft: 0,
      marginBottom: spacing.md,
      paddingLeft: 14,
      paddingTop: spacing.sm,
    },
    bullet_list: list,
    ordered_list: list,
    code_inline: code,
    code_block: code,
    fence: code,
    hr: { backgroundColor: colors.border, marginVertical: spacing.md },
    table: { borderColor: colors.border, marginBottom: spacing.md },
    tr: { borderColor: colors.border },
  });
}
