import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card, Row, Sheet } from '../../components/ui';
import { t } from '../../i18n';
import type { TeamView } from '../../types/views';

interface TeamMenuProps {
  view: TeamView;
  onClose: () => void;
}

/** What a team's editors need too seldom for a place on its home. */
export function TeamMenu({ view: { team, role }, onClose }: TeamMenuProps): ReactElement {
  const navigation = useNavigation();
  const isOwner = role === 'owner';
  const open = (route: 'EditTeam' | 'Members' | 'ImportRoster' | 'ImportGames') => (): void => {
    onClose();
    navigation.navigate(route, { teamId: team.id });
  };
  return (
    <Sheet title={t('roster.menu.title')} onClose={onClose}>
      <Card>
        {isOwner && (
          <Row
            icon="create-outline"
            title={t('teams.editTitle')}
            details={[t('roster.menu.details')]}
            onPress={open('EditTeam')}
          />
        )}
        <Row
          icon="people-outline"
          title={t('roster.menu.members')}
          details={[t(isOwner ? 'roster.menu.manage' : 'roster.menu.leave')]}
          onPress={open('Members')}
        />
      </Card>
      <Card marginTop="m">
        <Row
          icon="grid-outline"
          title={t('imports.roster.title')}
          details={[t('imports.roster.from')]}
          onPress={open('ImportRoster')}
        />
        <Row
          icon="download-outline"
          title={t('imports.games.title')}
          details={[t('imports.games.from')]}
          onPress={open('ImportGames')}
        />
      </Card>
    </Sheet>
  );
}
