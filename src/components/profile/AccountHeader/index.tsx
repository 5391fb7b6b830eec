import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '@/components/layout/TabHeader';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDisplayNameForm } from '@/hooks/useDisplayNameForm';
import type { Account } from '@/services/generated';
import { spacing } from '@/theme';

export function AccountHeader({ user }: { user: Account }): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = (): void => setIsEditing(false);
  const { control, submit, isSubmitting } = useDisplayNameForm(closeSheet);

  return (
    <TabHeader>
      <Row gap={spacing.md}>
        <Avatar name={user.displayName} variant="header" />
        <View style={styles.identity}>
          <Text variant="heading" role="heading" color="onHeader" numberOfLines={2}>
            {user.displayName || t('common.unnamedUser')}
          </Text>
          <Text variant="caption" color="onHeaderSecondary" numberOfLines={1}>
            {user.email}
          </Text>
        </View>
        <IconButton
          icon="pencil"
          variant="header"
          label={t('profile.name.edit')}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      <Sheet isOpen={isEditing} onClose={closeSheet} title={t('profile.name.title')}>
        <FormTextField
          control={control}
          name="displayName"
          label={t('auth.name.label')}
          hideLabel
          hint={t('auth.name.text')}
          autoComplete="given-name"
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={submit}
        />
        <Button label={t('common.save')} isBusy={isSubmitting} onPress={submit} />
      </Sheet>
    </TabHeader>
  );
}

const styles = StyleSheet.create({ identity: { flex: 1 } });
