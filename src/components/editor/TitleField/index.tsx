import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { MAX_TITLE_LENGTH } from '@/utils/publicationFields';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
}

/** A publication's title, which wraps but takes no line break. */
export function TitleField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  return (
    <FormTextField
      {...props}
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      countLimit={MAX_TITLE_LENGTH}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: 56, paddingBottom: 0 } });
