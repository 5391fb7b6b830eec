import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useWrite } from '@/hooks/useWrite';
import { type BlockedUser, useUnblockUserMutation } from '@/services/generated';
import { spacing } from '@/theme';

export function BlockedUserRow({ user }: { user: BlockedUser }): ReactNode {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const [unblockUser, { isLoading, originalArgs }] = useUnblockUserMutation();
  const { userId, displayName } = user;

  return (
    <Row wrap style={styles.row}>
      <Row gap={spacing.md} style={styles.identity}>
        <Avatar name={displayName} />
        <Text weight="semibold" numberOfLines={2} style={styles.name}>
          {displayName || t('common.unnamedUser')}
        </Text>
      </Row>
      <Button
        label={t('profile.blocks.unblock')}
        variant="secondary"
        compact
        // The list recycles this row for other users.
        isBusy={isLoading && originalArgs?.userId === userId}
        onPress={() =>
          runWrite(() => unblockUser({ userId }).unwrap(), {
            successMessage: t('profile.blocks.unblocked'),
            resumesAfterSignIn: true,
          })
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', padding: spacing.md },
  // On a narrow phone the button wraps under the name.
  identity: { flexGrow: 1, flexBasis: 170 },
  name: { flex: 1 },
});
