import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FailureNotice } from '../../components/app/FailureNotice';
import { returnSubmits } from '../../components/auth/inputs';
import { Button, FormText, Screen, useToast } from '../../components/ui';
import { useJoinTeam } from '../../hooks/useInvites';
import { t } from '../../i18n';
import { callSchemas } from '../../types/calls';
import type { ScreenProps } from '../../types/navigation';

export function JoinTeamScreen({ navigation }: ScreenProps<'JoinTeam'>): ReactElement {
  const join = useJoinTeam();
  const toast = useToast();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(callSchemas.joinTeam),
    defaultValues: { code: '' },
  });
  const handleJoined = (): void => {
    toast({ message: t('members.join.done') });
    navigation.popTo('Tabs', { screen: 'Teams' });
  };
  const handleJoin = handleSubmit((input) => join.mutate(input, { onSuccess: handleJoined }));

  return (
    <Screen
      title={t('members.join.title')}
      footer={<Button label={t('members.join.submit')} busy={join.isPending} onPress={handleJoin} />}
    >
      <FormText
        control={control}
        name="code"
        label={t('members.invite.code')}
        hint={t('members.join.hint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        onChange={join.isError ? join.reset : undefined}
        {...returnSubmits(handleJoin, join.isPending)}
      />
      <FailureNotice error={join.error} />
    </Screen>
  );
}
