import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import type { PointOutcome } from '../../engine/point';
import type { PointReplay } from '../../engine/replay';
import { t } from '../../i18n';
import { playText } from '../../i18n/playText';
import type { Action } from '../../types/records';
import type { PlayersById } from '../../types/views';
import { Box, Button, joinDetails, Sheet, Surface, Text } from '../ui';
import { lineText, sideText, tagsText } from './pointText';

interface Version {
  /** The point, or the run's first play. */
  first: { id: string; createdAt: number };
  line?: string;
  plays: string[];
}

function inWords(actions: readonly Action[], outcome: PointOutcome, players: PlayersById): string[] {
  return actions.map((action) => joinDetails([playText(action, outcome, players), tagsText(action)]));
}

function pointVersion(outcome: PointOutcome, players: PlayersById): Version {
  const { point, result, isScoreOnly } = outcome;
  const plays = inWords(
    outcome.plays.map(({ action }) => action),
    outcome,
    players,
  );
  if (isScoreOnly || result === 'open') plays.push(t(`feed.point.endings.${result}`));
  return { first: point, line: joinDetails([sideText(point), lineText(outcome, players)]), plays };
}

/** The one that counts comes first. Whole points are settled before the runs within one. */
function versionsOf({ outcome, rivals }: PointReplay, players: PlayersById): Version[] {
  if (rivals.length > 0) return [outcome, ...rivals].map((version) => pointVersion(version, players));
  const runs = outcome.rivalRuns[0] ?? [];
  return runs.flatMap((run) => (run[0] ? { first: run[0], plays: inWords(run, outcome, players) } : []));
}

interface RivalsSheetProps {
  replayed: PointReplay;
  players: PlayersById;
  /** Without an id, every version is kept. */
  onKeep: (keepId?: string) => void;
  onClose: () => void;
}

export function RivalsSheet({ replayed, players, onKeep, onClose }: RivalsSheetProps): ReactElement | null {
  const versions = versionsOf(replayed, players);
  if (versions.length === 0) return null;
  const keepAll = t(versions.length > 2 ? 'feed.rivals.keepAll' : 'feed.rivals.keepBoth');
  return (
    <Sheet
      title={t('feed.rivals.title', { number: replayed.number })}
      onClose={onClose}
      footer={<Button kind="secondary" flex={1} label={keepAll} onPress={() => onKeep()} />}
    >
      <Text color="textSoft">
        {t(replayed.rivals.length > 0 ? 'feed.rivals.points' : 'feed.rivals.runs')}
      </Text>
      <Box flexDirection="row" flexWrap="wrap" gap="s" marginTop="m">
        {versions.map(({ first, line, plays }, at) => (
          <Surface
            key={first.id}
            variant="card"
            role="group"
            aria-label={t('feed.rivals.version', { number: at + 1 })}
            flexBasis="45%"
            flexGrow={1}
            padding="s"
            gap="s"
          >
            <Text variant="label" color={at === 0 ? 'accent' : 'textSoft'}>
              {t(at === 0 ? 'feed.rivals.counted' : 'feed.rivals.setAside')}
            </Text>
            <Button paddingHorizontal="xs" label={t('feed.rivals.keep')} onPress={() => onKeep(first.id)} />
            <Text variant="caption">{joinDetails([format(first.createdAt, 'p'), line])}</Text>
            <Surface variant="ruleAbove" flexGrow={1} paddingTop="s" gap="s">
              {plays.map((words, place) => (
                <Text key={place} variant="caption" color="text">
                  {words}
                </Text>
              ))}
            </Surface>
          </Surface>
        ))}
      </Box>
    </Sheet>
  );
}
