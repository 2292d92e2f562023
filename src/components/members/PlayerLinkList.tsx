import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { playerLabel } from '../../i18n/playText';
import type { Membership } from '../../types/account';
import type { Player } from '../../types/records';
import { Box, Card, ChoiceRow, JerseyNumber } from '../ui';

interface PlayerLinkListProps {
  players: readonly Player[];
  /** The team's other members, whose links are shown so that a player is not given out twice by mistake. */
  others: readonly Membership[];
  value: string | null;
  onChange: (playerId: string | null) => void;
}

export function PlayerLinkList({ players, others, value, onChange }: PlayerLinkListProps): ReactElement {
  const offered = players.filter(({ id, active }) => active || id === value);
  return (
    <Box role="radiogroup" aria-label={t('members.player')}>
      <Card>
        <ChoiceRow title={t('members.noPlayer')} selected={value === null} onPress={() => onChange(null)} />
        {offered.map((player) => (
          <ChoiceRow
            key={player.id}
            title={player.name}
            label={playerLabel(player)}
            leading={<JerseyNumber number={player.number} />}
            details={others
              .filter(({ playerId }) => playerId === player.id)
              .map(({ displayName }) => t('members.linkedTo', { name: displayName }))}
            selected={player.id === value}
            onPress={() => onChange(player.id)}
          />
        ))}
      </Card>
    </Box>
  );
}
