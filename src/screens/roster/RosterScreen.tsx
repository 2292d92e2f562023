import { useState, type ReactElement } from 'react';
import { Box, Button, Deferred, IconButton, Screen } from '../../components/ui';
import { t } from '../../i18n';
import { canEdit } from '../../types/account';
import type { ScreenProps } from '../../types/navigation';
import { TeamGate } from '../shared/gates';
import { PlayerList } from './PlayerList';
import { PreloadStats } from './PreloadStats';
import { TeamMenu } from './TeamMenu';

/** A team's home. */
export function RosterScreen({ navigation, route }: ScreenProps<'Roster'>): ReactElement {
  const { teamId } = route.params;
  const [isMenuOpen, setMenuOpen] = useState(false);

  const menuButton = (
    <IconButton icon="menu-outline" label={t('roster.menu.title')} onPress={() => setMenuOpen(true)} />
  );
  const footer = (
    <Box flexDirection="row" gap="s">
      <Button
        kind="secondary"
        icon="disc-outline"
        label={t('games.new')}
        onPress={() => navigation.navigate('NewGame', { teamId })}
        flex={1}
      />
      <Button
        icon="add"
        label={t('roster.add')}
        onPress={() => navigation.navigate('NewPlayer', { teamId })}
        flex={1}
      />
    </Box>
  );

  return (
    <TeamGate teamId={teamId}>
      {(view) => {
        const isEditor = canEdit(view.role);
        return (
          <Screen
            title={view.team.name}
            scroll={false}
            actions={isEditor && menuButton}
            footer={isEditor && view.players.length > 0 && footer}
          >
            <PlayerList view={view} />
            <Deferred>
              <PreloadStats team={view.team} />
            </Deferred>
            {isEditor && isMenuOpen && <TeamMenu view={view} onClose={() => setMenuOpen(false)} />}
          </Screen>
        );
      }}
    </TeamGate>
  );
}
