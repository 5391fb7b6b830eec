import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import {
  ORGANIZATION_LIMITS,
  type OrganizationValues,
} from '@/hooks/editorDirectory/useOrganizationForm';
import { spacing } from '@/theme';

import { ChipCloud } from '../ChipCloud';

function isFilled(phone: string): boolean {
  return phone.trim() !== '';
}

export function PhonesField({ control }: { control: Control<OrganizationValues> }): ReactNode {
  const { t } = useTranslation();
  const { field, formState } = useController({ control, name: 'phones' });
  const phones = field.value.length > 0 ? field.value : [''];

  // Blank rows are not sent, so the server's indexes count only the filled ones.
  function getError(phone: string, index: number): string | undefined {
    const sentIndex = phones.slice(0, index).filter(isFilled).length;
    return isFilled(phone) ? formState.errors.phones?.[sentIndex]?.message : undefined;
  }

  return (
    <Field label={t('editorDirectory.organizations.phones')}>
      {phones.map((phone, index) => {
        const label = t('editorDirectory.organizations.phone', { number: index + 1 });
        return (
          <Row key={index} gap={spacing.xs} style={styles.row}>
            <View style={styles.input}>
              <TextField
                label={label}
                hideLabel
                placeholder="+7 7172 00 00 00"
                keyboardType="phone-pad"
                maxLength={ORGANIZATION_LIMITS.phoneLength}
                value={phone}
                error={getError(phone, index)}
                onChangeText={(text) =>
                  field.onChange(phones.map((old, i) => (i === index ? text : old)))
                }
              />
            </View>
            {phones.length > 1 && (
              <IconButton
                icon="close"
                color="textSecondary"
                label={t('editorDirectory.organizations.removeItem', { label })}
                onPress={() => field.onChange(phones.filter((_, i) => i !== index))}
              />
            )}
          </Row>
        );
      })}
      {phones.every(isFilled) && phones.length < ORGANIZATION_LIMITS.phoneCount && (
        <ChipCloud>
          <Chip
            icon="add"
            label={t('editorDirectory.organizations.addPhone')}
            onPress={() => field.onChange([...phones, ''])}
          />
        </ChipCloud>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, input: { flex: 1 } });
