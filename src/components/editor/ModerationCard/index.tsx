import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useCityTime } from '@/hooks/useCityTime';
import type { ModeratedMedia, ModeratedReview } from '@/services/generated';
import { spacing } from '@/theme';

import type { Author } from '../SuspensionSheet';

interface Props extends PropsWithChildren {
  item: ModeratedMedia | ModeratedReview;
  /** Spans the card above the text. */
  preview?: ReactNode;
  /** Follows the author's line. */
  footnote?: ReactNode;
  actions: (ButtonProps | false)[];
  isPending: boolean;
  onAuthorPress: (author: Author) => void;
}

/** A resident's post with its author, its reports and the editor's decisions. */
export function ModerationCard({
  item,
  preview,
  footnote,
  actions,
  isPending,
  onAuthorPress,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useCityTime();
  const { userId: id, authorName: displayName, isAuthorSuspended: isSuspended, reportCount } = item;
  return (
    <Card style={styles.card}>
      {preview}
      <View style={styles.body}>
        <Row style={styles.summary}>
          <View style={styles.text}>
            {children}
            <Text variant="caption" color="textSecondary">
              {displayName || t('common.unnamedUser')} · {formatAge(item.createdAt)}
            </Text>
          </View>
          <IconButton
            icon={isSuspended ? 'lock-open-outline' : 'person-remove-outline'}
            color="textSecondary"
            label={t(`editorContent.suspensions.${isSuspended ? 'lift' : 'suspend'}.label`)}
            onPress={() => onAuthorPress({ id, displayName, isSuspended })}
          />
        </Row>
        {(reportCount > 0 || isSuspended) && (
          <Row wrap gap={spacing.xs}>
            {reportCount > 0 && (
              <Badge
                tone="error"
                icon="flag-outline"
                label={t('editorContent.moderation.reports', { count: reportCount })}
              />
            )}
            {isSuspended && (
              <Badge icon="ban-outline" label={t('editorContent.suspensions.badge')} />
            )}
          </Row>
        )}
        {footnote}
        <Row>
          {actions.map(
            (action) =>
              action && (
                <Button
                  key={action.label}
                  {...action}
                  compact
                  disabled={action.disabled || isPending}
                  style={styles.action}
                />
              ),
          )}
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  body: { gap: 10, padding: 14, paddingTop: spacing.md },
  summary: { alignItems: 'flex-start', marginRight: -spacing.sm },
  text: { flex: 1, gap: spacing.xs },
  action: { flexGrow: 1, flexShrink: 1 },
});
