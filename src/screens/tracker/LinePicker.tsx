import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Key } from '../../components/tracker/Key';
import { LastPlay } from '../../components/tracker/LastPlay';
import { LineGrid } from '../../components/tracker/LineGrid';
import { LineShortcuts } from '../../components/tracker/LineShortcuts';
import { NextPointBar } from '../../components/tracker/NextPointBar';
import { RatioCount } from '../../components/tracker/RatioCount';
import { TagChips } from '../../components/tracker/TagChips';
import { Box, Button, Notice, Surface, useStableHandler } from '../../components/ui';
import { isValidLine } from '../../engine/lines';
import { otherMajority } from '../../engine/mixed';
import { lastLoggedAt, type GameReplay } from '../../engine/replay';
import { useTracking } from '../../hooks/useTracking';
import { t } from '../../i18n';
import { playText } from '../../i18n/playText';
import type { TeamView } from '../../types/views';
import { useEndGame } from '../games/useEndGame';
import { useFeedback } from './useFeedback';
import { useLineCall, type CallState } from './useLineCall';

interface LinePickerProps extends CallState {
  replay: GameReplay;
  view: TeamView;
  onFixLastPlay: () => void;
  onUndo: () => void;
}

export function LinePicker({
  replay,
  view,
  changes,
  onChange,
  onFixLastPlay,
  onUndo,
}: LinePickerProps): ReactElement {
  const navigation = useNavigation();
  const feedback = useFeedback();
  const askToEnd = useStableHandler(useEndGame(replay));
  const { startPoint, toggleTag } = useTracking(replay.game.id);
  const { call, line, roster, size, ratio, loads, toggle, clear, fill, callUnit } = useLineCall(
    replay,
    view.players,
    { changes, onChange },
  );
  const last = replay.points.at(-1)?.outcome;
  const lastAction = last?.plays.at(-1)?.action;
  const list = useRef<ScrollView>(null);
  const pointCount = replay.points.length;

  useEffect(() => list.current?.scrollTo({ y: 0, animated: false }), [pointCount]);

  const handleStart = useStableHandler(() => {
    feedback.turnPage();
    startPoint(call);
    onChange(() => ({}));
  });

  return (
    <>
      <ScrollView ref={list}>
        <Box padding="s" gap="xs">
          {last && lastAction && (
            <>
              <Box flexDirection="row">
                <LastPlay words={playText(lastAction, last, view.playersById)} onPress={onFixLastPlay} />
              </Box>
              <TagChips type={lastAction.type} tags={lastAction.tags} onToggle={toggleTag} />
            </>
          )}
          {replay.halfAfter === replay.points.length && (
            <Notice
              tone="accent"
              icon="pause-circle-outline"
              message={t('plays.halfTime')}
              marginTop="none"
            />
          )}
          {roster.length < size && (
            <Notice tone="accent" message={t('tracker.line.tooFew', { size })} marginTop="none" />
          )}
          <NextPointBar
            isOnOffense={call.startedOnOffense}
            ratio={ratio}
            countdownFrom={last && (replay.current ? null : lastLoggedAt(replay))}
            onSwitchSide={() => onChange((now) => ({ ...now, startedOnOffense: !call.startedOnOffense }))}
            onSwitchRatio={() =>
              onChange((now) => ({ ...now, majority: call.majority && otherMajority(call.majority) }))
            }
          />
          <LineGrid
            players={roster}
            lineup={call.lineup}
            loads={loads}
            showsMatch={ratio !== null}
            onToggle={toggle}
            onAddPlayer={() => navigation.navigate('NewPlayer', { teamId: view.team.id })}
          />
          <Button kind="quiet" label={t('games.menu.end')} onPress={askToEnd} />
        </Box>
      </ScrollView>
      <Surface variant="ruleAbove" padding="s" gap="xs">
        {ratio && <RatioCount line={line} ratio={ratio} />}
        <LineShortcuts
          canClear={line.length > 0}
          canFill={line.length < Math.min(size, roster.length)}
          hasOLine={roster.some((player) => player.line === 'O')}
          hasDLine={roster.some((player) => player.line === 'D')}
          onClear={clear}
          onUnit={callUnit}
          onFill={fill}
        />
        <Box flexDirection="row" gap="xs">
          <Key
            title={t('tracker.line.start')}
            detail={t('tracker.line.picked', { picked: line.length, size })}
            tone="accent"
            isFilled={isValidLine(call.lineup, size)}
            disabled={!isValidLine(call.lineup, size)}
            flex={3}
            onPress={handleStart}
          />
          <Key title={t('common.undo')} icon="arrow-undo" disabled={!last} onPress={onUndo} />
        </Box>
      </Surface>
    </>
  );
}
