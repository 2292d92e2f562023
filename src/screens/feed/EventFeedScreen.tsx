import { useMemo, useState, type ReactElement } from 'react';
import { FeedList } from '../../components/feed/FeedList';
import type { RepairTarget } from '../../components/feed/repairTarget';
import { ScoreBar } from '../../components/feed/ScoreBar';
import {
  Box,
  Button,
  EmptyState,
  IconButton,
  pageStyles,
  Screen,
  Surface,
  useAfterPaint,
  useStableHandler,
} from '../../components/ui';
import { nextToReview } from '../../engine/repair';
import type { GameReplay } from '../../engine/replay';
import { useRepairs } from '../../hooks/useRepairs';
import { t } from '../../i18n';
import { canEdit } from '../../types/account';
import type { ScreenProps } from '../../types/navigation';
import type { TeamView } from '../../types/views';
import { GameGate } from '../shared/gates';
import { Repair } from './Repair';
import { useFixPlay } from './usePlayRepairs';

interface EventFeedProps {
  replay: GameReplay;
  team: TeamView;
  pointId?: string;
  onTrack: () => void;
}

function EventFeed({ replay, team, pointId, onTrack }: EventFeedProps): ReactElement {
  const [target, setTarget] = useState<RepairTarget | null>(null);
  const [focus, setFocus] = useState({ pointId });
  const fixPlay = useStableHandler(useFixPlay(replay.game.id));
  const { keepDeletedPoint } = useRepairs(replay.game.id);
  // Every row takes these, and renders again if they change.
  const controls = useMemo(
    () => ({ onOpen: setTarget, onFix: fixPlay, onKeep: keepDeletedPoint }),
    [fixPlay, keepDeletedPoint],
  );
  const isEditor = canEdit(team.role);
  const { points, current } = replay;
  // The buttons that an edit brings or takes away follow its numbers.
  const status = useAfterPaint(replay.status);
  const toReview = useAfterPaint(nextToReview(replay, focus.pointId));

  // A missed point was over before the one in play began.
  const handleMissedPoints = (): void =>
    setTarget({ kind: 'newPoints', after: points.length - (current ? 1 : 0) });

  const actions = [
    toReview !== undefined && (
      <IconButton
        key="review"
        icon="warning"
        color="flag"
        label={t('feed.nextReview')}
        onPress={() => setFocus({ pointId: toReview })}
      />
    ),
    isEditor && points.length > 0 && (
      <IconButton key="add" icon="add" label={t('feed.missed.title')} onPress={handleMissedPoints} />
    ),
  ];

  return (
    <Screen
      title={t('feed.title')}
      scroll={false}
      actions={actions}
      footer={isEditor && status !== 'final' && <Button label={t('feed.toTracker')} onPress={onTrack} />}
    >
      <Surface variant="ruleBelow">
        <Box style={pageStyles.column}>
          <ScoreBar summary={replay} status={status} />
        </Box>
      </Surface>
      {points.length > 0 ? (
        <FeedList
          replay={replay}
          players={team.playersById}
          focus={focus}
          controls={isEditor ? controls : undefined}
        />
      ) : (
        <EmptyState
          icon="list-outline"
          title={t('feed.empty.title')}
          message={t(isEditor ? 'feed.empty.editor' : 'feed.empty.viewer')}
        >
          {isEditor && (
            <Button kind="secondary" icon="add" label={t('feed.missed.title')} onPress={handleMissedPoints} />
          )}
        </EmptyState>
      )}
      {isEditor && target && (
        <Repair
          target={target}
          replay={replay}
          team={team}
          onOpen={setTarget}
          onClose={() => setTarget(null)}
        />
      )}
    </Screen>
  );
}

export function EventFeedScreen({ route, navigation }: ScreenProps<'Feed'>): ReactElement {
  const { gameId, pointId } = route.params;
  return (
    <GameGate gameId={gameId}>
      {({ replay }, team) => (
        <EventFeed
          key={`${gameId}/${pointId}`}
          replay={replay}
          team={team}
          pointId={pointId}
          onTrack={() => navigation.popTo('Tracker', { gameId })}
        />
      )}
    </GameGate>
  );
}
