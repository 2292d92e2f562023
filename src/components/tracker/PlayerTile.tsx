import { memo, type ReactElement } from 'react';
import { t } from '../../i18n';
import { playerLabel, shortName } from '../../i18n/playText';
import type { Player, PlayerRef } from '../../types/records';
import { Box, Icon, Press, Text } from '../ui';
import { Key } from './Key';

interface PlayerTileProps {
  playerId: PlayerRef;
  player: Player | undefined;
  isHolder: boolean;
  canBeTapped: boolean;
  play: 'goal' | 'block';
  canPlay: boolean;
  onTap: (playerId: PlayerRef) => void;
  onPlay: (play: 'goal' | 'block', playerId: PlayerRef) => void;
}

/** A player's pass button, and beside it their Goal or Block. */
export const PlayerTile = memo(function PlayerTile({
  playerId,
  player,
  isHolder,
  canBeTapped,
  play,
  canPlay,
  onTap,
  onPlay,
}: PlayerTileProps): ReactElement {
  const label = playerLabel(player);
  const playName = t(`plays.type.${play}`);
  const ink = isHolder ? 'onFill' : 'text';
  return (
    <Box flex={1} flexDirection="row" gap="xs">
      <Press
        role="button"
        label={label}
        selected={isHolder}
        disabled={!canBeTapped}
        staysLegible
        isInstant
        onPress={() => onTap(playerId)}
        variant="control"
        flex={1}
        paddingHorizontal="s"
        justifyContent="center"
        backgroundColor={isHolder ? 'accent' : canBeTapped ? 'card' : 'transparent'}
        borderColor={isHolder ? 'accent' : canBeTapped ? 'outline' : 'border'}
        borderStyle={canBeTapped ? 'solid' : 'dashed'}
      >
        <Box flexDirection="row" alignItems="center" justifyContent="space-between">
          <Text variant="figure" color={ink} allowFontScaling={false}>
            {player?.number ?? '?'}
          </Text>
          <Icon name="disc" size={24} color={isHolder ? ink : 'transparent'} />
        </Box>
        <Text variant="strong" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {player ? shortName(player.name) : label}
        </Text>
      </Press>
      <Key
        title={playName}
        label={t('tracker.byPlayer', { play: playName, player: label })}
        tone="accent"
        flex={0}
        disabled={!canPlay}
        onPress={() => onPlay(play, playerId)}
      />
    </Box>
  );
});
