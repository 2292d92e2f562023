import truncate from 'lodash/truncate';
import type { ReactElement } from 'react';
import type { ColorName } from '../../config/theme';
import { ACTION_RULES } from '../../engine/legality';
import type { PlayPlace } from '../../engine/repair';
import { t } from '../../i18n';
import { playText } from '../../i18n/playText';
import type { ActionType } from '../../types/records';
import type { PlayersById } from '../../types/views';
import { memoizeWeak } from '../../utils/memoize';
import { Box, Icon, joinDetails, Text, type IconName } from '../ui';
import { tagsText } from './pointText';
import { RowBody } from './RowBody';

/** Teal where a play went our way, violet where it went theirs. */
const MARKS: Record<ActionType, { icon: IconName; color: ColorName }> = {
  pass: { icon: 'arrow-forward', color: 'textSoft' },
  goal: { icon: 'disc', color: 'accent' },
  callahan: { icon: 'flash', color: 'accent' },
  block: { icon: 'hand-left-outline', color: 'accent' },
  opp_turn: { icon: 'swap-horizontal', color: 'accent' },
  throwaway: { icon: 'close', color: 'them' },
  drop: { icon: 'arrow-down', color: 'them' },
  stall: { icon: 'timer-outline', color: 'them' },
  opp_goal: { icon: 'disc-outline', color: 'them' },
};

const LAYOUT = { flexDirection: 'row', alignItems: 'center', gap: 'm' } as const;
const NAME = { length: 22, omission: '…' };

/** Long names are cut, so that the thrower's never pushes the receiver's out of the row. */
const withShortNames = memoizeWeak(
  (players: PlayersById): PlayersById =>
    new Map([...players].map(([id, player]) => [id, { ...player, name: truncate(player.name, NAME) }])),
);

interface PlayRowProps {
  place: PlayPlace;
  players: PlayersById;
  onPress?: () => void;
}

export function PlayRow({ place: { outcome, play }, players, onPress }: PlayRowProps): ReactElement {
  const { action, flag } = play;
  const { icon, color } = MARKS[action.type];
  const isScore = ACTION_RULES[action.type].scores !== null && flag !== 'afterScore';
  const words = playText(action, outcome, withShortNames(players));
  const tags = tagsText(action);
  return (
    <RowBody
      testID="play"
      label={joinDetails([words, tags])}
      onPress={onPress}
      backgroundColor={flag ? 'flagTint' : undefined}
      {...LAYOUT}
    >
      <Icon name={flag ? 'warning' : icon} color={flag ? 'flag' : color} />
      <Box flex={1}>
        <Text
          variant={isScore ? 'strong' : undefined}
          color={flag ? 'flag' : isScore ? color : 'text'}
          numberOfLines={2}
        >
          {words}
        </Text>
        {tags !== '' && (
          <Text variant="label" numberOfLines={1}>
            {tags}
          </Text>
        )}
      </Box>
    </RowBody>
  );
}

export function AddPlayRow({ onPress }: Pick<PlayRowProps, 'onPress'>): ReactElement {
  return (
    <RowBody label={t('feed.play.add')} onPress={onPress} {...LAYOUT}>
      <Icon name="add" color="accent" />
      <Text color="accent">{t('feed.play.add')}</Text>
    </RowBody>
  );
}
