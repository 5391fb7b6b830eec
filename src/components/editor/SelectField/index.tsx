import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';

import { SelectBox } from '../SelectBox';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string | null>;
  label: string;
  hint?: string;
  options: SheetOption<string>[];
}

/** A form field whose value is chosen from `options` in a sheet. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === field.value);
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <SelectBox
        label={label}
        text={selected?.label}
        icon={selected?.icon}
        placeholder={t('editor.form.choose')}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<string>
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={field.value ?? ''}
        onSelect={field.onChange}
      />
    </Field>
  );
}
