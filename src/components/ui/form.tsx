import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { validationText } from '../../i18n/validationText';
import { Field } from './Field';
import { SegmentedControl, type Option } from './SegmentedControl';
import { TextField, type TextFieldProps } from './TextField';

interface Bound<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

export function FormText<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  ...input
}: Bound<Values, Name, Output> & TextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={error && validationText(error.message)}
      {...input}
    />
  );
}

interface ChoiceProps<T> {
  label: string;
  hint?: string;
  options: readonly Option<T>[];
}

export function FormChoice<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  label,
  hint,
  options,
}: Bound<Values, Name, Output> & ChoiceProps<FieldPathValue<Values, Name>>): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <Field label={label} hint={hint}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
