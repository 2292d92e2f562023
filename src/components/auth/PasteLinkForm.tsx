import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { t } from '../../i18n';
import { Button, FormText, Notice, Screen } from '../ui';
import { returnSubmits, VERBATIM } from './inputs';

interface PasteLinkFormProps {
  /** Where a link was just sent, if one was. */
  sentTo?: string;
  isSignInLink: (link: string) => boolean;
  onSubmit: (link: string) => void;
  onRenew: () => void;
}

/** A screen that takes a sign-in link by hand, for when tapping it does not open the app. */
export function PasteLinkForm({ sentTo, isSignInLink, onSubmit, onRenew }: PasteLinkFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ link: z.string().trim().refine(isSignInLink, 'linkInvalid') })),
    defaultValues: { link: '' },
  });
  const handleUse = handleSubmit(({ link }) => onSubmit(link));
  return (
    <Screen title={t('auth.link.title')} footer={<Button label={t('auth.link.use')} onPress={handleUse} />}>
      {sentTo !== undefined && (
        <Notice
          tone="accent"
          icon="mail-unread-outline"
          message={t('auth.checkInbox')}
          detail={t('auth.link.sent', { email: sentTo })}
        />
      )}
      <FormText
        control={control}
        name="link"
        label={t('auth.link.field')}
        hint={t('auth.link.fieldHint')}
        inputMode="url"
        autoComplete="off"
        {...VERBATIM}
        {...returnSubmits(handleUse)}
      />
      <Button kind="quiet" label={t('auth.link.renew')} marginTop="l" onPress={onRenew} />
    </Screen>
  );
}
