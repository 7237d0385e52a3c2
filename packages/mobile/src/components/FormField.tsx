// A text field bound to a form, whose errors are translation keys.

import type { ComponentProps } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextKey } from '../i18n/i18n';
import TextField from './TextField';

interface Props<Fields extends FieldValues, Result> extends ComponentProps<
  typeof TextField
> {
  control: Control<Fields, unknown, Result>;
  name: FieldPathByValue<Fields, string>;
  /** What the error's text mentions, such as a range. */
  errorValues?: Record<string, string | number>;
}

export default function FormField<Fields extends FieldValues, Result>({
  control,
  name,
  errorValues = {},
  ...props
}: Props<Fields, Result>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const problem = fieldState.error?.message as TextKey | undefined;
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={problem && t(problem, errorValues)}
      {...props}
    />
  );
}
