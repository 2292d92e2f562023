import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Shortcut } from '../../components/roster/Shortcut';
import { Box } from '../../components/ui';
import { t } from '../../i18n';
import { canEdit } from '../../types/account';
import type { TeamView } from '../../types/views';

interface TeamShortcutsProps {
  view: TeamView;
}

export function TeamShortcuts({ view: { team, role, playerId } }: TeamShortcutsProps): ReactElement {
  const navigation = useNavigation();
  const teamId = team.id;
  const open = (route: 'TeamStats' | 'Attendance' | 'Invite' | 'Members') => (): void =>
    navigation.navigate(route, { teamId });
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="s" marginTop="l">
      {playerId !== null && (
        <Shortcut
          icon="person-outline"
          label={t('roster.links.mine')}
          onPress={() => navigation.navigate('PlayerProfile', { teamId, playerId })}
        />
      )}
      <Shortcut icon="stats-chart-outline" label={t('roster.links.stats')} onPress={open('TeamStats')} />
      <Shortcut icon="calendar-outline" label={t('attendance.title')} onPress={open('Attendance')} />
      {canEdit(role) ? (
        <Shortcut icon="key-outline" label={t('roster.links.invite')} onPress={open('Invite')} />
      ) : (
        <Shortcut icon="people-outline" label={t('roster.menu.members')} onPress={open('Members')} />
      )}
    </Box>
  );
}
