import type { ReactElement } from 'react';
import { TeamForm } from '../../components/teams/TeamForm';
import { useCreateTeam } from '../../hooks/useTeams';
import { t } from '../../i18n';
import type { ScreenProps } from '../../types/navigation';

export function NewTeamScreen({ navigation }: ScreenProps<'NewTeam'>): ReactElement {
  const createTeam = useCreateTeam();
  return (
    <TeamForm
      title={t('teams.newTitle')}
      submitLabel={t('teams.create')}
      initial={{ name: '', division: 'open', seasonStartMonth: 1 }}
      onSubmit={(details) => {
        createTeam(details);
        navigation.goBack();
      }}
    />
  );
}
