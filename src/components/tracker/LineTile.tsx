import { memo, type ReactElement } from 'react';
import { TRACKER_TARGET } from '../../config/theme';
import { t } from '../../i18n';
import { playerLabel, shortName } from '../../i18n/playText';
import type { Player } from '../../types/records';
import { Box, Icon, joinDetails, Press, Text } from '../ui';
import { MAX_FONT_SCALE } from './sizes';

export const LINE_TILE = {
  variant: 'control',
  width: '32.4%',
  minHeight: TRACKER_TARGET,
  paddingHorizontal: 's',
  justifyContent: 'center',
} as const;

interface LineTileProps {
  player: Player;
  played: number;
  /** Points since the player was last on. Undefined until they have played. */
  rested: number | undefined;
  showsMatch: boolean;
  selected: boolean;
  onToggle: (playerId: string) => void;
}

export const LineTile = memo(function LineTile({
  player,
  played,
  rested,
  showsMatch,
  selected,
  onToggle,
}: LineTileProps): ReactElement {
  const ink = selected ? 'onFill' : 'text';
  const softInk = selected ? 'onFill' : 'textSoft';
  const rest =
    rested === undefined
      ? null
      : rested === 0
        ? t('tracker.line.justOn')
        : t('tracker.line.rested', { count: rested });
  const workload = joinDetails([t('tracker.line.played', { count: played }), rest]);
  const match = showsMatch && player.genderMatch !== 'none' && t(`common.genderMatch.${player.genderMatch}`);
  return (
    <Press
      isInstant
      hint={joinDetails([match, workload])}
      role="checkbox"
      label={playerLabel(player)}
      selected={selected}
      onPress={() => onToggle(player.id)}
      {...LINE_TILE}
      backgroundColor={selected ? 'accent' : 'card'}
      borderColor={selected ? 'accent' : 'outline'}
    >
      <Box flexDirection="row" alignItems="center" gap="xs">
        <Text variant="jersey" color={ink} flex={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {player.number}
        </Text>
        {match && (
          <Text variant="small" color={softInk} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {match}
          </Text>
        )}
        {selected && <Icon name="checkmark-circle" size={18} color={ink} />}
      </Box>
      <Text variant="captionStrong" color={ink} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {shortName(player.name)}
      </Text>
      <Text variant="small" color={softInk} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {workload}
      </Text>
    </Press>
  );
});
