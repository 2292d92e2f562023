import { t } from '.';
import type { Run, Story, TurnSource } from '../engine/story';
import { scoreText } from './playText';

function timesText(count: number): string {
  return count === 2 ? t('recap.story.twice') : t('recap.story.times', { count });
}

function breaksText({ ourBreaks, theirBreaks }: Story): string {
  const who = ourBreaks > 0 ? (theirBreaks > 0 ? 'both' : 'ours') : theirBreaks > 0 ? 'theirs' : 'none';
  return t(`recap.story.breaks.${who}`, {
    ours: timesText(ourBreaks),
    theirs: timesText(theirBreaks),
  });
}

function runText({ side, length, from, to }: Run): string {
  return t(`recap.story.run.${side}`, { length, from: scoreText(from), to: scoreText(to) });
}

function hucksText({ ofKind, hucks }: TurnSource): string {
  if (hucks === 0) return '';
  return ofKind === 1 ? t('recap.story.turns.onAHuck') : t('recap.story.turns.hucks', { count: hucks });
}

function turnsText(turns: TurnSource): string {
  const { total, ofKind: count } = turns;
  if (total === 0) return t('recap.story.turns.none');
  const kind = t(`recap.story.turns.${turns.kind}`, { count });
  return t(`recap.story.turns.${count === total ? 'all' : 'some'}`, {
    count,
    total,
    kind,
    hucks: hucksText(turns),
  });
}

/** The game in up to three sentences. */
export function storyText(story: Story): string {
  const { run, turns } = story;
  return [breaksText(story), run && runText(run), turns && turnsText(turns)].filter(Boolean).join(' ');
}
