import { type ReactNode, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorFormPage } from '@/components/editor/EditorFormPage';
import { ToggleRow } from '@/components/editor/ToggleRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { useOrganizationForm } from '@/hooks/editorDirectory/useOrganizationForm';
import type { EditorOrganization } from '@/services/generated';

import { AddressFields } from '../AddressFields';
import { CategoriesField } from '../CategoriesField';
import { HoursEditor } from '../HoursEditor';
import { PhonesField } from '../PhonesField';
import { TagsField } from '../TagsField';

export function OrganizationForm({
  organization,
}: {
  organization?: EditorOrganization;
}): ReactNode {
  const { t } = useTranslation();
  const editor = useOrganizationForm(organization);
  const [isArchiving, setIsArchiving] = useState(false);
  const { control, setFocus } = editor.form;
  const isArchived = organization?.isArchived ?? false;

  return (
    <EditorFormPage
      editor={editor}
      footer={
        <Button
          label={t('common.save')}
          isBusy={editor.isSubmitting}
          onPress={() => editor.submit({ isArchived })}
        />
      }
      deletion={{
        label: t('editorDirectory.organizations.delete'),
        title: t('editorDirectory.organizations.deleteTitle'),
        text: t('editorDirectory.organizations.deleteText'),
      }}
    >
      {isArchived && (
        <Notice
          tone="warning"
          icon="archive-outline"
          text={t('editorDirectory.organizations.archivedNotice')}
          action={{
            label: t('editorDirectory.organizations.restore'),
            onPress: () =>
              editor.submit({ isArchived: false }, t('editorDirectory.organizations.restoreDone')),
          }}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('editorDirectory.organizations.name')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('address')}
      />
      <AddressFields control={control} />
      <CategoriesField control={control} />
      <TagsField control={control} />
      <PhonesField control={control} />
      <FormTextField
        control={control}
        name="website"
        label={t('editorDirectory.organizations.website')}
        placeholder="example.kz"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="hours"
        render={({ field, fieldState }) => (
          <HoursEditor
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="isExchangeOffice"
        render={({ field }) => (
          <Card padded>
            <ToggleRow
              label={t('editorDirectory.organizations.exchangeOffice')}
              description={t('editorDirectory.organizations.exchangeOfficeHint')}
              value={field.value}
              onChange={field.onChange}
            />
          </Card>
        )}
      />
      {organization && !isArchived && (
        <Button
          compact
          variant="secondary"
          icon="archive-outline"
          label={t('editorDirectory.organizations.archive')}
          onPress={() => setIsArchiving(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isArchiving}
        title={t('editorDirectory.organizations.archiveTitle')}
        text={t('editorDirectory.organizations.archiveText')}
        confirmLabel={t('editorDirectory.organizations.archiveConfirm')}
        isDestructive={false}
        onConfirm={() =>
          editor.submit({ isArchived: true }, t('editorDirectory.organizations.archiveDone'))
        }
        onClose={() => setIsArchiving(false)}
      />
    </EditorFormPage>
  );
}
