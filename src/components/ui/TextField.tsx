import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { Field, type FieldProps } from './Field';
import { Surface, useTheme } from './restyle';

export interface TextFieldProps
  extends Omit<FieldProps, 'children'>, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, ...input }: TextFieldProps): ReactElement {
  const { colors, spacing, textVariants } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const style: TextStyle = {
    minHeight: input.multiline ? 96 : 46,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.s,
    color: colors.text,
    fontFamily: textVariants.defaults.fontFamily,
    fontSize: textVariants.subheading.fontSize,
    textAlignVertical: input.multiline ? 'top' : 'center',
    // The border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  };
  return (
    <Field label={label} hint={hint} error={error}>
      <Surface variant="control" borderColor={error ? 'danger' : isFocused ? 'accent' : 'outline'}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSoft}
          selectionColor={colors.accent}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={style}
          {...input}
        />
      </Surface>
    </Field>
  );
}
