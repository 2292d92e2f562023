import { useState, type ReactElement, type ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { TARGET } from '../../config/theme';
import { t } from '../../i18n';
import { Box, FormText, Icon, Press, Text } from '../ui';
import { VERBATIM } from './inputs';

interface PasswordFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  isNew?: boolean;
  /** Shares the line under the field with the switch that shows the password. */
  aside?: ReactNode;
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  aside,
  ...field
}: PasswordFieldProps<Values>): ReactElement {
  const [isShown, setShown] = useState(false);
  return (
    <>
      <FormText
        label={t('auth.password')}
        hint={isNew ? t('auth.create.passwordHint') : undefined}
        secureTextEntry={!isShown}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        {...VERBATIM}
        {...field}
      />
      <Box flexDirection="row" flexWrap="wrap" justifyContent="space-between" columnGap="l">
        <Press
          role="checkbox"
          label={t('auth.showPassword')}
          selected={isShown}
          onPress={() => setShown(!isShown)}
          minHeight={TARGET}
          flexDirection="row"
          alignItems="center"
          gap="xs"
        >
          <Icon name={isShown ? 'checkbox' : 'square-outline'} color={isShown ? 'accent' : 'textSoft'} />
          <Text variant="caption">{t('auth.showPassword')}</Text>
        </Press>
        {aside}
      </Box>
    </>
  );
}
