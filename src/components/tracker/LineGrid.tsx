import type { ReactElement } from 'react';
import type { Workload } from '../../engine/lines';
import { t } from '../../i18n';
import type { Player } from '../../types/records';
import { Box, Icon, Press, Text } from '../ui';
import { LINE_TILE, LineTile } from './LineTile';
import { MAX_FONT_SCALE } from './sizes';

interface LineGridProps {
  players: readonly Player[];
  lineup: readonly string[];
  loads: ReadonlyMap<string, Workload>;
  showsMatch: boolean;
  onToggle: (playerId: string) => void;
  onAddPlayer: () => void;
}

export function LineGrid({
  players,
  lineup,
  loads,
  showsMatch,
  onToggle,
  onAddPlayer,
}: LineGridProps): ReactElement {
  return (
    <Box role="group" aria-label={t('tracker.line.players')} flexDirection="row" flexWrap="wrap" gap="xs">
      {players.map((player) => (
        <LineTile
          key={player.id}
          player={player}
          played={loads.get(player.id)?.played ?? 0}
          rested={loads.get(player.id)?.rested}
          showsMatch={showsMatch}
          selected={lineup.includes(player.id)}
          onToggle={onToggle}
        />
      ))}
      <Press
        role="button"
        label={t('tracker.line.addPlayer')}
        onPress={onAddPlayer}
        {...LINE_TILE}
        alignItems="center"
        backgroundColor="transparent"
        borderStyle="dashed"
      >
        <Icon name="person-add-outline" color="accent" />
        <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('tracker.line.addPlayer')}
        </Text>
      </Press>
    </Box>
  );
}
