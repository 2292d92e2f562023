import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { isSelfThrow, type KnockOn } from '../../engine/repair';
import { t } from '../../i18n';
import { playerName } from '../../i18n/playText';
import type { PlayersById } from '../../types/views';
import { Card, Icon, Notice, Row } from '../ui';

interface ChainOptionProps {
  knockOns: readonly KnockOn[];
  players: PlayersById;
  value: boolean;
  onChange: (keepsChain: boolean) => void;
}

/** Says what a change does to the plays around it, and lets the user decline. */
export function ChainOption({ knockOns, players, value, onChange }: ChainOptionProps): ReactElement {
  const [refused, offered] = partition(knockOns, ({ action }) => isSelfThrow(action));
  const [first, second] = offered;
  const words = (kind: 'knockOn' | 'selfThrow', { link, playerId }: KnockOn): string =>
    t(`feed.play.${kind}.${link}`, { player: playerName(players, playerId) });
  return (
    <>
      {first && (
        <Card>
          <Row
            role="checkbox"
            leading={<Icon name={value ? 'checkbox' : 'square-outline'} size={24} color="accent" />}
            title={t(`feed.play.chain.${second ? 'both' : first.link}`)}
            details={offered.map((knockOn) => words('knockOn', knockOn))}
            selected={value}
            onPress={() => onChange(!value)}
          />
        </Card>
      )}
      {refused.map((knockOn) => (
        <Notice key={knockOn.link} tone="accent" marginTop="none" message={words('selfThrow', knockOn)} />
      ))}
    </>
  );
}
