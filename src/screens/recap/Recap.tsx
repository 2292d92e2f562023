import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { LiveStatus } from '../../components/recap/LiveStatus';
import { ScoreHeader } from '../../components/recap/ScoreHeader';
import { Box, Button, EmptyState, IconButton, Notice, Screen } from '../../components/ui';
import type { LiveGame } from '../../hooks/useGames';
import { t } from '../../i18n';
import { canEdit } from '../../types/account';
import type { TeamView } from '../../types/views';
import { GameMenu } from '../games/GameMenu';
import { UndoEndButton } from '../tracker/UndoEndButton';
import { RecapTabs } from './RecapTabs';
import { ShareSheet } from './ShareSheet';

interface RecapProps {
  live: LiveGame;
  view: TeamView;
}

export function Recap({ live, view }: RecapProps): ReactElement {
  const { replay } = live;
  const { status, reviewPointId } = replay;
  const gameId = replay.game.id;
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'menu' | 'share' | null>(null);
  const isEditor = canEdit(view.role);
  const canTrack = isEditor && status !== 'final';
  const hasPoints = replay.points.length > 0;
  const emptyAs = status === 'final' ? 'final' : 'scheduled';
  const openPlays = (pointId?: string): void =>
    navigation.navigate('Feed', { gameId, ...(pointId && { pointId }) });

  // Sharing is the main action, and moves to the header while there is a game to track.
  const share = {
    icon: 'share-outline',
    label: t('sharing.share'),
    onPress: () => setSheet('share'),
  } as const;
  const footer = (
    <Box flexDirection="row" gap="s">
      <Button kind="secondary" isInstant label={t('recap.plays')} onPress={openPlays} flex={1} />
      {canTrack && (
        <Button
          label={t('recap.track')}
          onPress={() => navigation.dispatch(StackActions.popTo('Tracker', { gameId }))}
          flex={1.4}
        />
      )}
      {hasPoints && !canTrack && <Button {...share} flex={1.4} />}
    </Box>
  );
  const actions = [
    hasPoints && canTrack && <IconButton key="share" {...share} />,
    isEditor && (
      <IconButton
        key="menu"
        icon="ellipsis-horizontal"
        label={t('games.menu.title')}
        onPress={() => setSheet('menu')}
      />
    ),
  ];

  return (
    <Screen title={t('recap.title')} wide actions={actions} footer={footer}>
      <ScoreHeader summary={replay} teamName={view.team.name} />
      {isEditor && (
        <Box alignSelf="center">
          <UndoEndButton live={live} />
        </Box>
      )}
      {status === 'live' && <LiveStatus replay={replay} holderId={live.holderId} roster={view.playersById} />}
      {reviewPointId !== null && (
        <Notice
          tone="flag"
          message={t('recap.review.message')}
          detail={t('recap.review.detail')}
          action={{ label: t('recap.review.action'), onPress: () => openPlays(reviewPointId) }}
          marginTop="none"
          marginBottom="s"
        />
      )}
      {hasPoints ? (
        <RecapTabs replay={replay} view={view} onOpenPoint={openPlays} />
      ) : (
        <EmptyState
          icon="stopwatch-outline"
          title={t(`recap.empty.${emptyAs}.title`)}
          message={t(`recap.empty.${emptyAs}.message`)}
        />
      )}
      {sheet === 'menu' && isEditor && <GameMenu live={live} onClose={() => setSheet(null)} />}
      {sheet === 'share' && <ShareSheet replay={replay} view={view} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
