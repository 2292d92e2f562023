import { useState, type ReactElement } from 'react';
import { t } from '../../i18n';
import { playerLabel } from '../../i18n/playText';
import type { Player, PlayerRef } from '../../types/records';
import { Chip, ChipGroup } from '../ui';

interface PlayerPickerProps {
  label: string;
  players: readonly Player[];
  /** Who played the point. They come first, and the rest of the roster is one tap further. */
  lineIds: readonly string[];
  value: PlayerRef | undefined;
  /** Someone who has another part in the play. */
  disabledId?: PlayerRef;
  onChange: (playerId: PlayerRef) => void;
}

export function PlayerPicker({
  label,
  players,
  lineIds,
  value,
  disabledId,
  onChange,
}: PlayerPickerProps): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const line = players.filter(({ id }) => lineIds.includes(id));
  const others = players.filter(({ id, active }) => !lineIds.includes(id) && (active || id === value));
  const shownOthers = others.filter(({ id }) => showsAll || id === value);
  const chipFor = (player: Player): ReactElement => (
    <Chip
      key={player.id}
      role="radio"
      label={playerLabel(player)}
      selected={player.id === value}
      disabled={player.id === disabledId}
      onPress={() => onChange(player.id)}
    />
  );
  return (
    <ChipGroup role="radiogroup" label={label}>
      {line.map(chipFor)}
      <Chip
        role="radio"
        label={t('common.unknownPlayer')}
        selected={value === null}
        onPress={() => onChange(null)}
      />
      {shownOthers.map(chipFor)}
      {shownOthers.length < others.length && (
        <Chip label={t('common.others')} icon="chevron-down" onPress={() => setShowsAll(true)} />
      )}
    </ChipGroup>
  );
}
