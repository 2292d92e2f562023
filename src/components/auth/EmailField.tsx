import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { t } from '../../i18n';
import { FormText } from '../ui';
import { VERBATIM } from './inputs';

interface EmailFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function EmailField<Values extends FieldValues>(props: EmailFieldProps<Values>): ReactElement {
  return (
    <FormText
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with the field typed `username`, not `emailAddress`.
      textContentType="username"
      {...VERBATIM}
      {...props}
    />
  );
}
