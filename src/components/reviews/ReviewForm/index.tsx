import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { MAX_REVIEW_LENGTH, useReviewForm } from '@/hooks/reviews/useReviewForm';
import type { ReviewItem } from '@/services/generated';
import { spacing } from '@/theme';

import { StarInput } from '../StarInput';

interface Props {
  organizationId: string;
  /** The user's stored review, if there is one. */
  review: ReviewItem | null;
  onSaved: () => void;
  onDelete: () => void;
}

export function ReviewForm({ organizationId, review, onSaved, onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useReviewForm(organizationId, review, onSaved);

  return (
    <>
      {review?.status === 'hidden' && (
        <Notice tone="error" icon="eye-off-outline" text={t('reviews.form.hidden')} />
      )}
      {form.isDraftRestored && (
        <Notice
          icon="document-text-outline"
          text={t('reviews.form.draftRestored')}
          action={{ label: t('reviews.form.discardDraft'), onPress: form.discardDraft }}
        />
      )}
      <StarInput
        value={form.values.stars}
        error={form.errors.stars}
        onChange={(stars) => form.changeValues({ stars })}
      />
      <TextField
        label={t('reviews.form.textLabel')}
        hideLabel
        placeholder={t('reviews.form.textPlaceholder')}
        multiline
        countLimit={MAX_REVIEW_LENGTH}
        editable={!form.isSubmitting}
        value={form.values.text}
        error={form.errors.text}
        onChangeText={(text) => form.changeValues({ text })}
        style={styles.text}
      />
      <View style={styles.actions}>
        <Button label={t('reviews.form.save')} isBusy={form.isSubmitting} onPress={form.submit} />
        {review && (
          <Button
            label={t('reviews.deletion.action')}
            variant="dangerText"
            compact
            disabled={form.isSubmitting}
            onPress={onDelete}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Long text scrolls inside the field, which keeps the save button above the keyboard.
  text: { maxHeight: 150 },
  actions: { gap: spacing.xs },
});
