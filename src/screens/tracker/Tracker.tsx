import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Layer } from '../../components/tracker/Layer';
import { ScoreBar } from '../../components/tracker/ScoreBar';
import { Box, Button, EmptyState, useStableHandler } from '../../components/ui';
import { ACTION_RULES } from '../../engine/legality';
import { nextCall, previewPoint } from '../../engine/lines';
import { isUndoAmbiguous, receivesPull } from '../../engine/replay';
import { useGameCommands, type LiveGame } from '../../hooks/useGames';
import { useStayAwake } from '../../hooks/useStayAwake';
import { useIsTrackedElsewhere, useTracking } from '../../hooks/useTracking';
import { t } from '../../i18n';
import type { TeamView } from '../../types/views';
import { LinePicker } from './LinePicker';
import { PointPad } from './PointPad';
import { TrackerSheets, type SheetName } from './TrackerSheets';
import { useFeedback } from './useFeedback';
import type { CallChanges } from './useLineCall';

const styles = StyleSheet.create({ column: { flex: 1, width: '100%', maxWidth: 560, alignSelf: 'center' } });

export interface TrackerProps {
  live: LiveGame;
  view: TeamView;
}

export function Tracker({ live, view }: TrackerProps): ReactElement {
  const { replay } = live;
  const { game, current, points } = replay;
  const gameId = game.id;
  const navigation = useNavigation();
  const feedback = useFeedback();
  const { undo } = useTracking(gameId);
  const { takeOver } = useGameCommands(gameId);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [callChanges, setCallChanges] = useState<CallChanges>({});
  const isElsewhere = useIsTrackedElsewhere(replay);
  useStayAwake();

  const lastType = points.at(-1)?.outcome.plays.at(-1)?.action.type;
  const hasPlayerToFix = lastType !== undefined && ACTION_RULES[lastType].actor !== null;
  const isOnOffense = current
    ? current.outcome.possession === 'us'
    : (callChanges.startedOnOffense ?? receivesPull(replay));

  const handlePlays = useStableHandler(() => {
    setSheet(null);
    navigation.navigate('Feed', { gameId });
  });
  const handleFix = useStableHandler(() => (hasPlayerToFix ? setSheet('fix') : handlePlays()));
  const handleSubstitute = useStableHandler(() => setSheet('substitute'));
  const handleUndo = useStableHandler(() => {
    feedback.tap();
    if (isUndoAmbiguous(replay)) return handlePlays();
    // Taking back a point's start leaves its call in the picker.
    setCallChanges(undo() ?? {});
  });

  return (
    <SafeAreaView style={styles.column}>
      <ScoreBar
        teamName={view.team.name}
        opponent={game.opponent}
        scoreUs={replay.scoreUs}
        scoreThem={replay.scoreThem}
        pointNumber={current?.number ?? points.length + 1}
        isOnOffense={isOnOffense}
        onPlays={handlePlays}
        onMenu={() => setSheet('menu')}
      />
      {isElsewhere ? (
        <EmptyState
          icon="phone-portrait-outline"
          title={t('tracker.elsewhere.title')}
          message={t('tracker.elsewhere.message')}
        >
          <Button
            label={t('tracker.elsewhere.watch')}
            onPress={() => navigation.dispatch(StackActions.replace('Recap', { gameId }))}
          />
          <Button kind="secondary" label={t('tracker.elsewhere.takeOver')} onPress={takeOver} />
        </EmptyState>
      ) : (
        <Box flex={1} overflow="hidden">
          <Layer isShown={current !== null}>
            <PointPad
              outcome={current?.outcome ?? previewPoint(replay, nextCall(replay, view.players, callChanges))}
              holderId={live.holderId}
              players={view.playersById}
              onFixLastPlay={handleFix}
              onSubstitute={handleSubstitute}
              onUndo={handleUndo}
            />
          </Layer>
          <Layer isShown={current === null}>
            <LinePicker
              replay={replay}
              view={view}
              changes={callChanges}
              onChange={setCallChanges}
              onFixLastPlay={handleFix}
              onUndo={handleUndo}
            />
          </Layer>
        </Box>
      )}
      {sheet && (
        <TrackerSheets
          name={sheet}
          live={live}
          players={view.players}
          onPlays={handlePlays}
          onClose={() => setSheet(null)}
        />
      )}
    </SafeAreaView>
  );
}
