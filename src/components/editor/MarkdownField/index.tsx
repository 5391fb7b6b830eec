import { type ReactNode, useRef, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { MarkdownBody } from '@/components/ui/MarkdownBody';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/theme';
import {
  applyMarkdownFormat,
  type MarkdownFormat,
  type TextSelection,
} from '@/utils/markdownEditing';

import { MarkdownToolbar } from '../MarkdownToolbar';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
}

/** A Markdown text with a formatting toolbar and a preview. */
export function MarkdownField<Values extends FieldValues>({
  control,
  name,
  label,
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isPreview, setIsPreview] = useState(false);
  // Set only after a toolbar press: a permanently controlled selection makes Android's cursor jump.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();
  const lastSelection = useRef<TextSelection>(undefined);
  const input = useRef<TextInput>(null);
  const text: string = field.value;

  function applyFormat(format: MarkdownFormat): void {
    const selection = lastSelection.current ?? { start: text.length, end: text.length };
    const linkLabel = t('editorContent.markdown.linkLabel');
    const edited = applyMarkdownFormat({ text, selection }, format, linkLabel);
    lastSelection.current = edited.selection;
    field.onChange(edited.text);
    setForcedSelection(edited.selection);
    input.current?.focus();
  }

  return (
    <Field label={label} hideLabel error={isPreview ? fieldState.error?.message : undefined}>
      <Row style={styles.header}>
        <Text variant="caption" weight="semibold" color="textSecondary">
          {label}
        </Text>
        <Button
          compact
          variant="text"
          icon={isPreview ? 'create-outline' : 'eye-outline'}
          label={t(`editorContent.markdown.${isPreview ? 'edit' : 'preview'}`)}
          onPress={() => setIsPreview(!isPreview)}
        />
      </Row>
      {isPreview ? (
        <Card padded>
          {text.trim() ? (
            <MarkdownBody>{text}</MarkdownBody>
          ) : (
            <Text color="textSecondary">{t('editorContent.markdown.emptyPreview')}</Text>
          )}
        </Card>
      ) : (
        <>
          <MarkdownToolbar onFormat={applyFormat} />
          <TextField
            ref={input}
            label={label}
            hideLabel
            multiline
            value={text}
            error={fieldState.error?.message}
            selection={forcedSelection}
            onSelectionChange={({ nativeEvent }) => {
              lastSelection.current = nativeEvent.selection;
              setForcedSelection(undefined);
            }}
            onChangeText={(changedText) => {
              setForcedSelection(undefined);
              field.onChange(changedText);
            }}
            onBlur={field.onBlur}
            style={styles.input}
          />
        </>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  // The button keeps its touch target while the row takes only a label's height.
  header: {
    justifyContent: 'space-between',
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
    marginRight: -spacing.md,
    zIndex: 1,
  },
  // A long text scrolls inside the input, so the toolbar stays within reach.
  input: { minHeight: 168, maxHeight: 260 },
});
