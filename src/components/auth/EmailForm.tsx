import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { credentialsSchema } from '../../types/credentials';
import { FailureNotice } from '../app/FailureNotice';
import { Button, Screen, Text } from '../ui';
import { EmailField } from './EmailField';
import { returnSubmits } from './inputs';

const schema = credentialsSchema.pick({ email: true });

interface EmailFormProps {
  title: string;
  intro: string;
  submitLabel: string;
  initial?: string;
  busy?: boolean;
  error: Error | null;
  onSubmit: (email: string) => void;
  children?: ReactNode;
}

/** A screen that asks for one e-mail address. */
export function EmailForm({
  title,
  intro,
  submitLabel,
  initial = '',
  busy,
  error,
  onSubmit,
  children,
}: EmailFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: initial },
  });
  const handleSend = handleSubmit(({ email }) => onSubmit(email));
  return (
    <Screen title={title} footer={<Button label={submitLabel} busy={busy} onPress={handleSend} />}>
      <Text color="textSoft" marginTop="l">
        {intro}
      </Text>
      <EmailField
        control={control}
        name="email"
        autoFocus={initial === ''}
        {...returnSubmits(handleSend, busy)}
      />
      <FailureNotice error={error} />
      {children}
    </Screen>
  );
}
