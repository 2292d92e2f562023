import type { ReactElement } from 'react';
import { playerLabel } from '../../i18n/playText';
import type { Player } from '../../types/records';
import { Chip, ChipGroup, Field, type FieldProps } from '../ui';

interface PlayerChipsProps extends Omit<FieldProps, 'children'> {
  players: readonly Player[];
  pickedIds: readonly string[];
  onToggle: (playerId: string) => void;
}

/** A labelled set of players to tick. Unlike `PlayerPicker`, it has no unknown player. */
export function PlayerChips({
  players,
  pickedIds,
  onToggle,
  ...field
}: PlayerChipsProps): ReactElement | null {
  if (players.length === 0) return null;
  return (
    <Field {...field}>
      <ChipGroup label={field.label}>
        {players.map((player) => (
          <Chip
            key={player.id}
            role="checkbox"
            label={playerLabel(player)}
            selected={pickedIds.includes(player.id)}
            onPress={() => onToggle(player.id)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
