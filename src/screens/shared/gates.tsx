import type { ReactElement } from 'react';
import { Button, EmptyState, Screen, Spinner } from '../../components/ui';
import { useGame, type LiveGame } from '../../hooks/useGames';
import { useFirstSync } from '../../hooks/useSync';
import { useTeam } from '../../hooks/useTeams';
import { t } from '../../i18n';
import { canEdit } from '../../types/account';
import type { Loadable, TeamView } from '../../types/views';
import { FirstSyncProgress } from './SyncNotices';

// A screen reaches its team or game through a gate, so a link or a role that changes meets the same checks as a tap.

interface LoadedProps<T> {
  loadable: Loadable<T>;
  children: (value: T) => ReactElement;
}

/** Shows a spinner or a failure in place of content that is read from the device. */
export function Loaded<T>({ loadable, children }: LoadedProps<T>): ReactElement {
  if (loadable.state === 'ready') return children(loadable.value);
  if (loadable.state !== 'failed') return <Spinner />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.unreadable.title')}
      message={t('common.unreadable.message')}
    >
      <Button label={t('common.retry')} onPress={loadable.retry} />
    </EmptyState>
  );
}

function AbsentScreen({ subject }: { subject: 'missingTeam' | 'missingGame' }): ReactElement {
  const progress = useFirstSync();
  return (
    <Screen title={t('common.appName')}>
      {progress === null ? (
        <EmptyState
          icon="help-circle-outline"
          title={t(`common.${subject}.title`)}
          message={t(`common.${subject}.message`)}
        />
      ) : (
        <FirstSyncProgress progress={progress} />
      )}
    </Screen>
  );
}

interface TeamGateProps {
  teamId: string;
  needs?: 'editor' | 'owner';
  children: (team: TeamView) => ReactElement;
}

export function TeamGate({ teamId, needs, children }: TeamGateProps): ReactElement {
  const team = useTeam(teamId);
  if (team.state !== 'ready') return <AbsentScreen subject="missingTeam" />;
  const { role } = team.value;
  if (!needs || (needs === 'editor' ? canEdit(role) : role === needs)) return children(team.value);
  return (
    <Screen title={team.value.team.name}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('common.noAccess.title')}
        message={t(`common.noAccess.${needs}`)}
      />
    </Screen>
  );
}

interface GameGateProps {
  gameId: string;
  needs?: 'editor';
  children: (game: LiveGame, team: TeamView) => ReactElement;
}

export function GameGate({ gameId, needs, children }: GameGateProps): ReactElement {
  const game = useGame(gameId);
  if (game.state === 'missing') return <AbsentScreen subject="missingGame" />;
  const content = (
    <Loaded loadable={game}>
      {(live) => (
        <TeamGate teamId={live.replay.game.teamId} needs={needs}>
          {(team) => children(live, team)}
        </TeamGate>
      )}
    </Loaded>
  );
  return game.state === 'ready' ? content : <Screen title={t('common.appName')}>{content}</Screen>;
}
