import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EVENT_CATEGORIES, EVENT_CATEGORY_TILES } from '@/components/events/categories';
import { FormTextField } from '@/components/ui/FormTextField';
import { useCoverUpload } from '@/hooks/editor/useCoverUpload';
import { useEventForm } from '@/hooks/editor/useEventForm';
import type { EditorEvent, EventStatus } from '@/services/generated';

import { CoverField } from '../CoverField';
import { DateTimeField } from '../DateTimeField';
import { EditorFormPage } from '../EditorFormPage';
import { MarkdownField } from '../MarkdownField';
import { SelectField } from '../SelectField';
import { type StatusAction, StatusButtons } from '../StatusButtons';
import { TitleField } from '../TitleField';
import { VenueFields } from '../VenueFields';

type Action = StatusAction<EventStatus>;

const PUBLISH: Action = { name: 'publish', status: 'published' };
const UNPUBLISH: Action = { name: 'unpublish', status: 'draft' };
const CANCEL: Action = { name: 'cancelEvent', status: 'cancelled' };

/** The actions for each stored status, the primary one first. */
const ACTIONS: Record<EventStatus, [Action, ...Action[]]> = {
  draft: [PUBLISH, { name: 'saveDraft', status: 'draft' }],
  published: [{ name: 'save', status: 'published' }, UNPUBLISH, CANCEL],
  cancelled: [{ name: 'save', status: 'cancelled' }, PUBLISH, UNPUBLISH],
};

export function EventForm({ event }: { event?: EditorEvent }): ReactNode {
  const { t } = useTranslation();
  const editor = useEventForm(event);
  const { control, setValue } = editor.form;
  const [startsAt, coverUrl] = useWatch({ control, name: ['startsAt', 'coverUrl'] });
  const coverUpload = useCoverUpload((url) => setValue('coverUrl', url));
  const [primary, ...others] = ACTIONS[event?.status ?? 'draft'];
  const labels = t('editorContent.events.fields', { returnObjects: true });

  return (
    <EditorFormPage
      editor={editor}
      deletion={t('editorContent.events.deletion', { returnObjects: true })}
      footer={
        <StatusButtons
          primary={primary}
          others={others}
          onSubmit={editor.submit}
          isSubmitting={editor.isSubmitting}
          disabled={coverUpload.isUploading}
        />
      }
    >
      <TitleField control={control} name="title" label={labels.title} />
      <SelectField
        control={control}
        name="category"
        label={labels.category}
        options={EVENT_CATEGORIES.map((value) => ({
          value,
          label: t(`events.categories.${value}`),
          icon: EVENT_CATEGORY_TILES[value].icon,
        }))}
      />
      <DateTimeField
        control={control}
        name="startsAt"
        label={labels.startsAt}
        hint={t('editorContent.cityTimeHint')}
      />
      <DateTimeField
        control={control}
        name="endsAt"
        label={labels.endsAt}
        hint={t('editorContent.events.endHint')}
        suggestAfter={startsAt}
        isClearable
      />
      <VenueFields form={editor.form} />
      <MarkdownField control={control} name="descriptionMd" label={labels.description} />
      <CoverField url={coverUrl} upload={coverUpload} />
      <FormTextField
        control={control}
        name="priceText"
        label={labels.price}
        placeholder={t('editorContent.events.pricePlaceholder')}
      />
      <FormTextField
        control={control}
        name="ticketUrl"
        label={labels.ticketUrl}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </EditorFormPage>
  );
}
